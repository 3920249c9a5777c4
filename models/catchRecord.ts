import {z} from 'zod';

import {dateSchema, latitudeSchema, longitudeSchema} from './fields';
import {rodNumberSchema} from './rod';

export const catchRecordSchema = z.object({
  id: z.string(),
  caughtAt: dateSchema,
  /** A copy, so that it outlives the spot and does not move with it. */
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  waterId: z.string().nullable(),
  spotId: z.string().nullable(),
  launchSiteId: z.string().nullable(),
  rodNumber: rodNumberSchema.nullable(),
  depthM: z.number().nullable(),
  waterTempC: z.number().nullable(),
  /** From the release or cast to the catch. */
  baitDurationS: z.number().nullable(),
  species: z.string(),
  weightKg: z.number().nullable(),
  bait: z.string(),
  notes: z.string(),
});

/** One fish. */
export type CatchRecord = z.infer<typeof catchRecordSchema>;
