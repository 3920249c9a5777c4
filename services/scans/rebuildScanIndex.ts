import type {FileAdapter} from '../../adapters/storage';
import {getIndexPath} from './scanFiles';
import {
  encodeIndexEntries,
  HEADER_BYTES,
  INDEX_FILE_HEADER,
  readRecord,
} from './scanFormat';

const CHUNK_BYTES = 128 * 1024;

/** Writes a new index for the frames before the first incomplete or damaged record. */
export async function rebuildScanIndex(
  files: FileAdapter,
  filePath: string,
): Promise<void> {
  const indexPath = getIndexPath(filePath);
  // The old index stays usable until the new one is whole.
  const temporaryPath = `${indexPath}.partial`;
  try {
    await files.write(temporaryPath, INDEX_FILE_HEADER);
    let chunkOffset = HEADER_BYTES;
    for (;;) {
      const chunk = await files.read(filePath, chunkOffset, CHUNK_BYTES);
      const {records, byteCount} = splitRecords(chunk);
      if (records.length === 0) {
        break;
      }
      await files.append(
        temporaryPath,
        encodeIndexEntries(records, chunkOffset),
      );
      chunkOffset += byteCount;
    }
    await files.move(temporaryPath, indexPath);
  } finally {
    await files.remove(temporaryPath);
  }
}

function splitRecords(chunk: Uint8Array): {
  records: Uint8Array[];
  byteCount: number;
} {
  const records: Uint8Array[] = [];
  let byteCount = 0;
  let record = readRecord(chunk, 0);
  while (record) {
    records.push(record);
    byteCount += record.length;
    record = readRecord(chunk, byteCount);
  }
  return {records, byteCount};
}
