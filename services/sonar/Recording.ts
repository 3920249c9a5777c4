import {v4 as createUuid} from 'uuid';

import type {FileAdapter} from '../../adapters/storage';
import type {Ping} from '../../models/ping';
import {toPosition, type Position} from '../../models/position';
import {getEndedAt, MIN_SCAN_FRAME_COUNT, type Scan} from '../../models/scan';
import type {Soundings} from '../../models/soundings';
import type {CurrentWaterService} from '../core/CurrentWaterService';
import type {ScanTable} from '../database/ScanTable';
import {getScanFilePath, removeScanFiles} from '../scans/scanFiles';
import {ScanWriter} from '../scans/ScanWriter';
import type {SonarSource} from './sonarSource';

export interface SoundingsEvent {
  scan: Scan;
  /** Frame index of the first sounding. */
  startIndex: number;
  soundings: Soundings;
}

export interface RecordingDependencies {
  files: FileAdapter;
  scans: Pick<ScanTable, 'save' | 'update' | 'remove'>;
  currentWater: Pick<CurrentWaterService, 'findWaterId'>;
}

/** The files and the database row of one scan, from its first ping until it is finished. */
export class Recording {
  readonly scanId = createUuid();

  private readonly writer: ScanWriter;
  /** The row exists before the files do, so recovery finds whatever a crash leaves. */
  private readonly savedScan: Promise<Scan>;
  private flushedCount = 0;
  private flushedDurationMs = 0;

  constructor(
    private readonly dependencies: RecordingDependencies,
    readonly source: SonarSource,
    private position: Position | null,
  ) {
    this.writer = new ScanWriter(
      dependencies.files,
      getScanFilePath(this.scanId),
    );
    this.savedScan = this.saveNewScan();
  }

  append(ping: Ping): void {
    this.position ??= toPosition(ping);
    this.writer.append(ping, ping.hardness);
  }

  async flush(): Promise<SoundingsEvent> {
    const scan = await this.savedScan;
    const soundings = await this.writer.flush();
    const startIndex = this.flushedCount;
    this.flushedCount += soundings.count;
    this.flushedDurationMs = soundings.timeMs.at(-1) ?? this.flushedDurationMs;
    return {scan, startIndex, soundings};
  }

  /** Completes the row from the flushed frames. Resolves with null after discarding a scan that is too short. */
  async finish(): Promise<Scan | null> {
    const {files, scans, currentWater} = this.dependencies;
    const summary = this.writer.getSummary();
    if (summary.frameCount < MIN_SCAN_FRAME_COUNT) {
      await removeScanFiles(files, this.writer.filePath);
      await scans.remove(this.scanId);
      return null;
    }
    const {startedAt} = await this.savedScan;
    const scan = await scans.update(this.scanId, {
      ...summary,
      endedAt: getEndedAt(startedAt, this.flushedDurationMs),
    });
    // The user may have created the water during the recording.
    return scan?.waterId === null
      ? scans.update(scan.id, {
          waterId: await currentWater.findWaterId(this.position),
        })
      : scan;
  }

  private async saveNewScan(): Promise<Scan> {
    const {scans, currentWater} = this.dependencies;
    const scan: Scan = {
      ...this.writer.getSummary(),
      id: this.scanId,
      name: '',
      deviceId: this.source.deviceId,
      startedAt: new Date().toISOString(),
      endedAt: null,
      filePath: this.writer.filePath,
      hasEcho: this.source.hasEcho,
      levelOffsetM: 0,
      transducerOffsetM: this.source.transducerOffsetM,
      importKey: null,
      waterId: await currentWater.findWaterId(this.position),
    };
    await scans.save(scan);
    return scan;
  }
}
