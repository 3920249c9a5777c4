import type {z} from 'zod';

import type {AttachmentType} from './attachment';
import {baitDropSchema} from './baitDrop';
import {catchRecordSchema} from './catchRecord';
import {deviceSchema} from './device';
import {launchSiteSchema} from './launchSite';
import {mapAreaSchema} from './mapArea';
import {PHOTO_ATTACHMENT, photoSchema} from './photo';
import {rodSchema} from './rod';
import {routeSchema} from './route';
import {SCAN_ATTACHMENT, scanSchema} from './scan';
import {spotSchema} from './spot';
import {visitSchema} from './visit';
import {waterSchema} from './water';

// A schema checks structure, not a form's limits: whatever the app stored must be restorable.
// Give a new field a `.default()`, so that older backups still parse.
const DEFINITIONS = {
  spots: {schema: spotSchema, parentKinds: ['waters']},
  routes: {schema: routeSchema, parentKinds: ['waters', 'spots']},
  scans: {
    schema: scanSchema,
    parentKinds: ['waters'],
    attachment: SCAN_ATTACHMENT,
  },
  catches: {
    schema: catchRecordSchema,
    parentKinds: ['waters', 'spots', 'launchSites'],
  },
  photos: {
    schema: photoSchema,
    parentKinds: ['catches'],
    attachment: PHOTO_ATTACHMENT,
  },
  visits: {schema: visitSchema, parentKinds: ['waters', 'launchSites']},
  launchSites: {schema: launchSiteSchema, parentKinds: ['waters']},
  rods: {schema: rodSchema, parentKinds: ['waters', 'spots']},
  mapAreas: {schema: mapAreaSchema, parentKinds: ['waters']},
  baitDrops: {schema: baitDropSchema, parentKinds: ['waters', 'spots']},
  waters: {schema: waterSchema, parentKinds: []},
  devices: {schema: deviceSchema, parentKinds: []},
} as const;

/** Also the name of the kind's table, and of its lines in a backup. */
export type RecordKind = keyof typeof DEFINITIONS;
export type RecordModels = {
  [Kind in RecordKind]: z.infer<(typeof DEFINITIONS)[Kind]['schema']>;
};
export type RecordCounts = Partial<Record<RecordKind, number>>;

type KindDefinition<Model> = {
  schema: z.ZodType<Model>;
  /** The kinds that its foreign keys refer to. */
  parentKinds: readonly RecordKind[];
} & (Model extends {filePath: string}
  ? {attachment: AttachmentType}
  : {attachment?: undefined});

/** Every kind of stored record. Backup, restore, Delete all data and the counts loop over it. */
export const RECORD_KINDS: {
  [Kind in RecordKind]: KindDefinition<RecordModels[Kind]>;
} = DEFINITIONS;

/** In the order in which messages list them. */
export const RECORD_KIND_NAMES = Object.keys(RECORD_KINDS) as RecordKind[];

export function hasParentKind(kind: RecordKind, parent: RecordKind): boolean {
  return RECORD_KINDS[kind].parentKinds.includes(parent);
}

/** Rows must be inserted in ascending order of this value, so that their parents exist. */
export function getDependencyDepth(kind: RecordKind): number {
  return (
    1 + Math.max(0, ...RECORD_KINDS[kind].parentKinds.map(getDependencyDepth))
  );
}
