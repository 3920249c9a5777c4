import {interpolate} from '../../../models/math';
import {getSeparationM, isWithin, type Sample, type SampleSink} from './Sample';

const STEP_M = 2;
/** Over a longer gap the boat may not have gone straight. */
const MAX_GAP_M = 25;
/** A shorter gap holds no land. */
const MIN_LAND_GAP_M = 6;
/** The cosine of the largest angle between a track and a gap that continues it. */
const MIN_STRAIGHT_ALIGNMENT = 0.8;
const MARK_SPACING_M = 1.8;
/** Exact in binary, so that weights add up without rounding. */
const FILL_WEIGHT = 1 / 64;

/**
 * Fills short gaps along a track, left by a lost bottom lock or a sparse log.
 * Otherwise the triangulation may cut across the track and join the passes on
 * either side, although the track's own soundings say more about its bottom.
 */
export class TrackDensifier implements SampleSink {
  private previous: Sample | null = null;
  /** Two earlier samples over `MARK_SPACING_M` apart; the older one gives the slope before a gap. */
  private newerMark: Sample | null = null;
  private olderMark: Sample | null = null;

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    // Most samples are close to the mark, and then to the sample before them too.
    if (!this.newerMark || !isWithin(this.newerMark, sample, MARK_SPACING_M)) {
      const from = this.previous ?? sample;
      const gapM = getSeparationM(from, sample);
      if (
        gapM >= 2 * STEP_M &&
        gapM <= MAX_GAP_M &&
        !this.isLand(from, sample, gapM)
      ) {
        this.fillGap(from, sample, Math.floor(gapM / STEP_M));
      }
      this.olderMark = this.newerMark;
      this.newerMark = sample;
    }
    this.previous = sample;
    this.output.add(sample);
  }

  finish(): void {
    this.output.finish();
  }

  /** Whether the bottom rises steeply enough to surface in the gap after `from`. */
  private isLand(from: Sample, to: Sample, gapM: number): boolean {
    const {olderMark} = this;
    if (gapM < MIN_LAND_GAP_M || !olderMark) {
      return false;
    }
    const runM = getSeparationM(olderMark, from);
    const alignment =
      ((from.x - olderMark.x) * (to.x - from.x) +
        (from.y - olderMark.y) * (to.y - from.y)) /
      (runM * gapM);
    // Straight on, the far bank needs half of the gap. A pass that resumes to the side was ended by this one.
    const shoreM = alignment >= MIN_STRAIGHT_ALIGNMENT ? gapM / 2 : gapM;
    return (olderMark.depthM - from.depthM) * shoreM > from.depthM * runM;
  }

  private fillGap(from: Sample, to: Sample, stepCount: number): void {
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      this.output.add({
        x: interpolate(from.x, to.x, fraction),
        y: interpolate(from.y, to.y, fraction),
        timeMs: interpolate(from.timeMs, to.timeMs, fraction),
        depthM: interpolate(from.depthM, to.depthM, fraction),
        attribute: interpolate(from.attribute, to.attribute, fraction),
        weight: FILL_WEIGHT,
      });
    }
  }
}
