import {z} from 'zod';

import {dateSchema, latitudeSchema, longitudeSchema} from './fields';
import {rodNumberSchema} from './rod';
import type {Spot} from './spot';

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

/** A catch about which only the time is known. */
export function createEmptyCatch(id: string, timeMs: number): CatchRecord {
  return {
    id,
    caughtAt: new Date(timeMs).toISOString(),
    lat: null,
    lon: null,
    waterId: null,
    spotId: null,
    launchSiteId: null,
    rodNumber: null,
    depthM: null,
    waterTempC: null,
    baitDurationS: null,
    species: '',
    weightKg: null,
    bait: '',
    notes: '',
  };
}

/** What a catch takes from its spot. */
export function getSpotFields(
  spot: Spot | null,
): Pick<CatchRecord, 'spotId' | 'lat' | 'lon' | 'depthM'> {
  return {
    spotId: spot?.id ?? null,
    lat: spot?.lat ?? null,
    lon: spot?.lon ?? null,
    depthM: spot?.depthM ?? null,
  };
}

/** A catch that moves from one water to another leaves its launch site, and its spot with what it took from that. */
export function getWaterChanges(
  record: CatchRecord,
  waterId: string | null,
): Partial<CatchRecord> {
  if (
    record.waterId === null ||
    waterId === null ||
    waterId === record.waterId
  ) {
    return {waterId};
  }
  return {
    waterId,
    launchSiteId: null,
    ...(record.spotId !== null && getSpotFields(null)),
  };
}
