import {NOMINAL_PING_INTERVAL_MS} from '../../../models/soundings';
import {DAY_MS, isEpochTime} from './parseTime';

/** A clock change is one backward step; rows that are sorted by another column have many. */
const MAX_BACKWARD_STEP_SHARE = 0.25;
/** A longer step between two times of day is a clock that was set. */
const MAX_CLOCK_STEP_MS = 3_600_000;

interface TimeAxis {
  /** Epoch time of the first row, from the first row that has a date; NaN when none has. */
  startMs: number;
  /** False when the rows have no times or are not in time order. They then get a nominal interval. */
  hasTimes: boolean;
}

/** Converts a file's times to a series that starts at 0 and never decreases. */
export class ElapsedClock {
  elapsedMs = 0;

  private startMs = NaN;
  private earliestMs = Infinity;
  private previousMs = NaN;
  private rowCount = 0;
  private timedCount = 0;
  private backwardStepCount = 0;

  /** Returns the next row's elapsed time. When `rowMs` is NaN, that is the previous row's. */
  advance(rowMs: number): number {
    this.rowCount++;
    if (Number.isNaN(rowMs)) {
      return this.elapsedMs;
    }
    const stepMs =
      this.timedCount++ === 0 ? 0 : getStepMs(this.previousMs, rowMs);
    this.previousMs = rowMs;
    this.backwardStepCount += stepMs < 0 ? 1 : 0;
    this.elapsedMs +=
      stepMs >= 0 && stepMs <= DAY_MS ? stepMs : NOMINAL_PING_INTERVAL_MS;
    if (rowMs < this.earliestMs && isEpochTime(rowMs)) {
      this.earliestMs = rowMs;
      this.startMs ||= rowMs - this.elapsedMs;
    }
    return this.elapsedMs;
  }

  getTimeAxis(): TimeAxis {
    const {earliestMs, rowCount, timedCount} = this;
    const isInTimeOrder =
      this.backwardStepCount <=
      Math.max(1, MAX_BACKWARD_STEP_SHARE * (timedCount - 1));
    // One time for all rows, such as a date alone, is no time axis.
    const isTimed = this.elapsedMs > 0 || (rowCount === 1 && timedCount === 1);
    return isInTimeOrder && isTimed
      ? {startMs: this.startMs, hasTimes: true}
      : {startMs: isEpochTime(earliestMs) ? earliestMs : NaN, hasTimes: false};
  }
}

/** A time of day starts again at midnight, and a log can learn its date after its first rows. */
function getStepMs(fromMs: number, toMs: number): number {
  const stepMs = toMs - fromMs;
  if (stepMs >= -DAY_MS / 2 && stepMs <= DAY_MS) {
    return stepMs;
  }
  const clockStepMs = ((stepMs % DAY_MS) + DAY_MS) % DAY_MS;
  return Math.min(fromMs, toMs) < DAY_MS && clockStepMs <= MAX_CLOCK_STEP_MS
    ? clockStepMs
    : stepMs;
}
