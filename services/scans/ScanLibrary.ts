import {createStore} from 'zustand/vanilla';

import {DiskFullError, type FileAdapter} from '../../adapters/storage';
import {logWarning} from '../../models/log';
import {getEndedAt, MIN_SCAN_FRAME_COUNT, type Scan} from '../../models/scan';
import {SOUNDING_BATCH_SIZE} from '../../models/soundings';
import {SerialQueue} from '../common/SerialQueue';
import type {AttachmentJournal} from '../database/AttachmentJournal';
import type {ScanTable} from '../database/ScanTable';
import {rebuildScanIndex} from './storage/rebuildScanIndex';
import {ScanFileError} from './storage/ScanFileError';
import {getIndexPath} from './storage/scanFiles';
import {ScanReader} from './storage/ScanReader';
import {ScanSummarizer} from './storage/ScanSummarizer';

interface Dependencies {
  files: FileAdapter;
  scans: ScanTable;
  journal: AttachmentJournal;
  /** The writer of the one scan that is still growing. */
  recorder: {
    store: {getState(): {scanId: string | null}};
    stop(): Promise<void>;
    waitUntilSaved(): Promise<void>;
  };
}

/** Opens, repairs and removes stored scans. */
export class ScanLibrary {
  /** How many interrupted scans this launch recovered. */
  readonly store = createStore(() => ({recoveredCount: 0}));
  /** The map, a profile and playback can open the same damaged scan at once. */
  private readonly repairs = new SerialQueue();

  constructor(private readonly dependencies: Dependencies) {}

  /** Rejects with a `ScanFileError`. A scan that was cut short is repaired, together with its statistics. */
  async open(scan: Scan): Promise<ScanReader> {
    const {files, recorder} = this.dependencies;
    await recorder.waitUntilSaved();
    const isRecording = recorder.store.getState().scanId === scan.id;
    const reader = await ScanReader.open(files, scan.filePath);
    const isIntact =
      reader.isIndexComplete && reader.frameCount === scan.frameCount;
    return isRecording || isIntact ? reader : this.repair(scan);
  }

  async remove(scanId: string): Promise<void> {
    const {files, scans, journal, recorder} = this.dependencies;
    const isRecording = recorder.store.getState().scanId === scanId;
    await (isRecording ? recorder.stop() : recorder.waitUntilSaved());
    const scan = await scans.get(scanId);
    if (scan) {
      // The index can be rebuilt, so it goes first to free the space that the writes need on a full disk.
      await files.remove(getIndexPath(scan.filePath));
      await journal.run([scan.filePath], () => scans.remove(scanId));
    }
  }

  /** Completes the scans that a crash interrupted. Call it at launch, before any recording starts. */
  async recover(): Promise<void> {
    let recoveredCount = 0;
    for (const scan of await this.dependencies.scans.listUnfinished()) {
      try {
        recoveredCount += Number(await this.recoverScan(scan));
      } catch (error) {
        // The scan stays unfinished, so the next launch tries again.
        logWarning(`Recovering scan ${scan.id} failed`, error);
      }
    }
    this.store.setState({recoveredCount});
  }

  private async recoverScan(scan: Scan): Promise<boolean> {
    try {
      const {frameCount, isIndexComplete} = await this.repair(scan);
      if (frameCount >= MIN_SCAN_FRAME_COUNT || !isIndexComplete) {
        return true;
      }
    } catch (error) {
      if (!(error instanceof ScanFileError)) {
        throw error;
      }
      if (error.failure !== 'missing') {
        // The unreadable file is kept; playback explains what is wrong with it.
        await this.dependencies.scans.update(scan.id, {
          endedAt: scan.startedAt,
        });
        return false;
      }
    }
    await this.remove(scan.id);
    return false;
  }

  private repair(scan: Scan): Promise<ScanReader> {
    return this.repairs.run(async () => {
      const reader = await this.openWithCompleteIndex(scan.filePath);
      // `scan` can be a copy from before the recording ended or an earlier repair.
      const stored = await this.dependencies.scans.get(scan.id);
      if (
        stored &&
        (stored.endedAt === null || stored.frameCount !== reader.frameCount)
      ) {
        await this.updateSummary(stored, reader);
      }
      return reader;
    });
  }

  private async openWithCompleteIndex(filePath: string): Promise<ScanReader> {
    const {files} = this.dependencies;
    const reader = await ScanReader.open(files, filePath);
    if (reader.isIndexComplete) {
      return reader;
    }
    try {
      await rebuildScanIndex(files, filePath, reader.frameCount);
    } catch (error) {
      // The frames that are already indexed stay readable on a full disk.
      if (error instanceof DiskFullError) {
        return reader;
      }
      throw error;
    }
    return ScanReader.open(files, filePath);
  }

  private async updateSummary(scan: Scan, reader: ScanReader): Promise<void> {
    const summarizer = new ScanSummarizer();
    for (
      let start = 0;
      start < reader.frameCount;
      start += SOUNDING_BATCH_SIZE
    ) {
      summarizer.add(await reader.readSoundings(start, SOUNDING_BATCH_SIZE));
    }
    await this.dependencies.scans.update(scan.id, {
      ...summarizer.getSummary(),
      endedAt: getEndedAt(scan.startedAt, reader.durationMs),
    });
  }
}
