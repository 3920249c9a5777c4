import {getMetresPerDp, type MapCamera} from './mapCamera';

const ROUND_MANTISSAS = [5, 2, 1];
const MAX_SCALE_BAR_DP = 90;
const RING_COUNT = 4;
const MIN_RING_STEP_M = 10;
const MAX_RING_STEP_M = 50;
const MAX_RING_STEP_DP = 130;

/** The largest of 1, 2, 5, 10, 20, 50... that does not exceed `value`. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const mantissa = ROUND_MANTISSAS.find(step => step * magnitude <= value);
  return (mantissa ?? 1) * magnitude;
}

/** The round distance that the scale bar shows, which is also the side of a grid square. */
export function getScaleDistanceM(camera: MapCamera): number {
  return floorToRoundNumber(
    Math.max(1, MAX_SCALE_BAR_DP * getMetresPerDp(camera)),
  );
}

/** Round radii for the rings around Home; none when zoomed out beyond a bait boat's range. */
export function listRingRadiiM(camera: MapCamera): number[] {
  const stepM = floorToRoundNumber(
    Math.max(MIN_RING_STEP_M, MAX_RING_STEP_DP * getMetresPerDp(camera)),
  );
  return stepM > MAX_RING_STEP_M
    ? []
    : Array.from({length: RING_COUNT}, (_, index) => (index + 1) * stepM);
}
