import {ticks, tickStep} from 'd3-array';

import type {DepthUnit} from './settings';
import {fromDepthUnit, toDepthUnit} from './units';

export interface DepthTick {
  depthM: number;
  /** The round number to show, in the requested unit. */
  value: number;
}

export interface DepthTicks {
  ticks: DepthTick[];
  /** Decimals that keep the labels distinct. */
  fractionDigits: number;
}

/** About `targetCount` ticks between the two depths, at 1, 2 or 5 times a power of ten in `unit`. */
export function getDepthTicks(
  minDepthM: number,
  maxDepthM: number,
  unit: DepthUnit,
  targetCount: number,
): DepthTicks {
  if (!(maxDepthM > minDepthM)) {
    return {ticks: [], fractionDigits: 0};
  }
  const min = toDepthUnit(minDepthM, unit);
  const max = toDepthUnit(maxDepthM, unit);
  const count = Math.max(2, targetCount);
  const step = tickStep(min, max, count);
  return {
    ticks: ticks(min, max, count).map(value => ({
      value,
      depthM: fromDepthUnit(value, unit),
    })),
    fractionDigits: Math.max(0, -Math.floor(Math.log10(step))),
  };
}
