import {getMetresPerDp, type MapCamera} from './mapCamera';
import type {DistanceUnit} from './settings';
import {fromDistanceUnit, toDistanceUnit} from './units';

const ROUND_MANTISSAS = [5, 2, 1];
export const MAX_SCALE_BAR_DP = 90;
const RING_COUNT = 4;
/** In the distance unit. */
const MIN_RING_STEP = 10;
const MAX_RING_STEP_M = 50;
const MAX_RING_STEP_DP = 130;

/** The longest of 1, 2, 5, 10, 20... `unit` that does not exceed `distanceM`, and at least `minValue` of them. */
function floorToRoundDistanceM(
  distanceM: number,
  unit: DistanceUnit,
  minValue: number,
): number {
  const value = Math.max(minValue, toDistanceUnit(distanceM, unit));
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const mantissa = ROUND_MANTISSAS.find(step => step * magnitude <= value);
  return fromDistanceUnit((mantissa ?? 1) * magnitude, unit);
}

/** The round distance that the scale bar shows, which is also the side of a grid square. */
export function getScaleDistanceM(
  camera: MapCamera,
  unit: DistanceUnit,
): number {
  return floorToRoundDistanceM(
    MAX_SCALE_BAR_DP * getMetresPerDp(camera),
    unit,
    1,
  );
}

/** Round radii for the rings around Home; none when zoomed out beyond a bait boat's range. */
export function listRingRadiiM(
  camera: MapCamera,
  unit: DistanceUnit,
): number[] {
  const stepM = floorToRoundDistanceM(
    MAX_RING_STEP_DP * getMetresPerDp(camera),
    unit,
    MIN_RING_STEP,
  );
  return stepM > MAX_RING_STEP_M
    ? []
    : Array.from({length: RING_COUNT}, (_, index) => (index + 1) * stepM);
}
