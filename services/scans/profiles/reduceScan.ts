import {toPosition} from '../../../models/position';
import type {ProfilePoint, ScanSeries} from '../../../models/scanSeries';
import {
  SOUNDING_BATCH_SIZE,
  type Soundings,
  toNullable,
} from '../../../models/soundings';
import {yieldToEventLoop} from '../../common/yieldToEventLoop';
import type {ScanReader} from '../storage/ScanReader';
import {Odometer} from './Odometer';

/** About one per point of a tablet's width. Each keeps its first, shallowest and deepest sounding. */
const BUCKET_COUNT = 600;

/** Indexes of the soundings that stand for those from `start` to `end` (exclusive). */
function selectIndexes(
  depthM: Float32Array,
  start: number,
  end: number,
): number[] {
  let shallowest = -1;
  let deepest = -1;
  let minDepthM = Infinity;
  let maxDepthM = -Infinity;
  for (let index = start; index < end; index++) {
    const depth = depthM[index];
    if (depth < minDepthM) {
      minDepthM = depth;
      shallowest = index;
    }
    if (depth > maxDepthM) {
      maxDepthM = depth;
      deepest = index;
    }
  }
  if (shallowest === -1) {
    return [start];
  }
  // A dropout shorter than the bucket does not break the line.
  const first = Number.isNaN(depthM[start]) ? shallowest : start;
  return [...new Set([first, shallowest, deepest])].sort((a, b) => a - b);
}

function readPoint(
  soundings: Soundings,
  index: number,
): Omit<ProfilePoint, 'frameIndex' | 'distanceM'> {
  return {
    timeMs: soundings.timeMs[index],
    depthM: toNullable(soundings.depthM[index]),
    tempC: toNullable(soundings.tempC[index]),
    position: toPosition({
      lat: toNullable(soundings.lat[index]),
      lon: toNullable(soundings.lon[index]),
    }),
  };
}

/** Reads a scan's index in batches, so that memory does not depend on its length. */
export async function reduceScan(
  reader: Pick<ScanReader, 'frameCount' | 'durationMs' | 'readSoundings'>,
): Promise<ScanSeries> {
  const {frameCount, durationMs} = reader;
  const bucketSize = Math.ceil(frameCount / BUCKET_COUNT);
  const batchSize = bucketSize * Math.ceil(SOUNDING_BATCH_SIZE / bucketSize);
  const odometer = new Odometer();
  const profile: ProfilePoint[] = [];

  for (let batchStart = 0; batchStart < frameCount; batchStart += batchSize) {
    if (batchStart > 0) {
      await yieldToEventLoop();
    }
    const soundings = await reader.readSoundings(batchStart, batchSize);
    const {count, depthM} = soundings;
    const distancesM = odometer.measure(soundings);
    const indexes: number[] = [];
    for (let start = 0; start < count; start += bucketSize) {
      indexes.push(
        ...selectIndexes(depthM, start, Math.min(count, start + bucketSize)),
      );
    }
    if (batchStart + count === frameCount && indexes.at(-1) !== count - 1) {
      indexes.push(count - 1);
    }
    for (const index of indexes) {
      profile.push({
        ...readPoint(soundings, index),
        frameIndex: batchStart + index,
        distanceM: distancesM[index],
      });
    }
  }

  const track = profile.flatMap(({position, timeMs, depthM}) =>
    position ? [{...position, timeMs, depthM}] : [],
  );
  return {profile, track, durationMs, lengthM: odometer.distanceM};
}
