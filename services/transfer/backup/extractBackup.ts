import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import type {Settings} from '../../../models/settings';
import {getIndexPath} from '../../scans/scanFiles';
import {readText} from '../readText';
import type {Task} from '../../core/Task';
import {TransferError} from '../TransferError';
import {STAGING_DIRECTORY} from '../Workspace';
import type {BackupEntry} from './backupFormat';
import {
  parseBackupLine,
  type BackupContents,
  type RecordLists,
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
  scanFiles: Map<string, StagedFile>;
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

  const [recordsEntry, ...scanEntries] = entries;
  const recordsFile = await extractEntry(recordsEntry, 0);
  const contents = await readContents(files, recordsFile.stagedPath, task);
  assertConsistent(contents, scanEntries);

  const scanFiles = new Map<string, StagedFile>();
  for (const [index, entry] of scanEntries.entries()) {
    scanFiles.set(entry.path, await extractEntry(entry, index + 1));
  }
  return {createdAt, contents, scanFiles};
}

function createCorruptError(): TransferError {
  return new TransferError({reason: 'corruptBackup'});
}

async function readContents(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<BackupContents> {
  const lists: RecordLists = {
    devices: [],
    waters: [],
    spots: [],
    routes: [],
    scans: [],
  };
  const settings: Settings[] = [];
  const listsByType: Record<string, object[]> = {...lists, settings};
  let partialLine = '';
  await readText(files, path, task, text => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      const {type, value} = parseOrRefuse(() => parseBackupLine(line));
      listsByType[type].push(value);
    }
  });
  if (partialLine !== '' || settings.length !== 1) {
    throw createCorruptError();
  }
  return {...lists, settings: settings[0]};
}

/** Each record's water must exist, and each file must belong to exactly one scan. */
function assertConsistent(
  {waters, spots, routes, scans}: BackupContents,
  scanEntries: BackupEntry[],
): void {
  const waterIds = new Set(waters.map(({id}) => id));
  const hasValidWaters = [...spots, ...routes, ...scans].every(
    ({waterId}) => waterId === null || waterIds.has(waterId),
  );
  const unclaimedPaths = new Set(
    scans.flatMap(({filePath}) => [filePath, getIndexPath(filePath)]),
  );
  const hasValidFiles =
    unclaimedPaths.size === scans.length * 2 &&
    scanEntries.every(({path}) => unclaimedPaths.delete(path));
  if (!hasValidWaters || !hasValidFiles) {
    throw createCorruptError();
  }
}
