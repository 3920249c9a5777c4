import {mean} from 'd3-array';

import type {Sample, SampleSink, SampleStore} from './Sample';

/** GPS wander stays within this distance of the true position. */
const MAX_WANDER_M = 20;
const MAX_RMS_WANDER_M = 7;
/** A steady drift explains more of the positions' variance than this. */
const MAX_DRIFT_SHARE = 0.75;
const MIN_REST_DURATION_MS = 90_000;
/** A dwell is judged at its end, or this often while it lasts. */
const CHECK_INTERVAL_MS = 300_000;
const DEPTH_TOLERANCE_M = 0.12;
const DEPTH_TOLERANCE_RATIO = 0.002;
/** While the boat moves, every few samples are enough to follow a dwell. */
const TRACKING_STRIDE = 4;
/** Low-pass factor, which keeps waves and noise from ending a dwell. */
const DEPTH_SMOOTHING = 0.25;

/** Whether positions scatter around one point, without a steady direction. */
function isWander(
  samples: Sample[],
  centreX: number,
  centreY: number,
): boolean {
  const middleIndex = (samples.length - 1) / 2;
  let squaredDistanceSum = 0;
  let squaredIndexSum = 0;
  let trendX = 0;
  let trendY = 0;
  samples.forEach(({x, y}, index) => {
    const offset = index - middleIndex;
    squaredDistanceSum += (x - centreX) ** 2 + (y - centreY) ** 2;
    squaredIndexSum += offset * offset;
    trendX += offset * (x - centreX);
    trendY += offset * (y - centreY);
  });
  return (
    squaredDistanceSum <= MAX_RMS_WANDER_M ** 2 * samples.length &&
    (trendX ** 2 + trendY ** 2) / squaredIndexSum <=
      MAX_DRIFT_SHARE * squaredDistanceSum
  );
}

/**
 * A boat at rest reports one depth at positions that wander, which would level the bottom
 * around it. Samples pass at once; a dwell that proves to be a rest is replaced by its mean.
 */
export class RestFilter implements SampleSink {
  /** The dwell: consecutive samples in one area at one depth. It stops growing once it is a rest. */
  private samples: Sample[] = [];
  private sampleIndex = 0;
  private isRest = false;
  private nextCheckMs = 0;
  // The dwell's running mean.
  private count = 0;
  private x = 0;
  private y = 0;
  private depthM = 0;
  private depthDeviationM = 0;

  constructor(private readonly output: SampleStore) {}

  add(sample: Sample): void {
    if (this.isRest || ++this.sampleIndex % TRACKING_STRIDE === 0) {
      this.trackDwell(sample);
    }
    if (!this.isRest) {
      this.samples.push(sample);
      this.output.add(sample);
    }
  }

  finish(): void {
    if (!this.isRest && this.count > 0) {
      this.checkForRest();
    }
    if (this.isRest) {
      const {x, y, depthM, samples} = this;
      const attribute = mean(samples, sample => sample.attribute) ?? NaN;
      this.output.add({...samples[0], x, y, depthM, attribute, weight: 1});
    }
    this.isRest = false;
    this.count = 0;
  }

  private trackDwell(sample: Sample): void {
    const dx = sample.x - this.x;
    const dy = sample.y - this.y;
    const depthStepM = sample.depthM - this.depthM;
    const deviationM =
      this.depthDeviationM +
      DEPTH_SMOOTHING * (depthStepM - this.depthDeviationM);
    const toleranceM = DEPTH_TOLERANCE_M + DEPTH_TOLERANCE_RATIO * this.depthM;
    if (
      this.count === 0 ||
      deviationM > toleranceM ||
      deviationM < -toleranceM ||
      dx * dx + dy * dy > MAX_WANDER_M * MAX_WANDER_M
    ) {
      this.finish();
      this.startDwell(sample);
    } else {
      const count = ++this.count;
      this.x += dx / count;
      this.y += dy / count;
      this.depthM += depthStepM / count;
      this.depthDeviationM = deviationM;
    }
    if (!this.isRest && sample.timeMs >= this.nextCheckMs) {
      this.nextCheckMs = sample.timeMs + CHECK_INTERVAL_MS;
      this.checkForRest();
    }
  }

  private startDwell({x, y, depthM, timeMs}: Sample): void {
    this.samples = [];
    this.nextCheckMs = timeMs + CHECK_INTERVAL_MS;
    this.count = 1;
    this.x = x;
    this.y = y;
    this.depthM = depthM;
    this.depthDeviationM = 0;
  }

  private checkForRest(): void {
    const {samples} = this;
    const durationMs = samples[samples.length - 1].timeMs - samples[0].timeMs;
    this.isRest =
      durationMs >= MIN_REST_DURATION_MS && isWander(samples, this.x, this.y);
    if (this.isRest) {
      samples.forEach(sample => this.output.remove(sample));
    }
  }
}
