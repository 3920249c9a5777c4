import {clamp} from '../../../models/math';
import {MIN_WEED_HEIGHT_M, type Weed} from '../../../models/weed';
import type {EchoProfile} from './echoProfile';

// Thresholds are fractions of the profile's contrast.
const BOTTOM_FRACTION = 0.75;
const MIN_WEED_FRACTION = 0.08;
const MAX_WEED_FRACTION = 0.33;
const WEED_TO_NOISE = 3;
/** Sparse weed has holes, but an echo above more open water is not attached to the bottom. */
const MAX_GAP_M = 0.25;
/** The height of hole that each metre of weed above it can bridge. */
const WEED_HOLE_RATIO = 1.9;
/** Rooted plants do not grow deeper. A weak layer there is fluid mud. */
const MAX_CANOPY_DEPTH_M = 10;
/** An echo starts this far above its reflector. */
const PULSE_RISE_M = 0.05;
/** A strong layer that starts further above the reported depth can be ground or dense weed. */
const MAX_DEPTH_ERROR_M = 0.3;
/** The edge of the beam reaches a slope first, by this fraction of the depth. */
const BEAM_SPREAD_FRACTION = 0.04;

/** The top cell of the layer above `endIndex` that has under `holeRatio` weaker cells for each one above `threshold`. */
function findLayerTop(
  {cells, cellHeightM, startIndex}: EchoProfile,
  endIndex: number,
  threshold: number,
  holeRatio: number,
): number {
  const maxDeficit = MAX_GAP_M / cellHeightM;
  let topIndex = endIndex;
  let deficit = 0;
  for (
    let index = endIndex - 1;
    index >= startIndex && deficit < maxDeficit;
    index--
  ) {
    // A single cell above the threshold is speckle.
    const isFilled =
      cells[index] > threshold &&
      (cells[index - 1] > threshold || cells[index + 1] > threshold);
    deficit += isFilled ? -holeRatio : 1;
    if (deficit < 0) {
      topIndex = index;
      deficit = 0;
    }
  }
  return topIndex;
}

/** The reported depth is only a start: it can be the top of weed, and it lags on a slope. */
function findBottomIndex(profile: EchoProfile): number {
  const {cells, depthIndex, waterLevel, contrast} = profile;
  const threshold = waterLevel + BOTTOM_FRACTION * contrast;
  let index = depthIndex;
  while (cells[index] + cells[index + 1] < 2 * threshold) {
    index++;
  }
  return findLayerTop(profile, index + 1, threshold, 1);
}

/** Weed is the layer on the bottom that is stronger than water and weaker than ground. Null when either of its edges is uncertain. */
export function findWeed(profile: EchoProfile): Weed | null {
  const {cellHeightM, startIndex, depthIndex, waterLevel, noise, contrast} =
    profile;
  const bottomIndex = findBottomIndex(profile);
  const margin = clamp(
    WEED_TO_NOISE * noise,
    MIN_WEED_FRACTION * contrast,
    MAX_WEED_FRACTION * contrast,
  );
  const topIndex = findLayerTop(
    profile,
    bottomIndex,
    waterLevel + margin,
    WEED_HOLE_RATIO,
  );
  if (
    topIndex <= startIndex ||
    (depthIndex - bottomIndex) * cellHeightM > MAX_DEPTH_ERROR_M
  ) {
    return null;
  }
  const bottomM = bottomIndex * cellHeightM;
  const heightM = (bottomIndex - topIndex) * cellHeightM - PULSE_RISE_M;
  const isWeed =
    heightM >= Math.max(MIN_WEED_HEIGHT_M, BEAM_SPREAD_FRACTION * bottomM) &&
    bottomM - heightM <= MAX_CANOPY_DEPTH_M;
  return {bottomM, heightM: isWeed ? heightM : 0};
}
