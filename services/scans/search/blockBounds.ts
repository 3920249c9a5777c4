import {buf as crc32} from 'crc-32';

import type {FileAdapter} from '../../../adapters/storage';
import {logEvent} from '../../../models/log';
import {SCAN_BOUNDS_SUFFIX, type Scan} from '../../../models/scan';
import type {Soundings} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import type {ScanReader} from '../storage/ScanReader';

/** South, west, north and east of each block of `BLOCK_PING_COUNT` pings. A block without a position has infinite ones. */
export type BlockBounds = Float64Array;

export const BLOCK_PING_COUNT = 1024;
export const VALUES_PER_BLOCK = 4;

function getValueCount(frameCount: number): number {
  return Math.ceil(frameCount / BLOCK_PING_COUNT) * VALUES_PER_BLOCK;
}

/** Seeded with the frame count, so that the file of a scan that was since repaired fails it. */
function getChecksum(bounds: BlockBounds, frameCount: number): number {
  return crc32(
    new Uint8Array(bounds.buffer, bounds.byteOffset, bounds.byteLength),
    frameCount,
  );
}

function getBlockBounds({count, lat, lon}: Soundings): number[] {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < count; index++) {
    // A comparison skips NaN, which `Math.min` would return.
    const pingLat = lat[index];
    const pingLon = lon[index];
    south = pingLat < south ? pingLat : south;
    north = pingLat > north ? pingLat : north;
    west = pingLon < west ? pingLon : west;
    east = pingLon > east ? pingLon : east;
  }
  return [south, west, north, east];
}

export async function computeBlockBounds(
  reader: ScanReader,
  task: Task,
): Promise<BlockBounds> {
  const bounds = new Float64Array(getValueCount(reader.frameCount));
  await task.forEachBatch(
    reader.frameCount,
    async start => {
      const soundings = await reader.readSoundings(start, BLOCK_PING_COUNT);
      bounds.set(getBlockBounds(soundings), getValueCount(start));
    },
    BLOCK_PING_COUNT,
  );
  return bounds;
}

/** Null when the file is missing, damaged or outdated. */
export async function readBlockBounds(
  files: FileAdapter,
  {filePath, frameCount}: Pick<Scan, 'filePath' | 'frameCount'>,
): Promise<BlockBounds | null> {
  const path = filePath + SCAN_BOUNDS_SUFFIX;
  const values = new Float64Array(1 + getValueCount(frameCount));
  if ((await files.getSize(path)) !== values.byteLength) {
    return null;
  }
  new Uint8Array(values.buffer).set(
    await files.read(path, 0, values.byteLength),
  );
  const bounds = values.subarray(1);
  return values[0] === getChecksum(bounds, frameCount) ? bounds : null;
}

/** Never rejects: without the file, the next search computes the bounds again. */
export async function writeBlockBounds(
  files: FileAdapter,
  {filePath, frameCount}: Pick<Scan, 'filePath' | 'frameCount'>,
  bounds: BlockBounds,
): Promise<void> {
  const values = new Float64Array(1 + bounds.length);
  values[0] = getChecksum(bounds, frameCount);
  values.set(bounds, 1);
  await files
    .write(filePath + SCAN_BOUNDS_SUFFIX, new Uint8Array(values.buffer))
    .catch(error =>
      logEvent(`Writing the bounds of ${filePath} failed`, error),
    );
}
