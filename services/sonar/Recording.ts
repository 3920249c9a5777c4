import {v4 as createUuid} from 'uuid';

import type {FileAdapter} from '../../adapters/storage';
import {logEvent} from '../../models/log';
import type {Ping} from '../../models/ping';
import {toPosition, type Position} from '../../models/position';
import {getEndedAt, MIN_SCAN_FRAME_COUNT, type Scan} from '../../models/scan';
import type {Soundings} from '../../models/soundings';
import type {ScanTable} from '../database/ScanTable';
import {getScanFilePath, removeScanFiles} from '../scans/storage/scanFiles';
import {ScanWriter} from '../scans/storage/ScanWriter';
import type {CurrentWaterService} from '../waters/CurrentWaterService';
import type {SonarSource} from './sonarSource';

/** A receiver's first fixes can be kilometres off. */
const FIX_SETTLING_DURATION_MS = 60_000;

export interface SoundingsEvent {
  scan: Scan;
  /** Frame index of the first sounding. */
  startIndex: number;
  soundings: Soundings;
}

export interface RecordingDependencies {
  files: FileAdapter;
  scans: Pick<ScanTable, 'get' | 'save' | 'update' | 'remove'>;
  currentWater: Pick<CurrentWaterService, 'findWaterId'>;
}

/** The files and the database row of one scan, from its first ping until it is finished. */
export class Recording {
  readonly scanId = createUuid();

  private readonly writer: ScanWriter;
  /** The row exists before the files do, so recovery finds whatever a crash leaves. */
  private readonly savedScan: Promise<Scan>;
  /** False until the user or a settled position confirms the scan's water. */
  private isWaterConfirmed = false;
  private assignedWaterId: string | null = null;
  private waterUpdate: Promise<void> | null = null;
  private flushedCount = 0;
  private flushedDurationMs = 0;

  constructor(
    private readonly dependencies: RecordingDependencies,
    private source: SonarSource,
    private position: Position | null,
    private readonly startedAt: string,
  ) {
    this.writer = new ScanWriter(
      dependencies.files,
      getScanFilePath(this.scanId),
    );
    this.savedScan = this.saveNewScan();
  }

  /** A transducer offset that changes during a recording is a correction, so it applies to the whole scan. */
  updateSource(source: SonarSource): void {
    this.source = source;
  }

  append(ping: Ping): void {
    this.position = toPosition(ping) ?? this.position;
    this.writer.append(ping, ping.hardness);
  }

  async flush(): Promise<SoundingsEvent> {
    const scan = await this.savedScan;
    const soundings = await this.writer.flush();
    // Not awaited, so that a busy database delays no flush. After a failure, the next flush tries again.
    this.waterUpdate ??= this.updateWater()
      .catch(error => logEvent("Failed to update the recording's water", error))
      .finally(() => {
        this.waterUpdate = null;
      });
    const startIndex = this.flushedCount;
    this.flushedCount += soundings.count;
    this.flushedDurationMs = soundings.timeMs.at(-1) ?? this.flushedDurationMs;
    return {scan, startIndex, soundings};
  }

  /** Completes the row from the flushed frames. Resolves with null after discarding a scan that is too short. */
  async finish(): Promise<Scan | null> {
    const {files, scans} = this.dependencies;
    const summary = this.writer.getSummary();
    if (summary.frameCount < MIN_SCAN_FRAME_COUNT) {
      await removeScanFiles(files, this.writer.filePath);
      await scans.remove(this.scanId);
      return null;
    }
    const {startedAt} = await this.savedScan;
    await this.waterUpdate;
    await this.updateWater();
    return scans.update(this.scanId, {
      ...summary,
      transducerOffsetM: this.source.transducerOffsetM,
      endedAt: getEndedAt(startedAt, this.flushedDurationMs),
    });
  }

  /** The first fix may arrive or be corrected, and the user may create the water, during the recording. */
  private async updateWater(): Promise<void> {
    if (this.isWaterConfirmed) {
      return;
    }
    const {scans, currentWater} = this.dependencies;
    const {position} = this;
    const waterId = await currentWater.findWaterId(position);
    const stored = await scans.get(this.scanId);
    if (stored?.waterId !== this.assignedWaterId) {
      // The user has chosen a water.
      this.isWaterConfirmed = true;
      return;
    }
    if (waterId !== stored.waterId && (position || !stored.waterId)) {
      await scans.update(this.scanId, {waterId});
      this.assignedWaterId = waterId;
    }
    this.isWaterConfirmed =
      position !== null &&
      waterId !== null &&
      this.flushedDurationMs >= FIX_SETTLING_DURATION_MS;
  }

  private async saveNewScan(): Promise<Scan> {
    const {scans, currentWater} = this.dependencies;
    const scan: Scan = {
      ...this.writer.getSummary(),
      id: this.scanId,
      name: '',
      deviceId: this.source.deviceId,
      startedAt: this.startedAt,
      endedAt: null,
      filePath: this.writer.filePath,
      hasEcho: this.source.hasEcho,
      levelOffsetM: 0,
      isLevelTyped: false,
      transducerOffsetM: this.source.transducerOffsetM,
      importKey: null,
      waterId: await currentWater.findWaterId(this.position),
    };
    await scans.save(scan);
    this.assignedWaterId = scan.waterId;
    return scan;
  }
}
