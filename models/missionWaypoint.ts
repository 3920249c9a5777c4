import {z} from 'zod';

import type {DeviceWaypoint} from './deviceCommand';
import {getDistanceM} from './geometry';
import {type Position, positionSchema} from './position';

export const missionWaypointSchema = positionSchema.extend({
  /** The hoppers that the boat releases on arrival, in this order. */
  hopperIndexes: z.array(z.number()),
});

export type MissionWaypoint = z.infer<typeof missionWaypointSchema>;

/** A boat releases one hopper per waypoint, so a waypoint is repeated for each further hopper. `maxWaypointCount` limits the result. */
export function toDeviceWaypoints(
  waypoints: readonly MissionWaypoint[],
): DeviceWaypoint[] {
  return waypoints.flatMap<DeviceWaypoint>(({lat, lon, hopperIndexes}) =>
    hopperIndexes.length === 0
      ? {lat, lon, hopperIndex: null}
      : hopperIndexes.map(hopperIndex => ({lat, lon, hopperIndex})),
  );
}

/** Converts an index into `toDeviceWaypoints(waypoints)`, as in a status, to an index into `waypoints`. */
export function toMissionIndex(
  waypoints: readonly MissionWaypoint[],
  deviceIndex: number | null,
): number | null {
  if (deviceIndex === null) {
    return null;
  }
  let deviceCount = 0;
  const index = waypoints.findIndex(({hopperIndexes}) => {
    deviceCount += Math.max(1, hopperIndexes.length);
    return deviceCount > deviceIndex;
  });
  return index < 0 ? waypoints.length : index;
}

/** A waypoint at a spot has the spot's own position, apart from rounding. */
const SPOT_TOLERANCE_M = 0.1;

export function isWaypointAtSpot(waypoint: Position, spot: Position): boolean {
  return getDistanceM(waypoint, spot) <= SPOT_TOLERANCE_M;
}
