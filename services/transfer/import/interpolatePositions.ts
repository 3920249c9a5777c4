import {interpolate} from '../../../models/math';
import type {Task} from '../../common/Task';
import {MAX_INTERPOLATION_GAP_MS} from './limits';
import type {Soundings} from '../../../models/soundings';

/** In [0, 1]. NaN when `timeMs` is not between the two fixes, or they are too far apart. */
export function getGapFraction(
  timeMs: number,
  fromMs: number,
  toMs: number,
): number {
  const gapMs = toMs - fromMs;
  const fraction = (timeMs - fromMs) / gapMs;
  return Math.abs(gapMs) <= MAX_INTERPOLATION_GAP_MS &&
    fraction >= 0 &&
    fraction <= 1
    ? fraction
    : NaN;
}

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
      const fraction = getGapFraction(timeMs[index], timeMs[from], timeMs[to]);
      if (fraction >= 0) {
        lat[index] = interpolate(lat[from], lat[to], fraction);
        lon[index] = interpolate(lon[from], lon[to], fraction);
        isInterpolated[index] = 1;
      }
    }
  });
  return isInterpolated;
}
