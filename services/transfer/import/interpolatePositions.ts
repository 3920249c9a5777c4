import {interpolate} from '../../../models/math';
import type {Task} from '../../common/Task';
import {MAX_INTERPOLATION_GAP_MS} from './limits';
import type {Soundings} from '../../../models/soundings';

/**
 * Gives each timed row between two fixes the position that its time implies.
 * Returns 1 for each row that got one, else 0.
 */
export async function interpolatePositions(
  {count: rowCount, lat, lon, timeMs}: Soundings,
  task: Task,
): Promise<Uint8Array> {
  const nextFixIndexes = new Int32Array(rowCount);
  let nextFixIndex = -1;
  await task.forEachIndex(rowCount, distanceFromEnd => {
    const index = rowCount - 1 - distanceFromEnd;
    nextFixIndex = Number.isNaN(lat[index]) ? nextFixIndex : index;
    nextFixIndexes[index] = nextFixIndex;
  });

  const isInterpolated = new Uint8Array(rowCount);
  let from = -1;
  await task.forEachIndex(rowCount, index => {
    const to = nextFixIndexes[index];
    if (to === index) {
      from = index;
    } else if (from >= 0 && to >= 0) {
      const gapMs = timeMs[to] - timeMs[from];
      // NaN when a time is missing or the two fixes share one, which fails every comparison.
      const fraction = (timeMs[index] - timeMs[from]) / gapMs;
      if (
        Math.abs(gapMs) <= MAX_INTERPOLATION_GAP_MS &&
        fraction >= 0 &&
        fraction <= 1
      ) {
        lat[index] = interpolate(lat[from], lat[to], fraction);
        lon[index] = interpolate(lon[from], lon[to], fraction);
        isInterpolated[index] = 1;
      }
    }
  });
  return isInterpolated;
}
