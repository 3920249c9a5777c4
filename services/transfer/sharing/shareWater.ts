import type {Task} from '../../common/Task';
import type {BackupDependencies} from '../backup/BackupDependencies';
import type {ExportResult} from '../export/ExportService';
import {loadWaterContents, omitSelected, selectRecords} from './selectRecords';
import {writeSharedWater} from './writeSharedWater';

const FILE_TYPE = {
  extension: 'leadwater',
  mimeType: 'application/octet-stream',
};

interface ShareOptions {
  waterId: string;
  /** Of spots, launch sites and routes. */
  selectedIds: ReadonlySet<string>;
  includeEchoes: boolean;
}

/** Offers a water as one file through the share sheet. */
export async function shareWater(
  dependencies: BackupDependencies,
  {waterId, selectedIds, includeEchoes}: ShareOptions,
  task: Task,
): Promise<ExportResult> {
  const {adapters, depthMaps, scanLibrary, workspace} = dependencies;
  const contents = await loadWaterContents(dependencies, waterId, task);
  const file = {title: contents.name, ...FILE_TYPE};
  let unreadableScanCount = 0;
  const isShared = await workspace.shareFile(file, async path => {
    const water = {
      ...contents,
      ...selectRecords(contents, selectedIds),
      secretTargets: omitSelected(contents.secretTargets, selectedIds),
      levels: await depthMaps.loadLevels(waterId),
      includeEchoes,
    };
    unreadableScanCount = await writeSharedWater(
      {files: adapters.files, scanLibrary},
      water,
      path,
      task,
    );
  });
  return {isShared, unreadableScanCount};
}
