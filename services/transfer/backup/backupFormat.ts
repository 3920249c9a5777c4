import {z} from 'zod';

import {entrySchema, type ContainerFormat} from './container';

const backupEntrySchema = entrySchema.extend({sha256: z.string()});

export type BackupEntry = z.infer<typeof backupEntrySchema>;

export const BACKUP_FORMAT: ContainerFormat<BackupEntry> = {
  signature: 'LEADLINE-BACKUP',
  version: 3,
  entrySchema: backupEntrySchema,
  // Whatever the app stored must be restorable.
  maxLineLength: Infinity,
  refusals: {
    foreign: {reason: 'notBackup'},
    newer: {reason: 'newerBackup'},
    truncated: {reason: 'truncatedBackup'},
    corrupt: {reason: 'corruptBackup'},
  },
};
