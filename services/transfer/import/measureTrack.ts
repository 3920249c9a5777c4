import type {Bounds} from '../../../models/position';
import type {Soundings} from '../../../models/soundings';
import type {Task} from '../../common/Task';

const BATCH_SIZE = 8192;

/** Each is null when no sounding has that value. */
export interface TrackExtents {
  minDepthM: number | null;
  maxDepthM: number | null;
  minTempC: number | null;
  maxTempC: number | null;
  bounds: Bounds | null;
}

export async function measureTrack(
  {lat, lon, depthM, tempC}: Soundings,
  task: Task,
): Promise<TrackExtents> {
  const [minDepthM, maxDepthM] = await findExtent(depthM, task);
  const [minTempC, maxTempC] = await findExtent(tempC, task);
  const [south, north] = await findExtent(lat, task);
  const [west, east] = await findExtent(lon, task);
  const bounds =
    south === null || west === null ? null : {south, west, north, east};
  return {minDepthM, maxDepthM, minTempC, maxTempC, bounds};
}

async function findExtent(
  values: Float32Array | Float64Array,
  task: Task,
): Promise<[number, number] | [null, null]> {
  let min = Infinity;
  let max = -Infinity;
  const visitRange = (start: number, end: number): void => {
    for (let index = start; index < end; index++) {
      const value = values[index];
      if (value < min) {
        min = value;
      }
      if (value > max) {
        max = value;
      }
    }
  };
  await task.forEachBatch(values.length, visitRange, BATCH_SIZE);
  return min <= max ? [min, max] : [null, null];
}
