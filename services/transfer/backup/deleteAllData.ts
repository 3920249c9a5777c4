import {RECORD_KINDS} from '../../../models/recordKinds';
import {Task} from '../../common/Task';
import {FIRMWARE_DIRECTORY} from '../../firmware/FirmwareCache';
import type {BackupDependencies} from './BackupDependencies';
import {disconnectDevices} from './disconnectDevices';
import {replaceRecords} from './replaceRecords';

/** Returns the app to the state of a fresh install. */
export function deleteAllData(dependencies: BackupDependencies): Promise<void> {
  const {
    adapters: {files, keyValue},
    currentWater,
    depthMaps,
    diagnosticLog,
    firmware,
    home,
    settings,
    workspace,
  } = dependencies;
  return workspace.run(async () => {
    await disconnectDevices(dependencies);
    firmware.cancel();
    // Removing these first frees space that the database may need on a full disk.
    await workspace.removeTemporaryFiles();
    await files.remove(FIRMWARE_DIRECTORY);

    await replaceRecords(dependencies, [], new Map(), new Task());
    for (const {attachment} of Object.values(RECORD_KINDS)) {
      if (attachment) {
        await files.remove(attachment.directory);
      }
    }
    await depthMaps.clearCache();
    home.clear();
    await currentWater.select(null);
    await settings.reset();
    await diagnosticLog.clear();
    await keyValue.clear();
  });
}
