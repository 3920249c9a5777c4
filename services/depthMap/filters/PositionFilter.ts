import {getSeparationM, type Sample, type SampleSink} from './Sample';

/** A longer step between consecutive fixes is a jump. */
export const MAX_FIX_STEP_M = 15;
const MAX_EXCURSION_FIX_COUNT = 5;
const MAX_EXCURSION_SAMPLE_COUNT = 300;

/** Drops GPS glitches: excursions that jump off a continuous track and return to it within a few fixes. */
export class PositionFilter implements SampleSink {
  private lastFix: Sample | null = null;
  /** False for scattered soundings, among which a jump means nothing. */
  private isOnTrack = false;
  private excursion: Sample[] = [];
  private excursionFixes: Sample[] = [];

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    const stepM = this.lastFix ? getSeparationM(this.lastFix, sample) : NaN;
    if (this.excursion.length > 0) {
      this.continueExcursion(sample, stepM);
    } else if (this.isOnTrack && stepM > MAX_FIX_STEP_M) {
      this.excursion = [sample];
      this.excursionFixes = [sample];
    } else {
      if (stepM !== 0 && !Number.isNaN(sample.x)) {
        this.lastFix = sample;
        this.isOnTrack = stepM <= MAX_FIX_STEP_M;
      }
      this.output.add(sample);
    }
  }

  finish(): void {
    this.acceptExcursion();
    this.output.finish();
  }

  private continueExcursion(sample: Sample, offTrackM: number): void {
    const fixes = this.excursionFixes;
    const stepM = getSeparationM(fixes[fixes.length - 1], sample);
    // The boat has moved on during the excursion, so the return may be farther than one step.
    if (offTrackM <= 2 * MAX_FIX_STEP_M && stepM > 2 * offTrackM) {
      this.excursion = [];
      this.lastFix = sample;
      this.output.add(sample);
      return;
    }
    this.excursion.push(sample);
    if (stepM > 0) {
      fixes.push(sample);
    }
    if (
      fixes.length > MAX_EXCURSION_FIX_COUNT ||
      this.excursion.length > MAX_EXCURSION_SAMPLE_COUNT
    ) {
      this.acceptExcursion();
    }
  }

  private acceptExcursion(): void {
    this.excursion.forEach(sample => this.output.add(sample));
    this.excursion = [];
    this.lastFix = null;
    this.isOnTrack = false;
  }
}
