import type {FileAdapter} from '../../adapters/storage';

export const SCAN_DIRECTORY = 'scans';

/** The value of `Scan.filePath` for a new scan. */
export function getScanFilePath(scanId: string): string {
  return `${SCAN_DIRECTORY}/${scanId}.scan`;
}

export function getIndexPath(filePath: string): string {
  return `${filePath}.index`;
}

export async function removeScanFiles(
  files: FileAdapter,
  filePath: string,
): Promise<void> {
  await files.remove(getIndexPath(filePath));
  await files.remove(filePath);
}
