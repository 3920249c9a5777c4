import type {FileAdapter} from '../../../adapters/storage';
import {getAttachmentPath} from '../../../models/attachment';
import {SCAN_ATTACHMENT, SCAN_INDEX_SUFFIX} from '../../../models/scan';

/** The value of `Scan.filePath` for a new scan. */
export function getScanFilePath(scanId: string): string {
  return getAttachmentPath(SCAN_ATTACHMENT, scanId);
}

export function getIndexPath(filePath: string): string {
  return filePath + SCAN_INDEX_SUFFIX;
}

export async function removeScanFiles(
  files: FileAdapter,
  filePath: string,
): Promise<void> {
  await files.remove(getIndexPath(filePath));
  await files.remove(filePath);
}
