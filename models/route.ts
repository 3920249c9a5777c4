import {z} from 'zod';

import {
  dateSchema,
  hopperIndexesSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';
import type {Position} from './position';

export const MAX_ROUTE_WAYPOINT_COUNT = 20;

export const routeSchema = z.object({
  id: z.string(),
  name: z.string(),
  waypoints: z.array(
    z.object({
      lat: latitudeSchema,
      lon: longitudeSchema,
      spotId: z.string().nullable(),
      /** The hoppers that open here. */
      hopperIndexes: hopperIndexesSchema.default([]),
    }),
  ),
  /** Whether the boat goes on to Home after the last waypoint. */
  shouldReturn: z.boolean().default(false),
  /** Null leaves the speed to the boat. */
  speedMps: z.number().positive().nullable().default(null),
  waterId: z.string().nullable(),
  createdAt: dateSchema,
});

export type Route = z.infer<typeof routeSchema>;
export type Waypoint = Route['waypoints'][number];
export type RouteFields = Omit<z.input<typeof routeSchema>, 'id' | 'createdAt'>;

/** A path that only repeats one position leads nowhere. */
export function hasTwoPositions(points: readonly Position[]): boolean {
  return points.some(
    ({lat, lon}) => lat !== points[0].lat || lon !== points[0].lon,
  );
}

/** A saved route becomes invalid when its spots are deleted. */
export function isRouteValid({waypoints}: Pick<Route, 'waypoints'>): boolean {
  return (
    hasTwoPositions(waypoints) && waypoints.length <= MAX_ROUTE_WAYPOINT_COUNT
  );
}
