// docs/import-export.md describes the layout: a preamble, a manifest, then the bytes of each entry.
import {z} from 'zod';

export const BACKUP_SIGNATURE = 'LEADLINE-BACKUP';
export const BACKUP_FORMAT_VERSION = 3;
/** The preamble is one line that is shorter than this. */
export const MAX_PREAMBLE_BYTES = 128;
export const MAX_MANIFEST_BYTES = 8_000_000;
export const RECORDS_PATH = 'records.jsonl';

export const entrySchema = z.object({
  path: z.string(),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string(),
});

export type BackupEntry = z.infer<typeof entrySchema>;

export interface Manifest {
  createdAt: string;
  /** In the order of their bytes; the records come first. */
  entries: BackupEntry[];
}

export function formatPreamble(manifestBytes: number): string {
  return `${BACKUP_SIGNATURE} ${BACKUP_FORMAT_VERSION} ${manifestBytes}\n`;
}
