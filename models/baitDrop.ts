import {z} from 'zod';

import {dateSchema, hopperIndexesSchema} from './fields';
import {getDistanceM} from './geometry';
import {positionSchema} from './position';
import {rodNumberSchema} from './rod';

/** About one long session at a water. */
const MAX_SHOWN_AGE_MS = 3 * 24 * 3600_000;
const MIN_SHOWN_SEPARATION_M = 2;
const MAX_HOPPER_DELAY_MS = 20_000;

export const baitDropSchema = positionSchema.extend({
  id: z.string(),
  releasedAt: dateSchema,
  /** Empty for a cast by hand. */
  hopperIndexes: hopperIndexesSchema,
  waterId: z.string().nullable(),
  /** The spot that the boat was sent to. */
  spotId: z.string().nullable(),
  rodNumber: rodNumberSchema.nullable().default(null),
});

/** Where the boat was when it released bait, or the spot that a rod was cast to. */
export type BaitDrop = z.infer<typeof baitDropSchema>;

export function isCast({hopperIndexes}: BaitDrop): boolean {
  return hopperIndexes.length === 0;
}

/** Each hopper has its own record. Keeps the first record of each release in `drops`, which are newest first. */
export function mergeHopperDrops(drops: readonly BaitDrop[]): BaitDrop[] {
  return drops.filter((drop, index) => {
    const previous = drops.at(index + 1);
    return (
      previous?.spotId !== drop.spotId ||
      previous.rodNumber !== drop.rodNumber ||
      Date.parse(drop.releasedAt) - Date.parse(previous.releasedAt) >
        MAX_HOPPER_DELAY_MS
    );
  });
}

/** The boat's recent ones of `drops`, which are newest first, without those that a newer one would cover. */
export function selectShownDrops(
  drops: readonly BaitDrop[],
  nowMs: number,
): BaitDrop[] {
  const shownDrops: BaitDrop[] = [];
  for (const drop of drops) {
    if (
      !isCast(drop) &&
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
