import {z} from 'zod';

import type {Capability, Device} from '../../../models/device';
import type {Route} from '../../../models/route';
import type {Scan} from '../../../models/scan';
import {settingsSchema, type Settings} from '../../../models/settings';
import {BOTTOM_TYPES, type Spot} from '../../../models/spot';
import type {Water} from '../../../models/water';
import type {Tables} from '../../database/Records';
import {listAll} from '../listAll';
import type {Task} from '../../core/Task';
import {scanPathSchema} from './backupFormat';

// These schemas check structure, not the forms' limits: whatever the app stored must be restorable.
export const dateSchema = z
  .string()
  .refine(text => !Number.isNaN(Date.parse(text)));
const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);
const optionalId = z.string().nullable();
const optionalNumber = z.number().nullable();
const namedRecord = {id: z.string(), name: z.string()};

const waterSchema: z.ZodType<Water> = z.object({
  ...namedRecord,
  lat: lat.nullable(),
  lon: lon.nullable(),
  createdAt: dateSchema,
});

const spotSchema: z.ZodType<Spot> = z.object({
  ...namedRecord,
  lat,
  lon,
  depthM: optionalNumber,
  bottomType: z.enum(BOTTOM_TYPES).nullable(),
  notes: z.string(),
  waterId: optionalId,
  createdAt: dateSchema,
  updatedAt: dateSchema,
});

const routeSchema: z.ZodType<Route> = z.object({
  ...namedRecord,
  waypoints: z.array(z.object({lat, lon, spotId: optionalId})),
  waterId: optionalId,
  createdAt: dateSchema,
});

const scanSchema: z.ZodType<Scan> = z.object({
  ...namedRecord,
  deviceId: optionalId,
  waterId: optionalId,
  startedAt: dateSchema,
  endedAt: dateSchema.nullable(),
  frameCount: z.int().nonnegative(),
  minDepthM: optionalNumber,
  maxDepthM: optionalNumber,
  avgDepthM: optionalNumber,
  filePath: scanPathSchema,
  hasEcho: z.boolean(),
  levelOffsetM: z.number(),
  transducerOffsetM: z.number(),
  thumbnailDepthsM: z.array(z.number()),
  importKey: optionalId,
});

const deviceSchema: z.ZodType<Device> = z.looseObject({
  ...namedRecord,
  kind: z.enum(['boat', 'sonar']),
  model: z.string(),
  firmware: z.string(),
  capabilities: z.array(
    z.custom<Capability>(value => typeof value === 'string'),
  ),
  entitlements: z.object({
    sonar: z.enum(['locked', 'active']),
    autopilot: z.enum(['locked', 'active', 'unsupported']),
  }),
  batteryLayout: z.enum(['single', 'dual']),
  hopperCount: z.int().nonnegative(),
  maxWaypointCount: z.int().nonnegative(),
  transport: z.enum(['ble', 'wifi']),
  address: z.object({
    protocol: z.enum(['leadline', 'mavlink', 'nmea', 'kogger']),
    endpoint: z.union([
      z.object({type: z.literal('ble'), peripheralId: z.string()}),
      z.object({type: z.enum(['tcp', 'udp']), host: z.string(), port: z.int()}),
    ]),
  }),
  lastConnectedAt: dateSchema,
  lastBattery: z
    .object({
      batteryV: z.array(optionalNumber),
      batteryPct: z.array(optionalNumber),
    })
    .nullable(),
  positionSource: z.enum(['own', 'boat', 'phone']),
  transducerOffsetM: z.number(),
  outputChannels: z
    .object({hopperServos: z.array(z.int()), lightRelay: z.int().nullable()})
    .nullable(),
});

const lineSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('settings'), value: settingsSchema}),
  z.object({type: z.literal('devices'), value: deviceSchema}),
  z.object({type: z.literal('waters'), value: waterSchema}),
  z.object({type: z.literal('spots'), value: spotSchema}),
  z.object({type: z.literal('routes'), value: routeSchema}),
  z.object({type: z.literal('scans'), value: scanSchema}),
]);

/** A table comes after those that it refers to. */
export const TABLE_NAMES = [
  'devices',
  'waters',
  'spots',
  'routes',
  'scans',
] as const;

export interface RecordLists {
  devices: Device[];
  waters: Water[];
  spots: Spot[];
  routes: Route[];
  scans: Scan[];
}

export type BackupLine = z.infer<typeof lineSchema>;

export interface BackupContents extends RecordLists {
  settings: Settings;
}

/** Throws a `SyntaxError` or a `ZodError`. */
export function parseBackupLine(text: string): BackupLine {
  return lineSchema.parse(JSON.parse(text));
}

export async function listAllRecords(
  tables: Tables,
  task: Task,
): Promise<RecordLists> {
  return {
    devices: await listAll(tables.devices, task),
    waters: await listAll(tables.waters, task),
    spots: await listAll(tables.spots, task),
    routes: await listAll(tables.routes, task),
    scans: await listAll(tables.scans, task),
  };
}

export async function removeAllRecords(tables: Tables): Promise<void> {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    await tables[tableName].removeAll();
  }
}
