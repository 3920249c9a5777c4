import {min, pairs, sum} from 'd3-array';

import type {ConsumptionSample} from './consumptionMeter';

/** Below this level a boat's motors and voltage cannot be relied on. */
const RESERVE_PCT = 10;
/** Older samples are dropped, so that the estimate follows an ageing or a different pack. */
const HISTORY_LENGTH_M = 5000;
const MAX_SAMPLE_COUNT = 100;
const MIN_HISTORY_LENGTH_M = 300;
const MIN_HISTORY_PCT = 3;
/** Calm water or a lower speed can save this share of the measured consumption. */
const MAX_SAVING = 0.2;

/** How fast a boat's lower pack drains under way. */
export interface Consumption {
  pctPerKm: number;
  /** The lowest rate that the measurements allow. */
  minPctPerKm: number;
}

export interface TripLengths {
  lengthM: number;
  /** From the trip's last waypoint to Home; 0 for a trip that ends there. */
  returnLengthM: number;
}

export interface TripBattery {
  /** Percentage points for the trip and the way back to Home. */
  neededPct: number;
  /** The boat clearly could not come back. */
  isOutOfRange: boolean;
}

/** The newest of `samples` that cover `HISTORY_LENGTH_M`. Both lists are oldest first. */
export function trimSamples(
  samples: readonly ConsumptionSample[],
): ConsumptionSample[] {
  let lengthM = 0;
  const firstIndex = samples.findLastIndex(({distanceM}) => {
    lengthM += distanceM;
    return lengthM >= HISTORY_LENGTH_M;
  });
  return samples.slice(Math.max(0, firstIndex)).slice(-MAX_SAMPLE_COUNT);
}

/** Null until the charge that `samples` used is well above the resolution of the boat's readings. */
export function estimateConsumption(
  samples: readonly ConsumptionSample[],
): Consumption | null {
  const lengthM = sum(samples, ({distanceM}) => distanceM);
  const usedPct = sum(samples, ({startPct, endPct}) => startPct - endPct);
  const resolutionPct = min(samples, sample => sample.minStepPct) ?? Infinity;
  // Rounding errors cancel where a sample starts at the level at which the previous one ended.
  const breakCount = pairs(samples).filter(
    ([previous, next]) => previous.endPct !== next.startPct,
  ).length;
  const errorPct = resolutionPct * Math.sqrt(1 + breakCount);
  if (
    lengthM < MIN_HISTORY_LENGTH_M ||
    usedPct < Math.max(MIN_HISTORY_PCT, 2 * errorPct)
  ) {
    return null;
  }
  return {
    pctPerKm: (1000 * usedPct) / lengthM,
    minPctPerKm: (1000 * (1 - MAX_SAVING) * (usedPct - errorPct)) / lengthM,
  };
}

/** How far the boat gets before it is down to its reserve. */
export function estimateRangeM(
  {pctPerKm}: Consumption,
  batteryPct: number,
): number {
  return (1000 * Math.max(0, batteryPct - RESERVE_PCT)) / pctPerKm;
}

export function estimateTripBattery(
  {pctPerKm, minPctPerKm}: Consumption,
  batteryPct: number,
  {lengthM, returnLengthM}: TripLengths,
): TripBattery {
  const totalKm = (lengthM + returnLengthM) / 1000;
  return {
    neededPct: Math.ceil(totalKm * pctPerKm),
    isOutOfRange: totalKm * minPctPerKm > batteryPct - RESERVE_PCT,
  };
}
