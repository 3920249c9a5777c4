import {bisector, range} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {clamp} from '../../../models/math';
import type {Ping} from '../../../models/ping';
import type {Soundings} from '../../../models/soundings';
import {ScanFileError} from './ScanFileError';
import {getIndexPath} from './scanFiles';
import {
  decodeRecord,
  decodeSounding,
  decodeSoundings,
  findRecordOffset,
  FRAME_FILE_HEADER,
  getEntry,
  getEntryTimeMs,
  getRecordEnd,
  HEADER_BYTES,
  INDEX_ENTRY_BYTES,
  INDEX_FILE_HEADER,
  MAGIC_BYTES,
  MAX_RECORD_BYTES,
  readRecord,
  RECORD_SEARCH_BYTES,
  SCAN_FORMAT_VERSION,
} from './scanFormat';

const SEARCH_BLOCK_ENTRY_COUNT = 256;

function isPrefixOf(prefix: Uint8Array, bytes: Uint8Array): boolean {
  return prefix.every((byte, index) => byte === bytes[index]);
}

/** Random access to the frames that a scan had when it was opened. It never writes. */
export class ScanReader {
  frameCount = 0;
  durationMs = 0;
  /** False when the frame file holds frames that the index lacks; `rebuildScanIndex` restores them. */
  isIndexComplete = true;

  private constructor(
    private readonly files: FileAdapter,
    private readonly filePath: string,
  ) {}

  /** Rejects with a `ScanFileError`. The number of reads does not depend on the length of an intact scan. */
  static async open(files: FileAdapter, filePath: string): Promise<ScanReader> {
    const reader = new ScanReader(files, filePath);
    await reader.findLastFrame(await reader.checkFrameFile());
    return reader;
  }

  /** Reads only the index. The result is shorter than `count` at the end of the scan. */
  async readSoundings(start: number, count: number): Promise<Soundings> {
    return decodeSoundings(await this.readEntries(start, count));
  }

  /** `t` is the time since the start of the scan. A damaged record gives its indexed sounding without an echo. */
  async readFrames(start: number, count: number): Promise<Ping[]> {
    const entries = await this.readEntries(start, count);
    const entryCount = entries.length / INDEX_ENTRY_BYTES;
    if (entryCount === 0) {
      return [];
    }
    const startOffset = await this.readRecordStart(start);
    const length =
      getRecordEnd(getEntry(entries, entryCount - 1)) - startOffset;
    const isPlausible =
      startOffset >= HEADER_BYTES &&
      length > 0 &&
      length <= entryCount * MAX_RECORD_BYTES;
    const bytes = isPlausible
      ? await this.files.read(this.filePath, startOffset, length)
      : new Uint8Array(0);
    let offset = 0;
    return range(entryCount).map(index => {
      const entry = getEntry(entries, index);
      const record = readRecord(bytes, offset);
      offset = getRecordEnd(entry) - startOffset;
      return record ? decodeRecord(record) : decodeSounding(entry);
    });
  }

  /** The last frame at or before `timeMs`, or 0. */
  async findFrameIndex(timeMs: number): Promise<number> {
    // Pings are almost evenly spaced, so the first block that is read usually holds the answer.
    const estimate = (timeMs / (this.durationMs || 1)) * this.frameCount;
    const count = await this.countEntries(getEntryTimeMs, timeMs, estimate);
    return Math.max(0, count - 1);
  }

  private async checkFrameFile(): Promise<number> {
    const fileSize = await this.files.getSize(this.filePath);
    if (fileSize === null) {
      throw new ScanFileError('missing', this.filePath);
    }
    const header = await this.files.read(this.filePath, 0, HEADER_BYTES);
    if (!isPrefixOf(header, FRAME_FILE_HEADER)) {
      const isNewer =
        isPrefixOf(header.subarray(0, MAGIC_BYTES), FRAME_FILE_HEADER) &&
        header[MAGIC_BYTES] > SCAN_FORMAT_VERSION;
      throw new ScanFileError(
        isNewer ? 'newerVersion' : 'corrupt',
        this.filePath,
      );
    }
    return fileSize;
  }

  /** Either file can be cut short, so the frames are those that both hold whole. */
  private async findLastFrame(fileSize: number): Promise<void> {
    this.frameCount = await this.readEntryCount();
    this.frameCount = await this.countEntries(
      getRecordEnd,
      fileSize,
      this.frameCount,
    );
    const indexedEnd = await this.readRecordStart(this.frameCount);
    if (!Number.isSafeInteger(indexedEnd) || indexedEnd < HEADER_BYTES) {
      this.frameCount = 0;
      this.isIndexComplete = false;
      return;
    }
    if (this.frameCount > 0) {
      this.durationMs = getEntryTimeMs(
        await this.readEntries(this.frameCount - 1, 1),
      );
    }
    if (indexedEnd < fileSize) {
      const tail = await this.files.read(
        this.filePath,
        indexedEnd,
        RECORD_SEARCH_BYTES,
      );
      this.isIndexComplete = findRecordOffset(tail) === null;
    }
  }

  private async readEntryCount(): Promise<number> {
    const indexPath = getIndexPath(this.filePath);
    const size = (await this.files.getSize(indexPath)) ?? 0;
    if (size < HEADER_BYTES) {
      return 0;
    }
    const header = await this.files.read(indexPath, 0, HEADER_BYTES);
    return isPrefixOf(header, INDEX_FILE_HEADER)
      ? Math.floor((size - HEADER_BYTES) / INDEX_ENTRY_BYTES)
      : 0;
  }

  private async readEntries(start: number, count: number): Promise<Uint8Array> {
    const entryCount = Math.min(count, this.frameCount - start);
    if (entryCount <= 0) {
      return new Uint8Array(0);
    }
    const length = entryCount * INDEX_ENTRY_BYTES;
    const entries = await this.files.read(
      getIndexPath(this.filePath),
      HEADER_BYTES + start * INDEX_ENTRY_BYTES,
      length,
    );
    if (entries.length < length) {
      throw new ScanFileError('corrupt', this.filePath);
    }
    return entries;
  }

  private async readRecordStart(frameIndex: number): Promise<number> {
    return frameIndex === 0
      ? HEADER_BYTES
      : getRecordEnd(await this.readEntries(frameIndex - 1, 1));
  }

  /** Counts the entries whose ascending key is at most `limit`: a binary search by blocks, from `estimatedCount`. */
  private async countEntries(
    getKey: (entry: Uint8Array) => number,
    limit: number,
    estimatedCount: number,
  ): Promise<number> {
    let low = 0;
    let high = this.frameCount;
    let centre = estimatedCount;
    while (low < high) {
      const count = Math.min(SEARCH_BLOCK_ENTRY_COUNT, high - low);
      const start = clamp(Math.floor(centre - count / 2), low, high - count);
      const entries = await this.readEntries(start, count);
      const matchCount = bisector((index: number) =>
        getKey(getEntry(entries, index)),
      ).right(range(count), limit);
      if (matchCount === 0) {
        high = start;
      } else if (matchCount === count) {
        low = start + count;
      } else {
        return start + matchCount;
      }
      centre = (low + high) / 2;
    }
    return low;
  }
}
