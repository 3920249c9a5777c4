import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {getIndexPath} from '../../scans/scanFiles';
import type {Task} from '../../core/Task';
import {TextFileWriter} from '../TextFileWriter';
import {STAGING_DIRECTORY} from '../Workspace';
import {
  formatPreamble,
  RECORDS_PATH,
  type BackupEntry,
  type Manifest,
} from './backupFormat';
import {TABLE_NAMES, type BackupContents} from './backupRecords';
import {copyBytes} from './copyBytes';

const STAGED_RECORDS_PATH = `${STAGING_DIRECTORY}/${RECORDS_PATH}`;

/** Writes `contents` and its scans' files to `path`. A scan whose file is missing keeps only its record. */
export async function writeBackup(
  files: FileAdapter,
  contents: BackupContents,
  path: string,
  task: Task,
): Promise<void> {
  await writeRecords(files, contents, task);
  const entryPaths = [
    RECORDS_PATH,
    ...contents.scans.flatMap(({filePath}) => [
      filePath,
      getIndexPath(filePath),
    ]),
  ];
  const entries: BackupEntry[] = [];
  for (const entryPath of entryPaths) {
    await task.checkpoint();
    const sourcePath = getSourcePath(entryPath);
    const sizeBytes = await files.getSize(sourcePath);
    if (sizeBytes !== null) {
      const sha256 = await files.computeSha256(sourcePath);
      entries.push({path: entryPath, sizeBytes, sha256});
    }
  }

  const encoder = new TextEncoder();
  const manifest: Manifest = {createdAt: new Date().toISOString(), entries};
  const manifestBytes = encoder.encode(`${JSON.stringify(manifest)}\n`);
  await files.write(path, encoder.encode(formatPreamble(manifestBytes.length)));
  await files.append(path, manifestBytes);

  const onBytesCopied = task.trackProgress(
    sum(entries, entry => entry.sizeBytes),
  );
  for (const {path: entryPath, sizeBytes} of entries) {
    const fromPath = getSourcePath(entryPath);
    await copyBytes(
      files,
      {fromPath, offset: 0, sizeBytes, toPath: path, onBytesCopied},
      task,
    );
  }
}

function getSourcePath(entryPath: string): string {
  return entryPath === RECORDS_PATH ? STAGED_RECORDS_PATH : entryPath;
}

async function writeRecords(
  files: FileAdapter,
  contents: BackupContents,
  task: Task,
): Promise<void> {
  const writer = new TextFileWriter(files, STAGED_RECORDS_PATH, task);
  const writeLine = (type: string, value: object): Promise<void> =>
    writer.write(`${JSON.stringify({type, value})}\n`);
  await writeLine('settings', contents.settings);
  for (const tableName of TABLE_NAMES) {
    for (const record of contents[tableName]) {
      await writeLine(tableName, record);
    }
  }
  await writer.flush();
}
