import {range} from 'd3-array';

import type {Position} from '../../models/position';

export const LOG_START_MS = Date.UTC(2024, 4, 3, 8, 15);

/** What a generated log says about one ping. */
export interface LoggedPing {
  offsetMs: number;
  position: Position | null;
  depthM: number;
  tempC: number;
}

/** A boat that weaves north over 2 to 6 m of water, with ten pings a second. */
export function createPings(count: number): LoggedPing[] {
  return range(count).map(index => ({
    offsetMs: index * 100,
    position: {
      lat: 52.1 + index * 4e-7,
      lon: 13.1 + Math.sin(index / 250) / 1500,
    },
    depthM: 4 + 2 * Math.sin(index / 170),
    tempC: 12.5,
  }));
}

/** Intensities in [0, 1]: surface clutter, weak noise, and a bottom that starts at `bottomIndex` and fades. */
export function createEcho(sampleCount: number, bottomIndex: number): number[] {
  return range(sampleCount).map(index => {
    const noise = ((index * 7 + Math.round(bottomIndex)) % 11) / 150;
    return index + 0.5 < bottomIndex
      ? noise + 0.6 * Math.exp(-index / 10)
      : noise + 0.8 * Math.exp((bottomIndex - index) / 150);
  });
}
