import {z} from 'zod';

import {
  dateSchema,
  hopperIndexesSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';

export const MIN_ROUTE_WAYPOINT_COUNT = 2;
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

/** A saved route becomes invalid when its spots are deleted. */
export function isRouteValid({waypoints}: Pick<Route, 'waypoints'>): boolean {
  return (
    waypoints.length >= MIN_ROUTE_WAYPOINT_COUNT &&
    waypoints.length <= MAX_ROUTE_WAYPOINT_COUNT
  );
}
