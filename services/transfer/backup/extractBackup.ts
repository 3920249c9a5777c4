import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {
  isAttachmentPath,
  listAttachmentFiles,
} from '../../../models/attachment';
import type {Task} from '../../common/Task';
import {openSourceFile, readText} from '../import/sourceFile';
import {TransferError} from '../TransferError';
import {STAGING_DIRECTORY} from '../Workspace';
import type {BackupEntry} from './backupFormat';
import {
  listAttachments,
  parseRecordLine,
  parseSettingsLine,
  type BackupContents,
} from './backupRecords';
import {copyBytes} from './copyBytes';
import {parseOrRefuse, readManifest} from './readManifest';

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
  const {createdAt, entries, dataOffset} = await readManifest(
    files,
    path,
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
  let partialLine = '';
  await readText(await openSourceFile(files, path), {task}, text => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      if (contents) {
        contents.records.push(parseOrRefuse(() => parseRecordLine(line)));
      } else {
        contents = {
          ...parseOrRefuse(() => parseSettingsLine(line)),
          records: [],
        };
      }
    }
  });
  if (partialLine !== '' || !contents) {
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
