import {range} from 'd3-array';
import {z} from 'zod';

import {dateSchema, hopperIndexesSchema} from './fields';
import {getDistanceM} from './geometry';
import {type Position, positionSchema} from './position';
import type {Spot} from './spot';
import {WATER_RADIUS_M} from './water';

export const MAX_ROD_COUNT = 4;

export const rodNumberSchema = z.int().min(1).max(MAX_ROD_COUNT);

export const rodSchema = z.object({
  id: z.string(),
  /** Unique within the water. */
  number: rodNumberSchema,
  waterId: z.string(),
  spotId: z.string().nullable(),
  /** Empty for all of the boat's hoppers. */
  hopperIndexes: hopperIndexesSchema,
  /** Null while no bait is out. */
  baitedAt: dateSchema.nullable(),
  /** Where the spot was at `baitedAt`. The bait stays there when the spot is moved or deleted. */
  baitPosition: positionSchema.nullable(),
  /** The last path that the angler saw in a preview, and by which the boat then delivered the bait. */
  confirmedPath: z.array(positionSchema).nullable(),
});

export type Rod = z.infer<typeof rodSchema>;
export type RodWithSpot = Rod & {spot: Spot | null};

/** Few anglers mark their rods as reeled in when they pack up. */
const MAX_BAIT_AGE_MS = 3 * 24 * 3600_000;

export function isRodOut({baitedAt}: Rod, nowMs: number): boolean {
  return baitedAt !== null && nowMs - Date.parse(baitedAt) <= MAX_BAIT_AGE_MS;
}

/** All of the boat's hoppers unless the rod names one that it has, so that the loaded one always opens. */
export function getRodHopperIndexes(rod: Rod, hopperCount: number): number[] {
  const indexes = rod.hopperIndexes.filter(index => index < hopperCount);
  return indexes.length > 0 ? indexes : range(hopperCount);
}

/** From `origin` to the bait of each rod that is out. */
export function listRodLines(
  rods: readonly Rod[],
  origin: Position | null,
): Position[][] {
  return rods.flatMap(({baitedAt, baitPosition}) =>
    origin &&
    baitedAt &&
    baitPosition &&
    getDistanceM(origin, baitPosition) <= WATER_RADIUS_M
      ? [[{lat: origin.lat, lon: origin.lon}, baitPosition]]
      : [],
  );
}
