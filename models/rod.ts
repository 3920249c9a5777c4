import {z} from 'zod';

import {dateSchema, hopperIndexesSchema} from './fields';
import {positionSchema} from './position';

export const MAX_ROD_COUNT = 4;

export const rodNumberSchema = z.int().min(1).max(MAX_ROD_COUNT);

export const rodSchema = z.object({
  id: z.string(),
  /** Unique within the water. */
  number: rodNumberSchema,
  waterId: z.string(),
  spotId: z.string().nullable(),
  hopperIndexes: hopperIndexesSchema,
  /** Null while no bait is out. */
  baitedAt: dateSchema.nullable(),
  /** The path that the angler last confirmed for this rod. */
  confirmedPath: z.array(positionSchema).nullable(),
});

export type Rod = z.infer<typeof rodSchema>;
