import type {PaletteName} from '../models/settings';
import {MAP_COLORS} from './mapColors';

export type RampStop = readonly [level: number, color: string];

/** The colours of an echogram. */
export interface Palette {
  /** Echo strength from 0 to 1. Water noise lies below 0.3, fish near 0.5 and the bottom above 0.55. */
  ramp: readonly RampStop[];
  /** Where there is no ping, or below a ping's range. */
  background: string;
  /** Soft to hard, as on the map. */
  hardnessRamp: readonly string[];
  /** Fish, the cursor and the bottom pointer. */
  marker: string;
  markerOutline: string;
  weed: {fill: string; edge: string};
  /** For sonars without echo columns. */
  profile: {
    /** Top to bottom, like `ground`. */
    water: readonly string[];
    ground: readonly string[];
    bottomLine: string;
  };
}

export const PALETTES: Record<PaletteName, Palette> = {
  classic: {
    ramp: [
      [0, '#03102B'],
      [0.16, '#052266'],
      [0.28, '#0946B8'],
      [0.36, '#0E9BDC'],
      [0.43, '#25CF9B'],
      [0.49, '#A6E43F'],
      [0.545, '#FFDC30'],
      [0.61, '#FF9420'],
      [0.69, '#EE3D1B'],
      [0.82, '#B0121B'],
      [1, '#73091E'],
    ],
    background: '#03102B',
    hardnessRamp: MAP_COLORS.dark.hardnessRamp,
    marker: '#FFFFFF',
    markerOutline: '#03102B',
    weed: {fill: '#0B7A34', edge: '#A8F58C'},
    profile: {
      water: ['#0F6FC0', '#07307D', '#03102B'],
      ground: ['#F08A24', '#B8401A', '#4A130F'],
      bottomLine: '#FFE066',
    },
  },
  day: {
    ramp: [
      [0, '#FFFFFF'],
      [0.2, '#EAF5FD'],
      [0.31, '#A9D5F5'],
      [0.39, '#3E8EE0'],
      [0.46, '#2B3FB5'],
      [0.52, '#8A219B'],
      [0.58, '#D92652'],
      [0.66, '#F56A1F'],
      [0.78, '#FFB81F'],
      [1, '#FFEE70'],
    ],
    background: '#F4F9FD',
    hardnessRamp: MAP_COLORS.light.hardnessRamp,
    marker: '#0C1B26',
    markerOutline: '#FFFFFF',
    weed: {fill: '#5FC463', edge: '#0C5420'},
    profile: {
      water: ['#FFFFFF', '#CFE9FB', '#8EC6F0'],
      ground: ['#E3B866', '#B57F3C', '#6B4423'],
      bottomLine: '#4A2C12',
    },
  },
  night: {
    ramp: [
      [0, '#000000'],
      [0.26, '#140302'],
      [0.4, '#400C08'],
      [0.52, '#5E140C'],
      [0.66, '#8A2114'],
      [0.82, '#BD3622'],
      [1, '#E04C35'],
    ],
    background: '#000000',
    hardnessRamp: MAP_COLORS.night.hardnessRamp,
    marker: '#E8705F',
    markerOutline: '#000000',
    weed: {fill: '#2A0705', edge: '#BD3622'},
    profile: {
      water: ['#1A0403', '#000000'],
      ground: ['#7A1A10', '#400C08', '#1A0403'],
      bottomLine: '#E04C35',
    },
  },
  greyscale: {
    ramp: [
      [0, '#050607'],
      [0.26, '#1C1F22'],
      [0.42, '#62686E'],
      [0.56, '#B4BAC0'],
      [0.75, '#E9ECEF'],
      [1, '#FFFFFF'],
    ],
    background: '#050607',
    hardnessRamp: ['#2A2E32', '#FFFFFF'],
    marker: '#FFFFFF',
    markerOutline: '#050607',
    weed: {fill: '#2A2E32', edge: '#E9ECEF'},
    profile: {
      water: ['#2A2E32', '#050607'],
      ground: ['#9AA1A8', '#5A6066', '#25282B'],
      bottomLine: '#FFFFFF',
    },
  },
};
