import type {PickedDocument} from '../../../adapters/documents';
import {RECORD_KINDS, type RecordCounts} from '../../../models/recordKinds';
import type {BoatServices} from '../../boat';
import type {DeviceServices} from '../../connection';
import type {CoreServices} from '../../core';
import {countRecords} from '../../database/Records';
import type {DepthMapServices} from '../../depthMap';
import type {FirmwareServices} from '../../firmware';
import {FIRMWARE_DIRECTORY} from '../../firmware/FirmwareCache';
import type {OperationServices} from '../../operations';
import type {SonarServices} from '../../sonar';
import {Task} from '../../core/Task';
import {TransferError} from '../TransferError';
import type {Workspace} from '../Workspace';
import {countByKind, countMissingFiles, listAllRecords} from './backupRecords';
import {extractBackup, type ExtractedBackup} from './extractBackup';
import {replaceRecords} from './replaceRecords';
import {writeBackup} from './writeBackup';

export type BackupDestination = 'save' | 'share';

export interface BackupResult {
  missingFileCounts: RecordCounts;
}

export interface RestorePreview {
  createdAt: string;
  backupCounts: RecordCounts;
  missingFileCounts: RecordCounts;
  currentCounts: RecordCounts;
}

export type BackupDependencies = CoreServices &
  DeviceServices &
  SonarServices &
  BoatServices &
  FirmwareServices &
  OperationServices &
  DepthMapServices;

/** The operations on all of the user's data at once. Each rejects with a `TransferError` when it is refused. */
export class BackupService {
  constructor(
    private readonly dependencies: BackupDependencies & {workspace: Workspace},
  ) {}

  async create(
    destination: BackupDestination,
    task: Task,
  ): Promise<BackupResult | null> {
    const {adapters, recorder, records, settings, workspace} =
      this.dependencies;
    const file = {
      title: `Leadline ${new Date().toISOString().slice(0, 10)}`,
      extension: 'leadline',
      mimeType: 'application/octet-stream',
    };
    let missingFileCounts: RecordCounts = {};
    const isDelivered = await workspace[destination](file, async path => {
      // A file that is still growing would not match its checksum.
      if (this.isRecording()) {
        throw new TransferError({reason: 'recording'});
      }
      await recorder.waitUntilSaved();
      const allRecords = await records.transaction(tables =>
        listAllRecords(tables, task),
      );
      const contents = {
        records: allRecords,
        settings: settings.store.getState(),
      };
      const entryPaths = await writeBackup(
        adapters.files,
        contents,
        path,
        task,
      );
      missingFileCounts = countMissingFiles(allRecords, entryPaths);
    });
    return isDelivered ? {missingFileCounts} : null;
  }

  /** Validates the whole backup, asks `confirm`, then replaces all data. False when the answer is no. */
  restore(
    document: PickedDocument,
    confirm: (preview: RestorePreview) => Promise<boolean>,
    task: Task,
  ): Promise<boolean> {
    const {adapters, currentWater, settings, workspace} = this.dependencies;
    const {files} = adapters;
    return workspace.run(async () => {
      this.assertIdle();
      const path = await workspace.stageDocument(document);
      const backup = await extractBackup(files, path, task);
      await files.remove(path);
      if (!(await confirm(await this.createPreview(backup)))) {
        return false;
      }

      await task.checkpoint();
      await this.releaseDevices();
      await replaceRecords(
        this.dependencies,
        backup.contents.records,
        backup.stagedFiles,
        task,
      );
      await settings.update(backup.contents.settings);
      await currentWater.load();
      this.dependencies.depthMaps.clearCache();
      return true;
    });
  }

  /** Returns the app to the state of a fresh install. */
  deleteAll(): Promise<void> {
    const {adapters, currentWater, firmware, home, settings, workspace} =
      this.dependencies;
    const {files, keyValue} = adapters;
    return workspace.run(async () => {
      await this.releaseDevices();
      firmware.cancel();
      // Removing these first frees space that the database may need on a full disk.
      await workspace.clear();
      await files.remove(FIRMWARE_DIRECTORY);

      await replaceRecords(this.dependencies, [], new Map(), new Task());
      for (const {attachment} of Object.values(RECORD_KINDS)) {
        if (attachment) {
          await files.remove(attachment.directory);
        }
      }
      this.dependencies.depthMaps.clearCache();
      home.clear();
      await currentWater.select(null);
      await settings.reset();
      await keyValue.clear();
    });
  }

  private isRecording(): boolean {
    return this.dependencies.recorder.store.getState().scanId !== null;
  }

  private assertIdle(): void {
    const blocker = this.dependencies.getActiveOperation();
    if (blocker) {
      throw new TransferError({reason: blocker});
    }
  }

  /** A connected device would write its own record back. */
  private async releaseDevices(): Promise<void> {
    const {connections, recorder} = this.dependencies;
    this.assertIdle();
    connections.disconnect('boat');
    connections.disconnect('sonar');
    await recorder.waitUntilSaved();
  }

  private async createPreview({
    createdAt,
    contents,
    stagedFiles,
  }: ExtractedBackup): Promise<RestorePreview> {
    return {
      createdAt,
      backupCounts: countByKind(contents.records),
      missingFileCounts: countMissingFiles(
        contents.records,
        stagedFiles.keys(),
      ),
      currentCounts: await countRecords(this.dependencies.records),
    };
  }
}
