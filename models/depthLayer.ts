import type {MapTile} from './depthMap';
import {clamp} from './math';
import type {Position} from './position';

/** Inclusive indexes into `BandScale.levels`. */
export interface BandRange {
  fromIndex: number;
  toIndex: number;
}

/** The colour of each band of a depth, hardness or weed map. */
export interface BandScale {
  /** Lower limit of each band, ascending by `interval`. */
  levels: number[];
  interval: number;
  colors: string[];
  highlight: BandRange | null;
}

/** Translucent; the colours of the steepest slopes that face away from the light and towards it. */
export interface ReliefColors {
  shadow: string;
  light: string;
}

/** A depth map with its colours, as both renderers draw it. */
export interface DepthLayer {
  origin: Position;
  tiles: MapTile[];
  scale: BandScale;
  minorContourColor: string;
  majorContourColor: string;
  /** Translucent; it hatches the bands where they are interpolated, or covers them on the online map. */
  interpolatedColor: string;
  /** Shades the bands on the offline renderer. */
  reliefColors?: ReliefColors;
}

/** Keeps a value that equals a level, within rounding error, in the band that starts there. */
const LEVEL_TOLERANCE = 1e-6;

export function findBandIndex(
  {levels, interval}: Pick<BandScale, 'levels' | 'interval'>,
  value: number,
): number {
  const index = Math.floor((value - levels[0]) / interval + LEVEL_TOLERANCE);
  return clamp(index, 0, levels.length - 1);
}

export function getBandColor(scale: BandScale, value: number): string {
  return scale.colors[findBandIndex(scale, value)];
}

export function isInRange(range: BandRange | null, index: number): boolean {
  return range !== null && index >= range.fromIndex && index <= range.toIndex;
}
