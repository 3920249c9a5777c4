import type {PickedDocument} from '../../../adapters/documents';
import type {RecordCounts} from '../../../models/recordKinds';
import type {Task} from '../../common/Task';
import {countRecords} from '../../database/Records';
import type {BackupDependencies} from './BackupDependencies';
import {countByKind, countMissingFiles} from './backupRecords';
import {assertNoOperation, disconnectDevices} from './disconnectDevices';
import {extractBackup} from './extractBackup';
import {replaceRecords} from './replaceRecords';

export interface RestorePreview {
  createdAt: string;
  backupCounts: RecordCounts;
  missingFileCounts: RecordCounts;
  currentCounts: RecordCounts;
}

/** Validates the whole backup, asks `confirm`, then replaces all data. False when the answer is no. */
export function restoreBackup(
  dependencies: BackupDependencies,
  document: PickedDocument,
  confirm: (preview: RestorePreview) => Promise<boolean>,
  task: Task,
): Promise<boolean> {
  const {
    adapters,
    currentWater,
    depthMaps,
    home,
    launchSites,
    records,
    settings,
    workspace,
  } = dependencies;
  return workspace.run(async () => {
    assertNoOperation(dependencies);
    const path = await workspace.stageDocument(document);
    const {createdAt, contents, stagedFiles} = await extractBackup(
      adapters.files,
      path,
      task,
    );
    await adapters.files.remove(path);
    await workspace.pauseForDialog();
    const isConfirmed = await confirm({
      createdAt,
      backupCounts: countByKind(contents.records),
      missingFileCounts: countMissingFiles(
        contents.records,
        stagedFiles.keys(),
      ),
      currentCounts: await countRecords(records),
    });
    if (!isConfirmed) {
      return false;
    }

    workspace.resumeAfterDialog();
    await task.checkpoint();
    await disconnectDevices(dependencies);
    await replaceRecords(dependencies, contents.records, stagedFiles, task);
    await settings.update(contents.settings);
    await currentWater.load();
    const {currentWaterId} = contents;
    if (currentWaterId !== null && (await records.waters.get(currentWaterId))) {
      await currentWater.switchTo(currentWaterId);
    }
    await launchSites.restoreSelection(contents.launchSiteId);
    await home.mergeHomes(contents.homes);
    await depthMaps.clearCache();
    return true;
  });
}
