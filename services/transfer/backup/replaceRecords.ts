import {sort} from 'd3-array';
import {v4 as createUuid} from 'uuid';

import type {FileAdapter} from '../../../adapters/storage';
import {
  getAttachmentPath,
  listAttachmentFiles,
} from '../../../models/attachment';
import {
  getDependencyDepth,
  RECORD_KIND_NAMES,
  RECORD_KINDS,
} from '../../../models/recordKinds';
import type {Task} from '../../common/Task';
import type {CoreServices} from '../../core';
import {getTable, type Tables} from '../../database/Records';
import {
  getAttachment,
  listAttachments,
  type Attachment,
  type BackupRecord,
} from './backupRecords';
import type {StagedFile} from './extractBackup';

interface FileMove {
  fromPath: string;
  toPath: string;
}

/**
 * Replaces all records with `backupRecords`, whose files are in `stagedFiles`. The new files go beside
 * the existing ones first, so the one database commit is the only step that switches from the old data to the new.
 */
export async function replaceRecords(
  {adapters: {files}, journal, records}: CoreServices,
  backupRecords: BackupRecord[],
  stagedFiles: Map<string, StagedFile>,
  task: Task,
): Promise<void> {
  const newRecords: BackupRecord[] = [];
  const moves: FileMove[] = [];
  for (const record of backupRecords) {
    await task.checkpoint();
    const attachment = getAttachment(record);
    if (attachment) {
      const plan = await planFileMoves(files, attachment, stagedFiles);
      const value = {...record.value, filePath: plan.filePath};
      newRecords.push({...record, value});
      moves.push(...plan.moves);
    } else {
      newRecords.push(record);
    }
  }

  const filePaths = [
    ...(await listFilePaths(records)),
    ...listAttachments(newRecords).map(({filePath}) => filePath),
  ];
  const addProgress = task.trackProgress(moves.length + newRecords.length);
  const finishStep = (): Promise<void> => {
    addProgress(1);
    return task.checkpoint();
  };

  await journal.run(filePaths, async () => {
    for (const {fromPath, toPath} of moves) {
      await files.move(fromPath, toPath);
      await finishStep();
    }
    await records.transaction(async tables => {
      const kinds = sort(RECORD_KIND_NAMES, getDependencyDepth);
      for (const kind of [...kinds].reverse()) {
        await tables[kind].removeAll();
      }
      for (const kind of kinds) {
        for (const {value} of newRecords.filter(({type}) => type === kind)) {
          await getTable(tables, kind).save(value);
          await finishStep();
        }
      }
    });
  });
}

async function listFilePaths(tables: Tables): Promise<string[]> {
  const kinds = RECORD_KIND_NAMES.filter(kind => RECORD_KINDS[kind].attachment);
  return (
    await Promise.all(kinds.map(kind => tables[kind].listFilePaths()))
  ).flat();
}

/** Never overwrites a file: an identical one is reused, and a different one keeps its path. */
async function planFileMoves(
  files: FileAdapter,
  {type, filePath: backupPath}: Attachment,
  stagedFiles: Map<string, StagedFile>,
): Promise<{filePath: string; moves: FileMove[]}> {
  const mainFile = stagedFiles.get(backupPath);
  const isPathInUse = (await files.getSize(backupPath)) !== null;
  if (
    isPathInUse &&
    (!mainFile || mainFile.sha256 === (await files.computeSha256(backupPath)))
  ) {
    return {filePath: backupPath, moves: []};
  }

  const filePath = isPathInUse
    ? getAttachmentPath(type, createUuid())
    : backupPath;
  const toPaths = listAttachmentFiles(type, filePath);
  const moves = listAttachmentFiles(type, backupPath).flatMap((path, index) => {
    const file = stagedFiles.get(path);
    return file ? [{fromPath: file.stagedPath, toPath: toPaths[index]}] : [];
  });
  return {filePath, moves};
}
