import {interpolate} from '../../../models/math';
import {MAX_FIX_STEP_M} from './PositionFilter';
import {getSeparationM, type Sample, type SampleSink} from './Sample';

const MAX_FIX_INTERVAL_MS = 5000;
const MAX_PENDING_COUNT = 500;

/**
 * A sonar pings many times per GPS fix, and those pings repeat the last fix or
 * have none. Spreads them between the two fixes; outputs only positioned samples.
 */
export class PositionInterpolator implements SampleSink {
  private lastFix: Sample | null = null;
  private pending: Sample[] = [];

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    const {lastFix} = this;
    const {x} = sample;
    const isNewFix =
      !Number.isNaN(x) && (x !== lastFix?.x || sample.y !== lastFix.y);
    if (!isNewFix) {
      this.bufferSample(sample);
      return;
    }
    if (lastFix && this.pending.length > 0) {
      this.spreadPending(lastFix, sample);
      this.flushPending();
    }
    this.lastFix = sample;
    this.output.add(sample);
  }

  finish(): void {
    this.flushPending();
    this.output.finish();
  }

  private bufferSample(sample: Sample): void {
    if (!this.lastFix) {
      return;
    }
    this.pending.push(sample);
    if (
      sample.timeMs - this.lastFix.timeMs > MAX_FIX_INTERVAL_MS ||
      this.pending.length >= MAX_PENDING_COUNT
    ) {
      this.flushPending();
    }
  }

  private spreadPending(from: Sample, to: Sample): void {
    const intervalMs = to.timeMs - from.timeMs;
    if (
      intervalMs > MAX_FIX_INTERVAL_MS ||
      getSeparationM(from, to) > MAX_FIX_STEP_M
    ) {
      return;
    }
    this.pending.forEach((sample, index) => {
      // Imported soundings may have no times.
      const fraction =
        intervalMs > 0
          ? (sample.timeMs - from.timeMs) / intervalMs
          : (index + 1) / (this.pending.length + 1);
      sample.x = interpolate(from.x, to.x, fraction);
      sample.y = interpolate(from.y, to.y, fraction);
    });
  }

  private flushPending(): void {
    for (const sample of this.pending) {
      if (!Number.isNaN(sample.x)) {
        this.output.add(sample);
      }
    }
    this.pending = [];
  }
}
