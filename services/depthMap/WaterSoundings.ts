import {getDepthOffsetM, type Scan} from '../../models/scan';
import {SOUNDING_BATCH_SIZE} from '../../models/soundings';
import {ScanFileError} from '../scans/ScanFileError';
import type {SoundingsEvent} from '../sonar/Recording';
import type {ScanLibrary} from '../sonar/ScanLibrary';
import {DepthMapBuilder, type ScanInput} from './DepthMapBuilder';

interface AddedScan {
  /** The row as it was when soundings were last added. */
  scan: Scan;
  input: ScanInput;
  readCount: number;
  isFinished: boolean;
}

/** Feeds a water's scans to a builder, each sounding once. */
export class WaterSoundings {
  readonly builder = new DepthMapBuilder();
  /** Increases whenever the builder gets input. */
  revision = 0;
  private readonly addedScans = new Map<string, AddedScan>();

  constructor(private readonly scanLibrary: Pick<ScanLibrary, 'open'>) {}

  /** Soundings cannot be taken out of the builder, so a removed or changed scan needs a new one. */
  canExtendTo(scans: Scan[]): boolean {
    const scansById = new Map(scans.map(scan => [scan.id, scan]));
    return [...this.addedScans.values()].every(added => {
      const scan = scansById.get(added.scan.id);
      return (
        scan !== undefined &&
        getDepthOffsetM(scan) === getDepthOffsetM(added.scan) &&
        (!added.isFinished || scan.frameCount === added.scan.frameCount)
      );
    });
  }

  /** By the scan's row, which counts no frames while it is being recorded. */
  getUnreadCount(scan: Scan): number {
    const added = this.addedScans.get(scan.id);
    return added?.isFinished
      ? 0
      : Math.max(0, scan.frameCount - (added?.readCount ?? 0));
  }

  /** Returns false when `event` does not continue what was added, and its scan must be read. */
  addLive({scan, startIndex, soundings}: SoundingsEvent): boolean {
    const added = this.addedScans.get(scan.id);
    if (!added || added.isFinished || startIndex !== added.readCount) {
      return false;
    }
    added.input.add(soundings);
    added.readCount += soundings.count;
    this.revision++;
    return true;
  }

  /** Adds the unread part of a scan, awaiting `onBatch` between batches. An unreadable scan adds nothing. */
  async read(
    scan: Scan,
    onBatch: (soundingCount: number) => Promise<void>,
  ): Promise<void> {
    const added = this.addedScans.get(scan.id) ?? {
      scan,
      input: this.builder.addScan(getDepthOffsetM(scan), {
        isRecording: scan.deviceId !== null,
      }),
      readCount: 0,
      isFinished: false,
    };
    if (added.isFinished) {
      return;
    }
    this.addedScans.set(scan.id, added);
    try {
      const reader = await this.scanLibrary.open(scan);
      while (added.readCount < reader.frameCount) {
        const count = Math.min(
          SOUNDING_BATCH_SIZE,
          reader.frameCount - added.readCount,
        );
        added.input.add(await reader.readSoundings(added.readCount, count));
        added.readCount += count;
        this.revision++;
        await onBatch(count);
      }
    } catch (error) {
      if (!(error instanceof ScanFileError)) {
        throw error;
      }
    }
    if (scan.endedAt !== null) {
      added.input.finish();
      added.scan = scan;
      added.isFinished = true;
      this.revision++;
    }
  }
}
