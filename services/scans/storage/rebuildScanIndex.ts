import type {FileAdapter} from '../../../adapters/storage';
import {getIndexPath} from './scanFiles';
import {
  encodeDamagedEntry,
  encodeIndexEntries,
  findRecordOffset,
  getEntryTimeMs,
  getRecordEnd,
  HEADER_BYTES,
  INDEX_ENTRY_BYTES,
  INDEX_FILE_HEADER,
  readRecord,
  RECORD_SEARCH_BYTES,
} from './scanFormat';

const CHUNK_BYTES = 128 * 1024;

/** Indexes the frames that the index lacks. `indexedCount` is the `frameCount` of a `ScanReader` on the same file. */
export async function rebuildScanIndex(
  files: FileAdapter,
  filePath: string,
  indexedCount = 0,
): Promise<void> {
  const indexPath = getIndexPath(filePath);
  const indexedBytes = HEADER_BYTES + indexedCount * INDEX_ENTRY_BYTES;
  // A crash leaves the index one flush behind, and the launch must not wait for the whole frame file to be read.
  if (indexedCount > 0 && (await files.getSize(indexPath)) === indexedBytes) {
    const lastEntry = await files.read(
      indexPath,
      indexedBytes - INDEX_ENTRY_BYTES,
      INDEX_ENTRY_BYTES,
    );
    await appendEntries(files, filePath, indexPath, {
      offset: getRecordEnd(lastEntry),
      timeMs: getEntryTimeMs(lastEntry),
    });
    return;
  }

  // The old index stays usable until the new one is whole.
  const temporaryPath = `${indexPath}.partial`;
  try {
    await files.write(temporaryPath, INDEX_FILE_HEADER);
    await appendEntries(files, filePath, temporaryPath, {
      offset: HEADER_BYTES,
      timeMs: 0,
    });
    await files.move(temporaryPath, indexPath);
  } finally {
    await files.remove(temporaryPath);
  }
}

/** Indexes the records from `start.offset` on. A damaged stretch between two records gets one entry without values. */
async function appendEntries(
  files: FileAdapter,
  filePath: string,
  indexPath: string,
  start: {offset: number; timeMs: number},
): Promise<void> {
  let {offset, timeMs} = start;
  for (;;) {
    const chunk = await files.read(filePath, offset, CHUNK_BYTES);
    const damagedByteCount = findRecordOffset(
      chunk.subarray(0, RECORD_SEARCH_BYTES),
    );
    if (damagedByteCount === null) {
      return;
    }
    const entries =
      damagedByteCount > 0
        ? encodeDamagedEntry(timeMs, offset + damagedByteCount)
        : encodeIndexEntries(splitRecords(chunk), offset);
    await files.append(indexPath, entries);
    const lastEntry = entries.subarray(-INDEX_ENTRY_BYTES);
    offset = getRecordEnd(lastEntry);
    timeMs = getEntryTimeMs(lastEntry);
  }
}

/** The intact records at the start of `chunk`. */
function splitRecords(chunk: Uint8Array): Uint8Array[] {
  const records: Uint8Array[] = [];
  let offset = 0;
  let record = readRecord(chunk, 0);
  while (record) {
    records.push(record);
    offset += record.length;
    record = readRecord(chunk, offset);
  }
  return records;
}
