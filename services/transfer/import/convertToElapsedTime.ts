import {
  NOMINAL_PING_INTERVAL_MS,
  SOUNDING_BATCH_SIZE,
} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {DAY_MS, isEpochTime} from './parseTime';

/** A clock change is one backward step; rows that are sorted by another column have many. */
const MAX_BACKWARD_STEP_SHARE = 0.25;
/** A longer step between two times of day is a clock that was set. */
const MAX_CLOCK_STEP_MS = 3_600_000;

export interface TimeAxis {
  /** Epoch time of the first row, from the first row that has a date; NaN when none has. */
  startMs: number;
  /** False when the rows have no times or are not in time order. They then get a nominal interval. */
  hasTimes: boolean;
}

/** Rewrites a file's times as a series that starts at 0 and never decreases. A row without a time takes the previous row's. */
export async function convertToElapsedTime(
  timeMs: Float64Array,
  task: Task,
): Promise<TimeAxis> {
  let startMs = NaN;
  let earliestMs = Infinity;
  let previousMs = NaN;
  let elapsedMs = 0;
  let timedCount = 0;
  let backwardStepCount = 0;
  const convertRange = (start: number, end: number): void => {
    for (let index = start; index < end; index++) {
      const rowMs = timeMs[index];
      if (!Number.isNaN(rowMs)) {
        const stepMs = timedCount++ === 0 ? 0 : getStepMs(previousMs, rowMs);
        previousMs = rowMs;
        backwardStepCount += stepMs < 0 ? 1 : 0;
        elapsedMs +=
          stepMs >= 0 && stepMs <= DAY_MS ? stepMs : NOMINAL_PING_INTERVAL_MS;
        if (rowMs < earliestMs && isEpochTime(rowMs)) {
          earliestMs = rowMs;
          startMs = Number.isNaN(startMs) ? rowMs - elapsedMs : startMs;
        }
      }
      timeMs[index] = elapsedMs;
    }
  };
  await task.forEachBatch(timeMs.length, convertRange, SOUNDING_BATCH_SIZE);

  const isInTimeOrder =
    backwardStepCount <=
    Math.max(1, MAX_BACKWARD_STEP_SHARE * (timedCount - 1));
  // One time for all rows, such as a date alone, is no time axis.
  const isTimed = elapsedMs > 0 || (timeMs.length === 1 && timedCount === 1);
  if (isInTimeOrder && isTimed) {
    return {startMs, hasTimes: true};
  }
  await task.forEachIndex(timeMs.length, index => {
    timeMs[index] = index * NOMINAL_PING_INTERVAL_MS;
  });
  return {startMs: isEpochTime(earliestMs) ? earliestMs : NaN, hasTimes: false};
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
