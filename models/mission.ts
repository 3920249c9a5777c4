import {z} from 'zod';

import {
  createProjection,
  findNearestOnSegment,
  getDistanceM,
  getPathLengthM,
} from './geometry';
import {clamp, interpolate} from './math';
import {type MissionWaypoint, missionWaypointSchema} from './missionWaypoint';
import {type OptionalPosition, type Position, toPosition} from './position';
import {surveyAreaSchema, surveyPassSchema} from './surveyCoverage';

/** A mission needs more than this; Return is exempt. */
export const MIN_MISSION_BATTERY_PCT = 20;
/** From farther away, the straight line to the next waypoint is a path that nobody has checked. */
const MAX_RESUME_OFFSET_M = 15;
/** Below this the boat is turning or drifting, and its speed predicts nothing. */
export const MIN_CRUISE_SPEED_MPS = 0.3;
/** The share of a drop in speed that each status passes on to the cruise speed. */
const SLOWDOWN_SMOOTHING = 0.05;

const MISSION_KINDS = ['route', 'sendBoat', 'return', 'survey'] as const;
export type MissionKind = (typeof MISSION_KINDS)[number];

export const missionSchema = z.object({
  /** `unknown` is motion that the boat reports and that this app did not start. */
  kind: z.enum([...MISSION_KINDS, 'unknown']),
  /** Name of the route or spot, if there is one. */
  name: z.string().nullable(),
  /** As uploaded, starting at the boat's position; empty when the kind is `unknown`. */
  waypoints: z.array(missionWaypointSchema),
  /** The last waypoint of the way out; those after it lead to Home. Absent when the whole mission is one way. */
  turnIndex: z.number().optional(),
  /** Only for a boat with the `tripSpeed` capability; absent for the boat's own cruise speed. */
  speedMps: z.number().optional(),
  /** All passes of a survey, including those that an earlier mission recorded. */
  passes: z.array(surveyPassSchema).optional(),
  /** How many of `passes` this mission leaves for a later one. */
  deferredPassCount: z.number().optional(),
  surveyArea: surveyAreaSchema.optional(),
  /** The rod that the mission baits. */
  rod: z
    .object({
      id: z.string(),
      number: z.number(),
      spotId: z.string().nullable(),
      /** False for a mission that was started on the rod's confirmed path, without a preview. */
      isPreviewed: z.boolean(),
    })
    .optional(),
});

export type Mission = z.infer<typeof missionSchema>;

export const UNKNOWN_MISSION: Mission = {
  kind: 'unknown',
  name: null,
  waypoints: [],
};

/** True for a mission that was planned to end at Home. */
export function isReturning({kind, turnIndex}: Mission): boolean {
  return kind === 'return' || turnIndex !== undefined;
}

export type MissionBlocker =
  | 'noBoat'
  | 'unsupported'
  | 'locked'
  | 'missionActive'
  | 'noFix'
  | 'batteryUnknown'
  /** The boat sends no percentage, and its pack's voltage range is unknown. */
  | 'voltageOnly'
  | 'lowBattery'
  | 'notArmed'
  /** The Boat check has a finding that blocks trips. */
  | 'unsafeSettings'
  | 'noHome'
  | 'homeUnconfirmed'
  | 'atHome'
  | 'noSonar'
  /** The boat clearly could not come back. */
  | 'outOfRange'
  /** A failsafe or the joystick has taken the boat away from its leg. */
  | 'offPath'
  /** The plan was refused, or is outdated. */
  | 'noValidPlan';

export class MissionError extends Error {
  constructor(readonly blocker: MissionBlocker) {
    super(`Mission cannot start: ${blocker}`);
  }
}

/** Of the way out, and from `Mission.turnIndex` on, of the way back. */
export interface MissionProgress {
  isComingBack: boolean;
  /** Index into `Mission.waypoints` of the one being approached. */
  waypointIndex: number;
  remainingM: number;
  /** Null while the boat is not under way. */
  remainingMs: number | null;
  /** Follows a higher speed at once and a lower one slowly, so that a turn hardly changes `remainingMs`. */
  cruiseSpeedMps: number;
  /** In [0, 1]. */
  fraction: number;
}

export function toMissionWaypoint({lat, lon}: Position): MissionWaypoint {
  return {lat, lon, hopperIndexes: []};
}

/** True too when the position or the current leg is not known; false for a mission without known waypoints. */
export function isOffPath(
  waypoints: readonly Position[],
  boat: OptionalPosition & {waypointIndex: number | null},
): boolean {
  const position = toPosition(boat);
  if (!position || waypoints.length < 2 || boat.waypointIndex === null) {
    return waypoints.length >= 2;
  }
  const {project} = createProjection(position);
  const index = clamp(boat.waypointIndex, 1, waypoints.length - 1);
  const {x, y} = findNearestOnSegment(
    project(position),
    project(waypoints[index - 1]),
    project(waypoints[index]),
  );
  return Math.hypot(x, y) > MAX_RESUME_OFFSET_M;
}

/** Returns null when the waypoints are not known, or the boat is not following them, as under a failsafe. */
export function computeProgress(
  {waypoints, turnIndex}: {waypoints: readonly Position[]; turnIndex?: number},
  boat: {
    position: Position;
    waypointIndex: number | null;
    speedMps: number | null;
  },
  previous?: MissionProgress | null,
): MissionProgress | null {
  if (waypoints.length < 2 || boat.waypointIndex === null) {
    return null;
  }
  // Waypoint 0 is where the boat started, so it is never the one being approached.
  const waypointIndex = clamp(boat.waypointIndex, 1, waypoints.length - 1);
  const isComingBack = turnIndex !== undefined && waypointIndex > turnIndex;
  const startIndex = isComingBack ? turnIndex : 0;
  const endIndex =
    turnIndex === undefined || isComingBack ? waypoints.length : turnIndex + 1;
  const remainingM =
    getDistanceM(boat.position, waypoints[waypointIndex]) +
    getPathLengthM(waypoints.slice(waypointIndex, endIndex));
  const lengthM = getPathLengthM(waypoints.slice(startIndex, endIndex));
  const speedMps = boat.speedMps ?? 0;
  const cruiseSpeedMps = Math.max(
    speedMps,
    interpolate(previous?.cruiseSpeedMps ?? 0, speedMps, SLOWDOWN_SMOOTHING),
  );
  return {
    isComingBack,
    waypointIndex,
    remainingM,
    remainingMs:
      speedMps >= MIN_CRUISE_SPEED_MPS
        ? (remainingM / cruiseSpeedMps) * 1000
        : null,
    cruiseSpeedMps,
    fraction: lengthM > 0 ? clamp(1 - remainingM / lengthM, 0, 1) : 1,
  };
}
