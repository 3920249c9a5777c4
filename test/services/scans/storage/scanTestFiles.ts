import {SqlFileAdapter} from '../../../../dev/adapters/SqlFileAdapter';
import {createSqlJsAdapter} from '../../../../dev/adapters/sqlJsAdapter';
import {ScanWriter} from '../../../../services/scans/storage/ScanWriter';

export const FILE_PATH = 'scans/test.scan';

export async function createFiles() {
  const sqlite = await createSqlJsAdapter();
  return SqlFileAdapter.create(await sqlite.open('files.db'));
}

export async function writeScan(
  frames,
  files = undefined,
  filePath = FILE_PATH,
) {
  files ??= await createFiles();
  const writer = new ScanWriter(files, filePath);
  frames.forEach(frame => writer.append(frame));
  await writer.flush();
  return {files, writer};
}

export function readFile(files, path) {
  return files.read(path, 0, Infinity);
}

export async function editFile(files, path, edit) {
  await files.write(path, edit(await readFile(files, path)));
}
