import {interpolate} from '../../../models/math';
import {getSeparationM, type Sample, type SampleSink} from './Sample';

const STEP_M = 2;
/** Over a longer gap the boat may not have gone straight. */
const MAX_GAP_M = 25;

/**
 * Fills short gaps along a track, left by a lost bottom lock or a sparse log.
 * Otherwise the triangulation may cut across the track and join the passes on
 * either side, although the track's own soundings say more about its bottom.
 */
export class TrackDensifier implements SampleSink {
  private previous: Sample | null = null;

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    const from = this.previous ?? sample;
    const gapM = getSeparationM(from, sample);
    const stepCount = gapM <= MAX_GAP_M ? Math.floor(gapM / STEP_M) : 0;
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      this.output.add({
        x: interpolate(from.x, sample.x, fraction),
        y: interpolate(from.y, sample.y, fraction),
        timeMs: interpolate(from.timeMs, sample.timeMs, fraction),
        depthM: interpolate(from.depthM, sample.depthM, fraction),
        hardness: interpolate(from.hardness, sample.hardness, fraction),
      });
    }
    this.previous = sample;
    this.output.add(sample);
  }

  finish(): void {
    this.output.finish();
  }
}
