import type {RecordCounts} from '../../../models/recordKinds';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import type {BackupDependencies} from './BackupDependencies';
import {countMissingFiles, listAllRecords} from './backupRecords';
import {writeBackup} from './writeBackup';

export type BackupDestination = 'storage' | 'shareSheet';

export interface BackupResult {
  /** The records that are in the backup without their file. */
  missingFileCounts: RecordCounts;
}

/** Null when the user cancels the system's dialog. */
export async function createBackup(
  {
    adapters,
    currentWater,
    home,
    launchSites,
    recorder,
    records,
    settings,
    workspace,
  }: BackupDependencies,
  destination: BackupDestination,
  task: Task,
): Promise<BackupResult | null> {
  const file = {
    title: `Leadline ${new Date().toISOString().slice(0, 10)}`,
    extension: 'leadline',
    mimeType: 'application/octet-stream',
  };
  let missingFileCounts: RecordCounts = {};

  async function writeFile(path: string): Promise<void> {
    // A file that is still growing would not match its checksum.
    if (recorder.store.getState().scanId !== null) {
      throw new TransferError({reason: 'recording'});
    }
    await recorder.waitUntilSaved();
    const contents = {
      settings: settings.store.getState(),
      currentWaterId: currentWater.store.getState().waterId,
      launchSiteId: launchSites.store.getState().selectedSite?.id ?? null,
      homes: home.listHomes(),
      records: await records.transaction(tables =>
        listAllRecords(tables, task),
      ),
    };
    const entryPaths = await writeBackup(adapters.files, contents, path, task);
    missingFileCounts = countMissingFiles(contents.records, entryPaths);
  }

  const isDelivered = await (destination === 'storage'
    ? workspace.saveFile(file, writeFile)
    : workspace.shareFile(file, writeFile));
  return isDelivered ? {missingFileCounts} : null;
}
