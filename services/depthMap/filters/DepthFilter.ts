import {MAX_MAPPED_DEPTH_M} from '../../../models/depthMap';
import {
  createRun,
  extendRun,
  isContinuous,
  isFalseBottom,
  type Run,
} from './Run';
import {getSeparationM, isWithin, type Sample, type SampleSink} from './Sample';
import {selectBottomRuns, type WeedSize} from './selectBottomRuns';

/** Soundings farther apart say nothing about each other. */
const MAX_RELATED_DISTANCE_M = 60;
/** Fish and false locks end within this distance, so a longer run is the bottom. */
const CONFIRMATION_DISTANCE_M = 12;
/** In weed, a sonar that pings once a second can miss the bottom for this long. */
const WEED_CONFIRMATION_DISTANCE_M = 30;
const MAX_RUN_COUNT_WITHOUT_WEED = 4;
// Where no run is confirmed, the pending ones are decided in batches of this size.
const MAX_PENDING_DISTANCE_M = 60;
const MAX_PENDING_RUN_COUNT = 150;

export function hasMappableDepth({depthM}: Sample): boolean {
  return depthM > 0 && depthM <= MAX_MAPPED_DEPTH_M;
}

/**
 * Drops missing depths, fish, weed, second echoes and the false bottom of a sonar out
 * of the water. After a jump in depth it holds samples back until it can tell them apart.
 */
export class DepthFilter implements SampleSink {
  private previous: Sample | null = null;
  /** The last sample that was output. */
  private bottom: Sample | null = null;
  private runs: Run[] = [];
  private weed: WeedSize | null = null;

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    if (!hasMappableDepth(sample)) {
      return;
    }
    const {previous, runs} = this;
    this.previous = sample;
    if (!previous || !isWithin(previous, sample, MAX_RELATED_DISTANCE_M)) {
      this.endTrack();
      this.runs = [createRun(sample)];
    } else if (!isContinuous(previous, sample)) {
      this.startRun(sample);
    } else if (runs.length === 0) {
      this.bottom = sample;
      this.output.add(sample);
    } else {
      this.continueRun(runs[runs.length - 1], sample);
    }
  }

  finish(): void {
    this.endTrack();
    this.output.finish();
  }

  private startRun(sample: Sample): void {
    const {runs} = this;
    if (
      runs.length >= MAX_PENDING_RUN_COUNT ||
      (runs.length > MAX_RUN_COUNT_WITHOUT_WEED &&
        getSeparationM(runs[0].first, sample) > MAX_PENDING_DISTANCE_M)
    ) {
      this.resolveRuns(null);
    }
    this.runs.push(createRun(sample));
  }

  private continueRun(run: Run, sample: Sample): void {
    extendRun(run, sample);
    const mayBeWeed =
      this.weed !== null || this.runs.length > MAX_RUN_COUNT_WITHOUT_WEED;
    if (
      getSeparationM(run.first, sample) >=
        (mayBeWeed ? WEED_CONFIRMATION_DISTANCE_M : CONFIRMATION_DISTANCE_M) &&
      !isFalseBottom(run, this.bottom)
    ) {
      this.runs.pop();
      this.resolveRuns(run.first);
      this.outputRun(run);
      this.weed = null;
    }
  }

  /** `after` is the confirmed bottom behind the pending runs, if there is one. */
  private resolveRuns(after: Sample | null): void {
    const {bottomRuns, weed} = selectBottomRuns(
      this.runs.filter(run => !isFalseBottom(run, this.bottom)),
      this.bottom,
      after,
      this.weed,
    );
    bottomRuns.forEach(run => this.outputRun(run));
    this.runs = [];
    this.weed = weed;
  }

  private outputRun({samples, last}: Run): void {
    samples.forEach(sample => this.output.add(sample));
    this.bottom = last;
  }

  private endTrack(): void {
    this.resolveRuns(null);
    this.bottom = null;
  }
}
