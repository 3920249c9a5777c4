import {clamp} from './math';
import type {SonarFrame} from './sonarFrame';

const BOTTOM_WINDOW_M = 0.3;
const SOFT_INTENSITY = 120;
const HARD_INTENSITY = 240;
const HARDNESS_NAMES = ['soft', 'medium', 'hard'] as const;

/**
 * Relative bottom hardness in [0, 1], from the mean strength of the first bottom return.
 * The second return is not used: it is inside `rangeM` only in some pings, which would make them incomparable.
 */
export function estimateHardness({
  depthM,
  echo,
  rangeM,
}: Pick<SonarFrame, 'depthM' | 'echo' | 'rangeM'>): number | null {
  if (depthM === null || depthM < 0 || depthM >= rangeM || echo.length === 0) {
    return null;
  }
  const samplesPerMetre = echo.length / rangeM;
  const start = Math.floor(depthM * samplesPerMetre);
  const end = Math.min(
    echo.length,
    Math.ceil((depthM + BOTTOM_WINDOW_M) * samplesPerMetre),
  );
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += echo[index];
  }
  const meanIntensity = sum / (end - start);
  return clamp(
    (meanIntensity - SOFT_INTENSITY) / (HARD_INTENSITY - SOFT_INTENSITY),
    0,
    1,
  );
}

export function getHardnessName(
  hardness: number,
): (typeof HARDNESS_NAMES)[number] {
  const {length} = HARDNESS_NAMES;
  return HARDNESS_NAMES[Math.min(length - 1, Math.floor(hardness * length))];
}
