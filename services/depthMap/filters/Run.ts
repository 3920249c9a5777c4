import {getSeparationM, type Sample} from './Sample';

// Consecutive depths are continuous when they differ by less than the sum of these three terms.
export const STEP_TOLERANCE_M = 0.25;
export const STEP_TOLERANCE_RATIO = 0.03;
const STEP_SLOPE = 0.25;

/** A sonar out of the water reports a flat bottom, far deeper than this. */
export const MIN_FALSE_BOTTOM_DEPTH_M = 15;
/** Relief that proves a deep bottom real: at the start of a track, and after a jump as a ratio of its depth. */
const MIN_RELIEF_M = 0.05;
const MIN_RELIEF_RATIO = 0.06;
const MAX_RUN_SAMPLE_COUNT = 2000;

/** Consecutive samples with continuous depths: a stretch of the bottom, of weed, or a fish. */
export interface Run {
  samples: Sample[];
  first: Sample;
  last: Sample;
  minDepthM: number;
  maxDepthM: number;
}

export function isContinuous(from: Sample, to: Sample): boolean {
  const stepM = to.depthM - from.depthM;
  return (
    (stepM <= STEP_TOLERANCE_M && stepM >= -STEP_TOLERANCE_M) ||
    Math.abs(stepM) <=
      STEP_TOLERANCE_M +
        STEP_TOLERANCE_RATIO * Math.min(from.depthM, to.depthM) +
        STEP_SLOPE * getSeparationM(from, to)
  );
}

export function createRun(sample: Sample): Run {
  return {
    samples: [sample],
    first: sample,
    last: sample,
    minDepthM: sample.depthM,
    maxDepthM: sample.depthM,
  };
}

export function extendRun(run: Run, sample: Sample): void {
  if (run.samples.length < MAX_RUN_SAMPLE_COUNT) {
    run.samples.push(sample);
  }
  run.last = sample;
  run.minDepthM = Math.min(run.minDepthM, sample.depthM);
  run.maxDepthM = Math.max(run.maxDepthM, sample.depthM);
}

/** `bottom` is the last sample that is known to be the bottom. */
export function isFalseBottom(
  {samples, minDepthM, maxDepthM}: Run,
  bottom: Sample | null,
): boolean {
  if (minDepthM < MIN_FALSE_BOTTOM_DEPTH_M || samples.length === 1) {
    return false;
  }
  const isAfterDeepJump = bottom !== null && minDepthM > 1.5 * bottom.depthM;
  const minReliefM = isAfterDeepJump
    ? MIN_RELIEF_RATIO * minDepthM
    : MIN_RELIEF_M;
  return maxDepthM - minDepthM < minReliefM;
}
