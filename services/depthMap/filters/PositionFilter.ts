import {getSeparationM, isWithin, type Sample, type SampleSink} from './Sample';

/** A longer step between consecutive fixes is a jump. */
export const MAX_FIX_STEP_M = 15;
/** The boat moves on during a glitch, so the track may resume this far from its last fix. */
const MAX_RETURN_DISTANCE_M = 45;
/** Continuous fixes that last this long or lead this far are a track, not a glitch. */
const CONFIRMATION_DURATION_MS = 20_000;
const CONFIRMATION_DISTANCE_M = 30;
const MAX_EXCURSION_SAMPLE_COUNT = 1000;

/** Fixes after a jump or at the start of a scan, which are not yet known to be a track. */
interface Excursion {
  samples: Sample[];
  firstFix: Sample;
  lastFix: Sample;
  /** The first fix after the latest jump. */
  segmentStart: Sample;
  /** Length of that jump; 0 when the excursion has none. */
  jumpM: number;
}

function createExcursion(fix: Sample): Excursion {
  return {
    samples: [fix],
    firstFix: fix,
    lastFix: fix,
    segmentStart: fix,
    jumpM: 0,
  };
}

/** Drops GPS glitches: brief excursions from a continuous track, also at its start and end. */
export class PositionFilter implements SampleSink {
  /** The last fix of the track; null among scattered soundings, where a jump means nothing. */
  private trackFix: Sample | null = null;
  private excursion: Excursion | null = null;
  private hasOutput = false;

  constructor(private readonly output: SampleSink) {}

  add(sample: Sample): void {
    const {trackFix, excursion} = this;
    if (excursion) {
      this.continueExcursion(excursion, sample);
    } else if (trackFix && isWithin(trackFix, sample, MAX_FIX_STEP_M)) {
      this.trackFix = sample;
      this.output.add(sample);
    } else if (Number.isNaN(sample.x)) {
      this.output.add(sample);
    } else {
      this.excursion = createExcursion(sample);
    }
  }

  finish(): void {
    const {trackFix, excursion} = this;
    const isFinalGlitch =
      trackFix &&
      excursion &&
      getSeparationM(trackFix, excursion.firstFix) > MAX_RETURN_DISTANCE_M;
    if (excursion && !isFinalGlitch) {
      this.endExcursion(excursion.samples, null);
    }
    this.output.finish();
  }

  private continueExcursion(excursion: Excursion, sample: Sample): void {
    const {samples, firstFix, lastFix} = excursion;
    const stepM = getSeparationM(lastFix, sample);
    if (stepM > MAX_FIX_STEP_M) {
      const offTrackM = this.trackFix
        ? getSeparationM(this.trackFix, sample)
        : Infinity;
      if (offTrackM <= MAX_RETURN_DISTANCE_M && stepM > 2 * offTrackM) {
        this.endExcursion([sample], sample);
        return;
      }
      excursion.segmentStart = sample;
      excursion.jumpM = stepM;
    }
    samples.push(sample);
    if (!Number.isNaN(stepM)) {
      excursion.lastFix = sample;
    }

    const {segmentStart} = excursion;
    if (
      sample.timeMs - segmentStart.timeMs >= CONFIRMATION_DURATION_MS ||
      getSeparationM(segmentStart, sample) >= CONFIRMATION_DISTANCE_M
    ) {
      const isInitialGlitch =
        !this.hasOutput && excursion.jumpM > MAX_RETURN_DISTANCE_M;
      this.endExcursion(
        samples.slice(isInitialGlitch ? samples.indexOf(segmentStart) : 0),
        excursion.lastFix,
      );
    } else if (
      segmentStart.timeMs - firstFix.timeMs >= CONFIRMATION_DURATION_MS ||
      samples.length >= MAX_EXCURSION_SAMPLE_COUNT
    ) {
      this.endExcursion(samples, null);
    }
  }

  private endExcursion(keptSamples: Sample[], trackFix: Sample | null): void {
    keptSamples.forEach(sample => this.output.add(sample));
    this.trackFix = trackFix;
    this.excursion = null;
    this.hasOutput = true;
  }
}
