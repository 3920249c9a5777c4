import type {FileAdapter} from '../../../adapters/storage';
import {concatenateBytes} from '../../../models/concatenateBytes';
import {estimateHardness} from '../../../models/hardness';
import type {Scan} from '../../../models/scan';
import type {SonarFrame} from '../../../models/sonarFrame';
import type {Soundings} from '../../../models/soundings';
import {getIndexPath} from './scanFiles';
import {
  decodeSoundings,
  encodeIndexEntries,
  encodeRecord,
  encodeSoundings,
  type EncodedBatch,
  FRAME_FILE_HEADER,
  HEADER_BYTES,
  INDEX_FILE_HEADER,
} from './scanFormat';
import {ScanSummarizer, type ScanSummary} from './ScanSummarizer';

/** Creates a scan's frame file and index, and appends to them. */
export class ScanWriter {
  private readonly summarizer = new ScanSummarizer();
  private pendingRecords: Uint8Array[] = [];
  private lastFlush: Promise<unknown> | null = null;
  private fileSize = HEADER_BYTES;
  private previousFrameTime: number | null = null;
  private timeMs = 0;
  private hasEcho = false;

  constructor(
    private readonly files: FileAdapter,
    readonly filePath: string,
    private readonly appendMethod: 'append' | 'appendBulk' = 'append',
  ) {}

  /** From the first to the last appended frame. */
  get durationMs(): number {
    return this.timeMs;
  }

  /** Buffers `frame` until the next `flush`. Stored times start at 0 and ignore backward steps of `frame.t`. */
  append(frame: SonarFrame, hardness = estimateHardness(frame)): void {
    this.timeMs += Math.max(0, frame.t - (this.previousFrameTime ?? frame.t));
    this.previousFrameTime = frame.t;
    this.hasEcho ||= frame.echo.length > 0;
    this.pendingRecords.push(
      encodeRecord({...frame, t: this.timeMs, hardness}),
    );
  }

  /**
   * Writes the buffered frames and resolves with their soundings.
   * A failed write can leave a partial record, so every later flush rejects with the same error.
   */
  flush(): Promise<Soundings> {
    const records = this.pendingRecords;
    this.pendingRecords = [];
    return this.enqueueBatch(startOffset => ({
      records: concatenateBytes(records),
      entries: encodeIndexEntries(records, startOffset),
    }));
  }

  /** Writes at least one ping without an echo, several times as fast as `append`. Times count from the start of the scan. */
  async writeSoundings(soundings: Soundings): Promise<void> {
    this.timeMs = soundings.timeMs[soundings.count - 1];
    await this.enqueueBatch(
      startOffset => encodeSoundings(soundings, startOffset),
      soundings,
    );
  }

  /** The `Scan` fields for the frames flushed so far. */
  getSummary(): ScanSummary & Pick<Scan, 'hasEcho'> {
    return {...this.summarizer.getSummary(), hasEcho: this.hasEcho};
  }

  private async writeHeaders(): Promise<void> {
    await this.files.write(this.filePath, FRAME_FILE_HEADER);
    await this.files.write(getIndexPath(this.filePath), INDEX_FILE_HEADER);
  }

  /** `knownSoundings` saves decoding the batch again for the summary. */
  private enqueueBatch(
    encode: (startOffset: number) => EncodedBatch,
    knownSoundings?: Soundings,
  ): Promise<Soundings> {
    const flush = (this.lastFlush ?? this.writeHeaders()).then(async () => {
      const {records, entries} = encode(this.fileSize);
      if (records.length > 0) {
        // Frames go first: the index can be rebuilt from them.
        await this.files[this.appendMethod](this.filePath, records);
        await this.files[this.appendMethod](
          getIndexPath(this.filePath),
          entries,
        );
        this.fileSize += records.length;
      }
      const soundings = knownSoundings ?? decodeSoundings(entries);
      this.summarizer.add(soundings);
      return soundings;
    });
    this.lastFlush = flush;
    return flush;
  }
}
