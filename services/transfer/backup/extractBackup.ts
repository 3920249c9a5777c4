import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {
  isAttachmentPath,
  listAttachmentFiles,
} from '../../../models/attachment';
import type {Task} from '../../common/Task';
import {openSourceFile} from '../import/sourceFile';
import {SHARED_WATER_FORMAT} from '../sharing/sharedWaterFormat';
import {TransferError} from '../TransferError';
import {STAGING_DIRECTORY} from '../Workspace';
import {BACKUP_FORMAT, type BackupEntry} from './backupFormat';
import {
  listAttachments,
  parseRecordLine,
  parseSettingsLine,
  type BackupContents,
} from './backupRecords';
import {parseOrRefuse} from './container';
import {copyBytes} from './copyBytes';
import {hasSignature, readLines, readManifest} from './readContainer';

export interface StagedFile {
  stagedPath: string;
  sha256: string;
}

export interface ExtractedBackup {
  createdAt: string;
  contents: BackupContents;
  /** By their path in the backup. */
  stagedFiles: Map<string, StagedFile>;
}

/**
 * Unpacks a backup into the staging directory and checks every byte and record.
 * Rejects with a `TransferError`; the app's own data is not touched.
 */
export async function extractBackup(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<ExtractedBackup> {
  const file = await openSourceFile(files, path);
  if (await hasSignature(file, SHARED_WATER_FORMAT, task)) {
    throw new TransferError({reason: 'sharedWater', problem: 'notBackup'});
  }
  const {createdAt, entries, dataOffset} = await readManifest(
    file,
    BACKUP_FORMAT,
    task,
  );
  const onBytesCopied = task.trackProgress(
    sum(entries, entry => entry.sizeBytes),
  );
  let offset = dataOffset;

  // Staged files are named by index, so a path from the backup never reaches the file system here.
  async function extractEntry(
    {sizeBytes, sha256}: BackupEntry,
    index: number,
  ): Promise<StagedFile> {
    const toPath = `${STAGING_DIRECTORY}/entry-${index}`;
    await files.write(toPath, new Uint8Array(0));
    await copyBytes(
      files,
      {fromPath: path, offset, sizeBytes, toPath, onBytesCopied},
      task,
    );
    offset += sizeBytes;
    if ((await files.computeSha256(toPath)) !== sha256) {
      throw createCorruptError();
    }
    return {stagedPath: toPath, sha256};
  }

  const [recordsEntry, ...fileEntries] = entries;
  const recordsFile = await extractEntry(recordsEntry, 0);
  const contents = await readContents(files, recordsFile.stagedPath, task);
  assertConsistent(contents, fileEntries);

  const stagedFiles = new Map<string, StagedFile>();
  for (const [index, entry] of fileEntries.entries()) {
    stagedFiles.set(entry.path, await extractEntry(entry, index + 1));
  }
  return {createdAt, contents, stagedFiles};
}

function createCorruptError(): TransferError {
  return new TransferError({reason: 'corruptBackup'});
}

async function readContents(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<BackupContents> {
  let contents = null as BackupContents | null;
  const entry = await openSourceFile(files, path);
  await readLines(entry, BACKUP_FORMAT, task, line =>
    parseOrRefuse(BACKUP_FORMAT, () => {
      if (contents) {
        contents.records.push(parseRecordLine(line));
      } else {
        contents = {...parseSettingsLine(line), records: []};
      }
    }),
  );
  if (!contents) {
    throw createCorruptError();
  }
  return contents;
}

/** Each record's water must exist, and each file must belong to exactly one record. */
function assertConsistent(
  {records}: BackupContents,
  fileEntries: BackupEntry[],
): void {
  const waterIds = new Set(
    records.filter(({type}) => type === 'waters').map(({value}) => value.id),
  );
  const hasValidWaters = records.every(
    ({value}) =>
      !('waterId' in value) ||
      value.waterId === null ||
      waterIds.has(value.waterId),
  );
  const attachments = listAttachments(records);
  const paths = attachments.flatMap(({type, filePath}) =>
    listAttachmentFiles(type, filePath),
  );
  const unclaimedPaths = new Set(paths);
  const hasValidFiles =
    attachments.every(({type, filePath}) => isAttachmentPath(type, filePath)) &&
    unclaimedPaths.size === paths.length &&
    fileEntries.every(({path}) => unclaimedPaths.delete(path));
  if (!hasValidWaters || !hasValidFiles) {
    throw createCorruptError();
  }
}
