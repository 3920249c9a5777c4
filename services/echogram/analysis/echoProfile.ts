import type {SonarFrame} from '../../../models/sonarFrame';

/** Averages speckle, and still resolves a fish. */
const CELL_HEIGHT_M = 0.05;
/** A sounder that locks onto the top of weed reports a depth up to this far above the bottom. */
const BOTTOM_SEARCH_M = 2;
/** Noise changes with depth, so open water is measured near the bottom. */
const WATER_SEARCH_M = 4;
/** Open water is the quietest stretch with this share of the searched cells. */
const WATER_WINDOW_FRACTION = 0.16;
const MIN_WATER_CELL_COUNT = 6;
const BOTTOM_CELL_COUNT = 3;
/** A bottom echo exceeds the water by this many standard deviations of its noise. */
const MIN_CONTRAST_TO_NOISE = 3.5;

export type EchoFrame = Pick<SonarFrame, 'depthM' | 'echo' | 'rangeM'>;

/** An echo column with its own intensity scale, so that no threshold depends on a sonar's gain. */
export interface EchoProfile {
  /** Mean intensities, from the transducer down. */
  cells: number[];
  cellHeightM: number;
  /** Above 0 in the log of a zoomed view, which has no samples above its upper limit. */
  startIndex: number;
  /** The cell of the reported depth. */
  depthIndex: number;
  waterLevel: number;
  /** The standard deviation of the samples in open water. */
  noise: number;
  /** The bottom's level above `waterLevel`. */
  contrast: number;
}

function averageCells(
  echo: Uint8Array,
  cellLength: number,
  cellCount: number,
): number[] {
  const cells = [];
  for (let cell = 0, index = 0; cell < cellCount; cell++) {
    let sum = 0;
    for (const end = index + cellLength; index < end; index++) {
      sum += echo[index];
    }
    cells[cell] = (sum / cellLength) | 0;
  }
  return cells;
}

/** The window of `length` cells with the highest (`sign` 1) or lowest (`sign` -1) mean level. */
function findExtremeWindow(
  cells: number[],
  [startIndex, endIndex]: [number, number],
  length: number,
  sign: 1 | -1,
): {index: number; level: number} {
  let sum = 0;
  let bestSum = -Infinity;
  let bestIndex = startIndex;
  for (let index = startIndex; index < endIndex; index++) {
    const firstIndex = index + 1 - length;
    sum += cells[index];
    if (firstIndex >= startIndex) {
      if (sign * sum > bestSum) {
        bestSum = sign * sum;
        bestIndex = firstIndex;
      }
      sum -= cells[firstIndex];
    }
  }
  return {index: bestIndex, level: (sign * bestSum) / length};
}

function getDeviation(echo: Uint8Array, start: number, count: number): number {
  let sum = 0;
  let squareSum = 0;
  for (let index = start; index < start + count; index++) {
    const sample = echo[index];
    sum += sample;
    squareSum += sample * sample;
  }
  return Math.sqrt(count * squareSum - sum * sum) / count;
}

/** Null without an echo, a bottom lock, or a bottom that stands out from the water above it. */
export function createEchoProfile({
  depthM,
  echo,
  rangeM,
}: EchoFrame): EchoProfile | null {
  if (depthM === null || depthM >= rangeM || echo.length === 0) {
    return null;
  }
  const sampleHeightM = rangeM / echo.length;
  const cellLength = Math.max(1, Math.round(CELL_HEIGHT_M / sampleHeightM));
  const cellHeightM = cellLength * sampleHeightM;
  const toIndex = (metres: number): number => Math.floor(metres / cellHeightM);
  const startIndex = Math.ceil(echo.findIndex(Boolean) / cellLength);
  const depthIndex = toIndex(depthM);
  const waterIndex = Math.max(0, startIndex, toIndex(depthM - WATER_SEARCH_M));
  const cellCount = Math.min(
    toIndex(depthM + BOTTOM_SEARCH_M),
    Math.floor(echo.length / cellLength),
  );
  const cells = averageCells(echo, cellLength, cellCount);
  const bottom = findExtremeWindow(
    cells,
    [depthIndex, cellCount],
    BOTTOM_CELL_COUNT,
    1,
  );
  const waterCellCount = Math.max(
    MIN_WATER_CELL_COUNT,
    Math.floor(WATER_WINDOW_FRACTION * (depthIndex - waterIndex)),
  );
  const water = findExtremeWindow(
    cells,
    [waterIndex, depthIndex],
    waterCellCount,
    -1,
  );
  const noise = getDeviation(
    echo,
    water.index * cellLength,
    waterCellCount * cellLength,
  );
  const waterLevel = water.level;
  // -Infinity when either range is shorter than its window.
  const contrast = bottom.level - waterLevel;
  return contrast > MIN_CONTRAST_TO_NOISE * noise
    ? {cells, cellHeightM, startIndex, depthIndex, waterLevel, noise, contrast}
    : null;
}
