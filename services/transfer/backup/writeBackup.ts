import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {listAttachmentFiles} from '../../../models/attachment';
import type {Task} from '../../common/Task';
import {TextFileWriter} from '../TextFileWriter';
import {STAGING_DIRECTORY} from '../Workspace';
import {
  formatPreamble,
  RECORDS_PATH,
  type BackupEntry,
  type Manifest,
} from './backupFormat';
import {
  formatLines,
  listAttachments,
  type BackupContents,
} from './backupRecords';
import {copyBytes} from './copyBytes';

const STAGED_RECORDS_PATH = `${STAGING_DIRECTORY}/${RECORDS_PATH}`;

/** Writes `contents` and its records' files to `path`. Returns the paths of the entries, which omit missing files. */
export async function writeBackup(
  files: FileAdapter,
  contents: BackupContents,
  path: string,
  task: Task,
): Promise<string[]> {
  await writeRecords(files, contents, task);
  const entryPaths = [
    RECORDS_PATH,
    ...listAttachments(contents.records).flatMap(({type, filePath}) =>
      listAttachmentFiles(type, filePath),
    ),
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
  return entries.map(entry => entry.path);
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
  for (const line of formatLines(contents)) {
    await writer.write(`${JSON.stringify(line)}\n`);
  }
  await writer.flush();
}
