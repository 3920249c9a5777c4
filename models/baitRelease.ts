import {z} from 'zod';

import type {BoatStatus} from './boatStatus';
import {getDistanceM} from './geometry';
import {type MissionWaypoint, toDeviceWaypoints} from './missionWaypoint';
import {type Position, positionSchema, toPosition} from './position';

/** Within this distance of its waypoint, a boat may open the hopper at any moment. */
const RELEASE_RADIUS_M = 5;

export const baitReleaseSchema = z.object({
  /** Index into the device waypoints. */
  waypointIndex: z.number(),
  hopperIndex: z.number(),
  /** The waypoint's position. */
  position: positionSchema,
  /** `unconfirmed` means that the bait may or may not have dropped. */
  evidence: z.enum(['pending', 'unconfirmed', 'released', 'refused']),
  /** Where the boat was seen with the hopper open. */
  openPosition: positionSchema.nullable(),
});

/** What is known of one hopper's release at one waypoint. */
export type BaitRelease = z.infer<typeof baitReleaseSchema>;

/** What is known of all releases of a mission. `partial` means that some are confirmed, and some are not. */
export type ReleaseSummary = BaitRelease['evidence'] | 'none' | 'partial';

export function createReleases(
  waypoints: readonly MissionWaypoint[],
): BaitRelease[] {
  return toDeviceWaypoints(waypoints).flatMap(
    ({hopperIndex, ...position}, waypointIndex) =>
      hopperIndex === null
        ? []
        : {
            waypointIndex,
            hopperIndex,
            position,
            evidence: 'pending',
            openPosition: null,
          },
  );
}

export function isReleased({evidence}: BaitRelease): boolean {
  return evidence === 'released';
}

export function summarizeReleases(
  releases: readonly BaitRelease[],
): ReleaseSummary {
  if (releases.some(isReleased)) {
    return releases.every(isReleased) ? 'released' : 'partial';
  }
  const evidences = releases.map(({evidence}) => evidence);
  return (
    (['unconfirmed', 'refused', 'pending'] as const).find(evidence =>
      evidences.includes(evidence),
    ) ?? 'none'
  );
}

/** Without a link, the boat may carry out any release that is left. */
export function markPendingUnconfirmed(
  releases: readonly BaitRelease[],
): BaitRelease[] {
  return releases.map(release =>
    release.evidence === 'pending'
      ? {...release, evidence: 'unconfirmed'}
      : release,
  );
}

function isNear(release: BaitRelease, position: Position): boolean {
  return getDistanceM(position, release.position) <= RELEASE_RADIUS_M;
}

/** The boat's waypoint index can change a little before or after the hopper opens. */
function isOpening(
  release: BaitRelease,
  status: BoatStatus,
  waypointIndex: number | null,
): boolean {
  const position = toPosition(status);
  return (
    status.hopperOpen[release.hopperIndex] &&
    position !== null &&
    isNear(release, position) &&
    (waypointIndex === null ||
      Math.abs(waypointIndex - release.waypointIndex) <= 1)
  );
}

/** For a release whose hopper is not seen open. */
function inferEvidence(
  release: BaitRelease,
  status: BoatStatus,
  waypointIndex: number,
): BaitRelease['evidence'] {
  if (waypointIndex > release.waypointIndex) {
    return status.isReleaseRefused === false ? 'released' : 'unconfirmed';
  }
  const position = toPosition(status);
  // The joystick can take a paused boat away from a waypoint at which it has released.
  const mayHaveLeft =
    status.autopilotState === 'paused' && release.evidence === 'unconfirmed';
  return waypointIndex === release.waypointIndex &&
    (!position || isNear(release, position) || mayHaveLeft)
    ? 'unconfirmed'
    : 'pending';
}

/** Adds the evidence of `status`, which must be from after the start of the mission with these `waypoints`. */
export function updateReleases(
  releases: readonly BaitRelease[],
  waypoints: readonly MissionWaypoint[],
  status: BoatStatus,
): BaitRelease[] {
  const hasArrived = status.autopilotState === 'arrived';
  const waypointCount = toDeviceWaypoints(waypoints).length;
  const waypointIndex = hasArrived ? waypointCount : status.waypointIndex;
  const currentIndex = hasArrived ? waypointCount - 1 : status.waypointIndex;
  // One opening confirms one release, also where two neighbouring waypoints use the same hopper.
  const openReleases = status.hopperOpen.map((_, hopperIndex) =>
    releases.find(
      release =>
        release.hopperIndex === hopperIndex &&
        isOpening(release, status, waypointIndex),
    ),
  );
  return releases.map(release => {
    if (isReleased(release) || release.evidence === 'refused') {
      return release;
    }
    if (status.isReleaseRefused && currentIndex === release.waypointIndex) {
      return {...release, evidence: 'refused'};
    }
    if (openReleases.includes(release)) {
      return {
        ...release,
        evidence: 'released',
        openPosition: toPosition(status),
      };
    }
    return waypointIndex === null
      ? release
      : {...release, evidence: inferEvidence(release, status, waypointIndex)};
  });
}
