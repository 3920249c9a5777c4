import type {BoatStatus} from './boatStatus';
import type {DeviceWaypoint} from './deviceCommand';
import {getDistanceM} from './geometry';
import {toPosition} from './position';

/** Within this distance of its waypoint, a boat may open the hopper at any moment. */
const RELEASE_RADIUS_M = 5;

/** What is known of a mission's bait release. `unconfirmed` means that the bait may or may not have dropped. */
export const BAIT_RELEASES = [
  'none',
  'pending',
  'unconfirmed',
  'released',
  'refused',
] as const;
export type BaitRelease = (typeof BAIT_RELEASES)[number];

export function getInitialRelease(
  waypoints: readonly DeviceWaypoint[],
): BaitRelease {
  return waypoints.some(({hopperIndex}) => hopperIndex !== null)
    ? 'pending'
    : 'none';
}

/** Adds the evidence of `status`, which must be from after the mission's start. */
export function updateRelease(
  release: BaitRelease,
  waypoints: readonly DeviceWaypoint[],
  status: BoatStatus,
): BaitRelease {
  const index = waypoints.findIndex(({hopperIndex}) => hopperIndex !== null);
  const hopperIndex = waypoints[index]?.hopperIndex ?? null;
  if (hopperIndex === null || release === 'released' || release === 'refused') {
    return release;
  }
  if (status.isReleaseRefused) {
    return 'refused';
  }
  const position = toPosition(status);
  const isNear =
    position !== null &&
    getDistanceM(position, waypoints[index]) <= RELEASE_RADIUS_M;
  const waypointIndex =
    status.autopilotState === 'arrived' ? Infinity : status.waypointIndex;
  if (isNear && status.hopperOpen[hopperIndex]) {
    return 'released';
  }
  if (waypointIndex === null) {
    return release;
  }
  if (waypointIndex > index) {
    return status.isReleaseRefused === false ? 'released' : 'unconfirmed';
  }
  return waypointIndex === index && (isNear || !position)
    ? 'unconfirmed'
    : 'pending';
}
