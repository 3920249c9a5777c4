import {z} from 'zod';

/** ISO 8601 in UTC. */
export const dateSchema = z
  .string()
  .refine(text => !Number.isNaN(Date.parse(text)));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Zero-based. */
export const hopperIndexesSchema = z.array(z.int().nonnegative());
