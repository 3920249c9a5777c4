import {z} from 'zod';

import {dateSchema, hopperIndexesSchema} from './fields';
import {positionSchema} from './position';

export const baitDropSchema = positionSchema.extend({
  id: z.string(),
  releasedAt: dateSchema,
  hopperIndexes: hopperIndexesSchema,
  waterId: z.string().nullable(),
  /** The spot that the boat was sent to. */
  spotId: z.string().nullable(),
});

/** Where the boat was when it released bait. */
export type BaitDrop = z.infer<typeof baitDropSchema>;
export type BaitDropFields = Omit<BaitDrop, 'id'>;
