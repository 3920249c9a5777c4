import {getDistanceM} from './geometry';
import type {Position} from './position';

/** A bait boat does 3 m/s at most. */
export const MAX_BOAT_SPEED_MPS = 5;
/** A sonar or a phone can be aboard a motorboat. */
export const MAX_CARRIED_SPEED_MPS = 15;
/** How long fixes must agree before a track starts, or continues after a gap. */
export const ACQUISITION_DURATION_MS = 5000;
/** How long fixes must agree before they replace a track from which they cannot be reached. */
export const RELOCATION_DURATION_MS = 15_000;

const NOISE_MARGIN_M = 10;
/** Fixes that arrive in a burst were still measured about this far apart. */
const MIN_FIX_INTERVAL_MS = 1000;
/** A longer step needs confirmation however long it took, or a jump would pass as travel during a gap. */
const MAX_STEP_M = 30;
/** After a longer gap the receiver may have restarted, and be repeating its last known position. */
const MAX_GAP_MS = 30_000;
/** Silence between two fixes confirms neither of them. */
const MAX_EVIDENCE_PER_FIX_MS = 2000;

interface Fix {
  position: Position;
  timeMs: number;
}

/** Fixes that agree with each other, but not with the accepted track. */
interface Candidate {
  origin: Position;
  lastFix: Fix;
  remainingMs: number;
}

/** Infinite when the clock has restarted. */
function getIntervalMs(from: Fix, to: Fix): number {
  return to.timeMs >= from.timeMs ? to.timeMs - from.timeMs : Infinity;
}

/** Passes the fixes of one receiver that continue its track. It reads no clock, and delays no fix. */
export class LivePositionFilter {
  /** The first fix of the accepted track, which was rejected while the track was unconfirmed. */
  trackOrigin: Position | null = null;

  private acceptedFix: Fix | null = null;
  private candidate: Candidate | null = null;

  constructor(private readonly maxSpeedMps: number) {}

  /** Returns `position`, or null when it is rejected. `timeMs` is from a monotonic clock. */
  filterFix(position: Position | null, timeMs: number): Position | null {
    if (!position) {
      return null;
    }
    const fix = {position, timeMs};
    this.candidate = this.getNextCandidate(fix);
    if (this.candidate) {
      return null;
    }
    this.acceptedFix = fix;
    return position;
  }

  /** Null when `fix` continues the accepted track or completes the candidate's confirmation. */
  private getNextCandidate(fix: Fix): Candidate | null {
    const {acceptedFix, candidate} = this;
    const acceptedStepM = this.getStepM(acceptedFix, fix);
    const candidateStepM = this.getStepM(candidate?.lastFix ?? null, fix);
    if (candidate && candidateStepM < acceptedStepM) {
      const intervalMs = getIntervalMs(candidate.lastFix, fix);
      const remainingMs =
        candidate.remainingMs - Math.min(intervalMs, MAX_EVIDENCE_PER_FIX_MS);
      if (remainingMs > 0) {
        return {...candidate, lastFix: fix, remainingMs};
      }
      this.trackOrigin = candidate.origin;
      return null;
    }
    if (Number.isFinite(acceptedStepM)) {
      return null;
    }
    const remainingMs =
      !acceptedFix || this.isReachable(acceptedFix, fix)
        ? ACQUISITION_DURATION_MS
        : RELOCATION_DURATION_MS;
    return {origin: fix.position, lastFix: fix, remainingMs};
  }

  /** The distance between consecutive fixes of a track; infinite when `to` cannot follow `from`. */
  private getStepM(from: Fix | null, to: Fix): number {
    if (!from || getIntervalMs(from, to) > MAX_GAP_MS) {
      return Infinity;
    }
    const stepM = getDistanceM(from.position, to.position);
    return stepM <= MAX_STEP_M && this.isReachable(from, to) ? stepM : Infinity;
  }

  private isReachable(from: Fix, to: Fix): boolean {
    const intervalMs = Math.max(getIntervalMs(from, to), MIN_FIX_INTERVAL_MS);
    return (
      getDistanceM(from.position, to.position) <=
      NOISE_MARGIN_M + (this.maxSpeedMps * intervalMs) / 1000
    );
  }
}
