export const DEFAULT_RANGE_M = 6;
const RANGE_STEPS_M = [
  1.5, 2, 3, 4, 5, 6, 8, 10, 12, 15, 18, 22, 26, 32, 40, 50, 65, 80, 100, 150,
  200, 300,
];

/** Room below the deepest bottom, for its tail and the controls. */
const GROW_FACTOR = 1.3;
/** Larger than `GROW_FACTOR`, so that the range does not alternate between two steps. */
const SHRINK_FACTOR = 1.42;

/** Consecutive depths belong to one run unless they differ by both of these. */
const JUMP_RATIO = 2;
const JUMP_M = 2;
const MIN_RUN_LENGTH = 5;
/** Out of the water, a sonar repeats a depth near its limit. */
const AIR_MIN_DEPTH_M = 40;
const AIR_MAX_SPREAD_M = 1;

interface DepthRun {
  length: number;
  minM: number;
  maxM: number;
}

function isJump(fromM: number, toM: number): boolean {
  return (
    Math.abs(toM - fromM) > JUMP_M &&
    (toM > fromM * JUMP_RATIO || fromM > toM * JUMP_RATIO)
  );
}

function splitIntoRuns(depthsM: readonly number[]): DepthRun[] {
  const runs: DepthRun[] = [];
  depthsM.forEach((depthM, index) => {
    if (index === 0 || isJump(depthsM[index - 1], depthM)) {
      runs.push({length: 0, minM: depthM, maxM: depthM});
    }
    const run = runs[runs.length - 1];
    run.length++;
    run.minM = Math.min(run.minM, depthM);
    run.maxM = Math.max(run.maxM, depthM);
  });
  return runs;
}

function isBottom({length, minM, maxM}: DepthRun): boolean {
  const isAir = minM >= AIR_MIN_DEPTH_M && maxM - minM < AIR_MAX_SPREAD_M;
  return length >= MIN_RUN_LENGTH && !isAir;
}

function findRangeStep(minRangeM: number): number {
  return RANGE_STEPS_M.find(stepM => stepM >= minRangeM) ?? minRangeM;
}

/**
 * The display range that fits the visible bottom depths, ignoring spikes and readings taken out of the water.
 * Null until there has been a depth.
 */
export function getAutoRangeM(
  depthsM: readonly number[],
  previousRangeM: number | null,
): number | null {
  const runs = splitIntoRuns(depthsM);
  const bottomRuns = runs.filter(isBottom);
  const usableRuns =
    bottomRuns.length === 0 && previousRangeM === null ? runs : bottomRuns;
  if (usableRuns.length === 0) {
    return previousRangeM;
  }
  const maxDepthM = Math.max(...usableRuns.map(run => run.maxM));
  const requiredRangeM = findRangeStep(maxDepthM * GROW_FACTOR);
  if (previousRangeM === null || requiredRangeM > previousRangeM) {
    return requiredRangeM;
  }
  return Math.min(previousRangeM, findRangeStep(maxDepthM * SHRINK_FACTOR));
}
