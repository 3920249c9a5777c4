import {NOMINAL_PING_INTERVAL_MS} from '../../../models/soundings';
import type {Task} from '../../common/Task';

const MAX_INTERVAL_MS = 24 * 3_600_000;
/** A clock change or a midnight is one backward step; rows that are sorted by another column have many. */
const MAX_BACKWARD_STEP_SHARE = 0.25;

/** Rewrites a file's times as a series that starts at 0 and never decreases. Returns the time at which it starts. */
export async function convertToElapsedTime(
  timeMs: Float64Array,
  task: Task,
): Promise<number> {
  const firstMs = timeMs[0];
  const stepCount = timeMs.length - 1;
  let earliestMs = firstMs;
  let backwardStepCount = 0;
  await task.forEachIndex(stepCount, index => {
    if (timeMs[index + 1] < timeMs[index]) {
      backwardStepCount++;
      earliestMs = Math.min(earliestMs, timeMs[index + 1]);
    }
  });
  const isInTimeOrder =
    backwardStepCount <= Math.max(1, MAX_BACKWARD_STEP_SHARE * stepCount);

  let previousMs = firstMs;
  timeMs[0] = 0;
  await task.forEachIndex(stepCount, index => {
    const intervalMs = timeMs[index + 1] - previousMs;
    previousMs = timeMs[index + 1];
    const isPlausible =
      isInTimeOrder && intervalMs >= 0 && intervalMs <= MAX_INTERVAL_MS;
    timeMs[index + 1] =
      timeMs[index] + (isPlausible ? intervalMs : NOMINAL_PING_INTERVAL_MS);
  });
  return isInTimeOrder ? firstMs : earliestMs;
}
