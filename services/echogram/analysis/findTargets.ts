import type {EchoProfile} from './echoProfile';

/** Above it lie the transducer's ringing and the bubbles of waves. */
const MIN_DEPTH_M = 0.7;
/** A target exceeds the water above it by both of these. */
const MIN_RISE_TO_NOISE = 2;
const MIN_RISE_FRACTION = 0.1;
/** One pulse covers this many cells. */
const PULSE_CELL_COUNT = 3;

/** A reflector in one ping. */
export interface Target {
  depthM: number;
  /** 0 for open water, and 1 for the bottom. */
  strength: number;
}

/** The peaks above `maxDepthM` that have quieter water just above them, which surface clutter never has. */
export function findTargets(
  {cells, cellHeightM, startIndex, waterLevel, noise, contrast}: EchoProfile,
  maxDepthM: number,
): Target[] {
  const minRise = Math.max(
    MIN_RISE_TO_NOISE * noise,
    MIN_RISE_FRACTION * contrast,
  );
  const minLevel = Math.ceil(waterLevel + minRise);
  const endIndex = Math.floor(maxDepthM / cellHeightM) - PULSE_CELL_COUNT;
  const targets = [];
  for (
    let index = Math.max(
      startIndex + 2 * PULSE_CELL_COUNT,
      Math.ceil(MIN_DEPTH_M / cellHeightM),
    );
    index < endIndex;
    index++
  ) {
    const peak = cells[index];
    if (peak < minLevel) {
      continue;
    }
    const upper = cells[index - 1];
    const lower = cells[index + 1];
    if (
      peak <= upper ||
      peak <= cells[index - 2] ||
      peak < lower ||
      peak < cells[index + 2]
    ) {
      continue;
    }
    const level = (peak + Math.max(upper, lower)) / 2;
    const levelAbove =
      (cells[index - 3] + cells[index - 4] + cells[index - 5]) / 3;
    if (level - Math.max(levelAbove, waterLevel) >= minRise) {
      // Parabolic interpolation between the cells.
      const offset = (lower - upper) / (4 * peak - 2 * upper - 2 * lower);
      targets.push({
        depthM: (index + 0.5 + offset) * cellHeightM,
        strength: (level - waterLevel) / contrast,
      });
    }
  }
  return targets;
}
