import {z} from 'zod';

import {latitudeSchema, longitudeSchema} from './fields';

/** WGS 84 coordinates in degrees. */
export const positionSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export type Position = z.infer<typeof positionSchema>;

export interface OptionalPosition {
  lat: number | null;
  lon: number | null;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A fix older than this is stale and is neither shown as live nor stored. */
export const MAX_FIX_AGE_MS = 3000;

/** Returns null for missing or out-of-range values, and for 0,0, which receivers report without a fix. */
export function toPosition({lat, lon}: OptionalPosition): Position | null {
  if (lat === null || lon === null || (lat === 0 && lon === 0)) {
    return null;
  }
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}
