import {rollup} from 'd3-array';
import {z} from 'zod';

import type {AttachmentType} from '../../../models/attachment';
import {homeSchema, type Home} from '../../../models/home';
import {
  RECORD_KIND_NAMES,
  RECORD_KINDS,
  type RecordCounts,
  type RecordKind,
  type RecordModels,
} from '../../../models/recordKinds';
import {settingsSchema, type Settings} from '../../../models/settings';
import type {Task} from '../../common/Task';
import {getTable, type Tables} from '../../database/Records';
import {listAll} from '../listAll';

/** One line of the records entry. */
export interface BackupRecord {
  type: RecordKind;
  value: RecordModels[RecordKind];
}

const settingsLineSchema = z.object({
  type: z.literal('settings'),
  value: settingsSchema,
  // The first release neither writes nor reads these, so they need no new format version.
  currentWaterId: z.string().nullable().default(null),
  launchSiteId: z.string().nullable().default(null),
  homes: z.array(homeSchema).default([]),
});

export interface BackupContents {
  settings: Settings;
  currentWaterId: string | null;
  launchSiteId: string | null;
  homes: Home[];
  records: BackupRecord[];
}

export interface Attachment {
  type: AttachmentType;
  filePath: string;
}

const recordLineSchema = z.object({
  type: z.enum(RECORD_KIND_NAMES),
  value: z.unknown(),
});

export function formatLines({
  settings,
  records,
  ...state
}: BackupContents): object[] {
  return [{type: 'settings', value: settings, ...state}, ...records];
}

/** Throws a `SyntaxError` or a `ZodError`. */
export function parseSettingsLine(
  text: string,
): Omit<BackupContents, 'records'> {
  const {type, value, ...state} = settingsLineSchema.parse(JSON.parse(text));
  return {settings: value, ...state};
}

/** Throws a `SyntaxError` or a `ZodError`. */
export function parseRecordLine(text: string): BackupRecord {
  const {type, value} = recordLineSchema.parse(JSON.parse(text));
  return {type, value: RECORD_KINDS[type].schema.parse(value)};
}

export async function listAllRecords(
  tables: Tables,
  task: Task,
): Promise<BackupRecord[]> {
  const records: BackupRecord[] = [];
  for (const type of RECORD_KIND_NAMES) {
    for (const value of await listAll(getTable(tables, type), task)) {
      records.push({type, value});
    }
  }
  return records;
}

export function countByKind(records: BackupRecord[]): RecordCounts {
  return Object.fromEntries(
    rollup(
      records,
      group => group.length,
      record => record.type,
    ),
  );
}

/** Null for a kind without files. */
export function getAttachment({type, value}: BackupRecord): Attachment | null {
  const {attachment} = RECORD_KINDS[type];
  return attachment && 'filePath' in value
    ? {type: attachment, filePath: value.filePath}
    : null;
}

export function listAttachments(records: BackupRecord[]): Attachment[] {
  return records.flatMap(record => getAttachment(record) ?? []);
}

/** Counts the records whose file is not among `entryPaths`. A missing derived file is no loss. */
export function countMissingFiles(
  records: BackupRecord[],
  entryPaths: Iterable<string>,
): RecordCounts {
  const paths = new Set(entryPaths);
  return countByKind(
    records.filter(record => {
      const attachment = getAttachment(record);
      return attachment && !paths.has(attachment.filePath);
    }),
  );
}
