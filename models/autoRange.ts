import {mean} from 'd3-array';

import type {SonarFrame} from './sonarFrame';

export const DEFAULT_RANGE_M = 6;
const RANGE_STEPS_M = [
  1.5, 2, 3, 4, 5, 6, 8, 10, 12, 15, 18, 22, 26, 32, 40, 50, 65, 80, 100, 150,
  200, 300,
];

/** Room below the deepest bottom, for its tail. */
const GROW_FACTOR = 1.3;
/** Larger than `GROW_FACTOR`, so that the range does not alternate between two steps. */
const SHRINK_FACTOR = 1.42;
/** Room between the deepest bottom and any buttons below it. */
const CLEARANCE_FACTOR = 1.1;

/** Consecutive depths belong to one run unless they differ by both of these. */
const JUMP_RATIO = 2;
const JUMP_M = 2;
const MIN_RUN_LENGTH = 5;
/** Out of the water, a sonar repeats a depth near its limit. */
const AIR_MIN_DEPTH_M = 40;
const AIR_MAX_SPREAD_M = 1;
/** A real bottom's echo is this much stronger than the water above it. */
const MIN_BOTTOM_CONTRAST = 30;
/** The length of echo below the depth that counts as the bottom, as a share of that depth. */
const BOTTOM_WINDOW_FRACTION = 0.05;

type DepthFrame = Pick<SonarFrame, 'depthM' | 'echo' | 'rangeM'>;
type LockedFrame = DepthFrame & {depthM: number};

/** Consecutive frames without a jump in depth. */
interface DepthRun {
  frames: LockedFrame[];
  minM: number;
  maxM: number;
}

function hasBottomLock(frame: DepthFrame): frame is LockedFrame {
  return frame.depthM !== null;
}

function isJump(fromM: number, toM: number): boolean {
  return (
    Math.abs(toM - fromM) > JUMP_M &&
    (toM > fromM * JUMP_RATIO || fromM > toM * JUMP_RATIO)
  );
}

function splitIntoRuns(frames: LockedFrame[]): DepthRun[] {
  const runs: DepthRun[] = [];
  frames.forEach((frame, index) => {
    const {depthM} = frame;
    if (index === 0 || isJump(frames[index - 1].depthM, depthM)) {
      runs.push({frames: [], minM: depthM, maxM: depthM});
    }
    const run = runs[runs.length - 1];
    run.frames.push(frame);
    run.minM = Math.min(run.minM, depthM);
    run.maxM = Math.max(run.maxM, depthM);
  });
  return runs;
}

function hasBottomEcho({depthM, echo, rangeM}: LockedFrame): boolean {
  if (depthM >= rangeM) {
    return false;
  }
  const bottomIndex = Math.floor((depthM / rangeM) * echo.length);
  const windowLength = Math.ceil(bottomIndex * BOTTOM_WINDOW_FRACTION);
  const bottom = echo.subarray(bottomIndex, bottomIndex + windowLength);
  // Without the surface clutter, and without the start of the return, which lies a little above the reported depth.
  const water = echo.subarray(
    Math.floor(bottomIndex / 2),
    bottomIndex - windowLength,
  );
  return (mean(bottom) ?? 0) - (mean(water) ?? 0) >= MIN_BOTTOM_CONTRAST;
}

function isBottom({frames, minM, maxM}: DepthRun): boolean {
  if (frames.length < MIN_RUN_LENGTH) {
    return false;
  }
  if (minM < AIR_MIN_DEPTH_M || maxM - minM >= AIR_MAX_SPREAD_M) {
    return true;
  }
  const echoCount = frames.slice(-MIN_RUN_LENGTH).filter(hasBottomEcho).length;
  return echoCount > MIN_RUN_LENGTH / 2;
}

function findRangeStep(minRangeM: number): number {
  return RANGE_STEPS_M.find(stepM => stepM >= minRangeM) ?? minRangeM;
}

/**
 * The display range that fits the visible bottom depths, ignoring spikes and readings taken out of the water.
 * Only the echo tells a deep, flat bottom from air. Null until there has been a depth.
 * The bottom stays within the upper `uncoveredFraction` of the picture.
 */
export function getAutoRangeM(
  frames: readonly DepthFrame[],
  previousRangeM: number | null,
  transducerOffsetM = 0,
  uncoveredFraction = 1,
): number | null {
  const runs = splitIntoRuns(frames.filter(hasBottomLock));
  const bottomRuns = runs.filter(isBottom);
  const usableRuns =
    bottomRuns.length === 0 && previousRangeM === null ? runs : bottomRuns;
  if (usableRuns.length === 0) {
    return previousRangeM;
  }
  const maxDepthM =
    Math.max(...usableRuns.map(run => run.maxM)) + transducerOffsetM;
  const minRangeM =
    maxDepthM * Math.max(GROW_FACTOR, CLEARANCE_FACTOR / uncoveredFraction);
  const requiredRangeM = findRangeStep(minRangeM);
  if (previousRangeM === null || requiredRangeM > previousRangeM) {
    return requiredRangeM;
  }
  return Math.min(
    previousRangeM,
    findRangeStep((minRangeM * SHRINK_FACTOR) / GROW_FACTOR),
  );
}
