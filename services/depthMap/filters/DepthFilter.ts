import {MAX_MAPPED_DEPTH_M} from '../../../models/depthMap';
import {getSeparationM, type Sample, type SampleSink} from './Sample';

// Consecutive depths are continuous when they differ by less than the sum of these three terms.
const STEP_TOLERANCE_M = 1;
const STEP_TOLERANCE_RATIO = 0.2;
const MAX_SLOPE = 0.5;

/** Soundings farther apart say nothing about each other. */
const MAX_RELATED_DISTANCE_M = 60;
/** Fish, weed and false locks end within this distance; a real ledge does not. */
const CONFIRMATION_DISTANCE_M = 12;
/** A sonar out of the water reports a flat bottom, far deeper than this. */
export const MIN_FALSE_BOTTOM_DEPTH_M = 15;
/** Relief that proves a deep bottom real: at the start of a track, and after a jump as a ratio of its depth. */
const MIN_RELIEF_M = 0.05;
const MIN_RELIEF_RATIO = 0.06;
const MAX_RUN_SAMPLE_COUNT = 2000;

/** Mutually continuous samples that do not continue the accepted bottom. */
interface Run {
  samples: Sample[];
  minDepthM: number;
  maxDepthM: number;
}

export function hasMappableDepth({depthM}: Sample): boolean {
  return depthM > 0 && depthM <= MAX_MAPPED_DEPTH_M;
}

function isContinuous(from: Sample, to: Sample): boolean {
  const stepM = Math.abs(to.depthM - from.depthM);
  return (
    stepM <= STEP_TOLERANCE_M ||
    stepM <=
      STEP_TOLERANCE_M +
        STEP_TOLERANCE_RATIO * Math.min(from.depthM, to.depthM) +
        MAX_SLOPE * getSeparationM(from, to)
  );
}

/** Drops missing depths, spikes, and the false bottom of a sonar that is out of the water. */
export class DepthFilter implements SampleSink {
  private previous: Sample | null = null;
  private lastAccepted: Sample | null = null;
  private run: Run | null = null;

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    if (!hasMappableDepth(sample)) {
      return;
    }
    const {previous} = this;
    this.previous = sample;
    if (previous && getSeparationM(previous, sample) > MAX_RELATED_DISTANCE_M) {
      this.endTrack();
    }

    if (this.run && previous && isContinuous(previous, sample)) {
      this.extendRun(this.run, sample);
    } else if (this.lastAccepted && isContinuous(this.lastAccepted, sample)) {
      this.run = null;
      this.lastAccepted = sample;
      this.output.add(sample);
    } else {
      const {depthM} = sample;
      this.run = {samples: [sample], minDepthM: depthM, maxDepthM: depthM};
    }
  }

  finish(): void {
    this.endTrack();
    this.output.finish();
  }

  private extendRun(run: Run, sample: Sample): void {
    if (run.samples.length < MAX_RUN_SAMPLE_COUNT) {
      run.samples.push(sample);
    }
    run.minDepthM = Math.min(run.minDepthM, sample.depthM);
    run.maxDepthM = Math.max(run.maxDepthM, sample.depthM);
    if (
      getSeparationM(run.samples[0], sample) >= CONFIRMATION_DISTANCE_M &&
      !this.isFalseBottom(run)
    ) {
      run.samples.forEach(member => this.output.add(member));
      this.lastAccepted = sample;
      this.run = null;
    }
  }

  private isFalseBottom({samples, minDepthM, maxDepthM}: Run): boolean {
    if (minDepthM < MIN_FALSE_BOTTOM_DEPTH_M || samples.length === 1) {
      return false;
    }
    const isAfterDeepJump =
      this.lastAccepted !== null && minDepthM > 1.5 * this.lastAccepted.depthM;
    const minReliefM = isAfterDeepJump
      ? MIN_RELIEF_RATIO * minDepthM
      : MIN_RELIEF_M;
    return maxDepthM - minDepthM < minReliefM;
  }

  /** A track too short to confirm itself is kept when nothing contradicts it. */
  private endTrack(): void {
    if (this.run && !this.lastAccepted && !this.isFalseBottom(this.run)) {
      this.run.samples.forEach(sample => this.output.add(sample));
    }
    this.run = null;
    this.lastAccepted = null;
  }
}
