import type {FileAdapter} from '../../../adapters/storage';
import {listAttachmentFiles} from '../../../models/attachment';
import type {Task} from '../../common/Task';
import {TextFileWriter} from '../TextFileWriter';
import {STAGING_DIRECTORY} from '../Workspace';
import {BACKUP_FORMAT, type BackupEntry} from './backupFormat';
import {
  formatLines,
  listAttachments,
  type BackupContents,
} from './backupRecords';
import {RECORDS_PATH, writeContainer} from './container';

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
  const sources: {entry: BackupEntry; fromPath: string}[] = [];
  for (const entryPath of entryPaths) {
    await task.checkpoint();
    const fromPath = getSourcePath(entryPath);
    const sizeBytes = await files.getSize(fromPath);
    if (sizeBytes !== null) {
      const sha256 = await files.computeSha256(fromPath);
      sources.push({entry: {path: entryPath, sizeBytes, sha256}, fromPath});
    }
  }
  await writeContainer(files, {format: BACKUP_FORMAT, sources, path}, task);
  return sources.map(({entry}) => entry.path);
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
