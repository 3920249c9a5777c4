import {z} from 'zod';

import {dateSchema, hopperIndexesSchema} from './fields';
import {getDistanceM} from './geometry';
import {positionSchema} from './position';
import {rodNumberSchema} from './rod';

/** About one long session at a water. */
const MAX_SHOWN_AGE_MS = 3 * 24 * 3600_000;
const MIN_SHOWN_SEPARATION_M = 2;

export const baitDropSchema = positionSchema.extend({
  id: z.string(),
  releasedAt: dateSchema,
  hopperIndexes: hopperIndexesSchema,
  waterId: z.string().nullable(),
  /** The spot that the boat was sent to. */
  spotId: z.string().nullable(),
  rodNumber: rodNumberSchema.nullable().default(null),
});

/** Where the boat was when it released bait. */
export type BaitDrop = z.infer<typeof baitDropSchema>;
export type BaitDropFields = Omit<BaitDrop, 'id'>;

/** The recent ones of `drops`, which are newest first, without those that a newer one would cover. */
export function selectShownDrops(
  drops: readonly BaitDrop[],
  nowMs: number,
): BaitDrop[] {
  const shownDrops: BaitDrop[] = [];
  for (const drop of drops) {
    if (
      nowMs - Date.parse(drop.releasedAt) <= MAX_SHOWN_AGE_MS &&
      shownDrops.every(
        shown => getDistanceM(shown, drop) >= MIN_SHOWN_SEPARATION_M,
      )
    ) {
      shownDrops.push(drop);
    }
  }
  return shownDrops;
}
