import {buf as crc32} from 'crc-32';

import type {Task} from '../../common/Task';
import type {Soundings} from '../../../models/soundings';

const BATCH_BYTES = 16 * 1024;

/** Identifies soundings by their values, so that a renamed or re-saved file is still recognised. */
export async function computeImportKey(
  {count, lat, lon, depthM}: Soundings,
  task: Task,
): Promise<string> {
  const parts = [count];
  for (const {buffer, byteOffset, byteLength} of [lat, lon, depthM]) {
    const bytes = new Uint8Array(buffer, byteOffset, byteLength);
    let checksum = 0;
    await task.forEachBatch(
      bytes.length,
      (start, end) => {
        checksum = crc32(bytes.subarray(start, end), checksum);
      },
      BATCH_BYTES,
    );
    parts.push(checksum >>> 0);
  }
  return parts.map(part => part.toString(16)).join('-');
}
