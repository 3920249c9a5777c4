// docs/data-formats.md describes the format. The schemas are its own, so that a new field of a record stays private.
import {buf as crc32} from 'crc-32';
import {z} from 'zod';

import {MAP_AREA_KINDS} from '../../../models/mapArea';
import {MAX_AREA_CORNER_COUNT} from '../../../models/outlineProblem';
import {positionSchema} from '../../../models/position';
import {MAX_DEPTH_M} from '../../../models/readingLimits';
import {MAX_ROUTE_WAYPOINT_COUNT} from '../../../models/route';
import {BOTTOM_TYPES} from '../../../models/spot';
import type {Task} from '../../common/Task';
import {entrySchema, type ContainerFormat} from '../backup/container';
import {MAX_TEXT_LENGTH} from '../import/limits';
import {forEachChunk, type SourceFile} from '../import/sourceFile';

const CHECKSUM_CHUNK_BYTES = 32 * 1024;

/** Only the records entry has a checksum; each frame of a scan carries its own. */
const sharedEntrySchema = entrySchema.extend({crc32: z.int().optional()});

export type SharedEntry = z.infer<typeof sharedEntrySchema>;

export const SHARED_WATER_FORMAT: ContainerFormat<SharedEntry> = {
  signature: 'LEADLINE-WATER',
  version: 1,
  entrySchema: sharedEntrySchema,
  maxLineLength: 100_000,
  refusals: {
    foreign: {reason: 'sharedWater', problem: 'corrupt'},
    newer: {reason: 'sharedWater', problem: 'newer'},
    truncated: {reason: 'sharedWater', problem: 'truncated'},
    corrupt: {reason: 'sharedWater', problem: 'corrupt'},
  },
};

const keySchema = z.string().regex(/^[\w.-]{1,100}$/);
const textSchema = z.string().max(MAX_TEXT_LENGTH);
const heightSchema = z.number().min(-MAX_DEPTH_M).max(MAX_DEPTH_M);
const recordSchema = z.object({id: keySchema, name: textSchema});

const sharedScanSchema = z.object({
  key: keySchema,
  /** Null without a date, or with an implausible one. */
  startedAt: z.iso
    .datetime({precision: 3})
    .regex(/^(19|20)/)
    .nullable()
    .catch(null),
  /** False when the frames' times are only nominal. */
  isTimed: z.boolean(),
  frameCount: z.int().positive(),
  transducerOffsetM: heightSchema,
  levelM: heightSchema,
  referenceKey: z.string().max(200),
});

export type SharedScan = z.infer<typeof sharedScanSchema>;

/** One line of the records entry. Parsing removes every field that is not named here. */
export const sharedLineSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('water'), name: textSchema}),
  recordSchema.extend({
    type: z.literal('spot'),
    ...positionSchema.shape,
    depthM: z.number().min(0).max(MAX_DEPTH_M).nullable().catch(null),
    bottomType: z.enum(BOTTOM_TYPES).nullable(),
    notes: textSchema,
  }),
  recordSchema.extend({type: z.literal('launchSite'), ...positionSchema.shape}),
  recordSchema.extend({
    type: z.literal('route'),
    waypoints: z.array(positionSchema).max(MAX_ROUTE_WAYPOINT_COUNT),
  }),
  recordSchema.extend({
    type: z.literal('area'),
    kind: z.enum(MAP_AREA_KINDS),
    corners: z.array(positionSchema).max(MAX_AREA_CORNER_COUNT),
  }),
  sharedScanSchema.extend({type: z.literal('scan')}),
]);

export type SharedLine = z.infer<typeof sharedLineSchema>;

export async function computeCrc32(
  file: SourceFile,
  task: Task,
): Promise<number> {
  let checksum = 0;
  await forEachChunk(file, {task}, CHECKSUM_CHUNK_BYTES, chunk => {
    checksum = crc32(chunk, checksum);
  });
  return checksum >>> 0;
}
