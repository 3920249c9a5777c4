import {z} from 'zod';

import {dateSchema, latitudeSchema, longitudeSchema} from './fields';

/** A position belongs to the nearest water within this distance. */
export const WATER_RADIUS_M = 1000;

export const waterSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  createdAt: dateSchema,
});

/** A lake or river section. Its position is where it was created, if that was known. */
export type Water = z.infer<typeof waterSchema>;
