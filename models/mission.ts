import type {AutopilotState} from './boatStatus';
import type {MissionWaypoint} from './deviceCommand';
import {getDistanceM, getPathLengthM} from './geometry';
import {clamp} from './math';
import type {Position} from './position';

/** A mission needs more than this; Return is exempt. */
export const MIN_MISSION_BATTERY_PCT = 20;
/** Below this the boat is turning or drifting, and its speed predicts nothing. */
const MIN_CRUISE_SPEED_MPS = 0.3;

export const MISSION_KINDS = ['route', 'sendBoat', 'return', 'survey'] as const;
export type MissionKind = (typeof MISSION_KINDS)[number];

export interface Mission {
  deviceId: string;
  /** `unknown` is a mission that the boat reports and that this app did not start. */
  kind: MissionKind | 'unknown';
  /** Name of the route or spot, if there is one. */
  name: string | null;
  /** As uploaded, starting at the boat's position; empty when the kind is `unknown`. */
  waypoints: MissionWaypoint[];
  /** Epoch milliseconds. */
  startedAtMs: number;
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
  | 'noHome'
  | 'atHome'
  | 'noSonar'
  | 'invalidRoute'
  | 'tooManyWaypoints'
  | 'tooFar'
  /** The boat has left the start of a Return path that was planned earlier. */
  | 'boatMoved';

export class MissionError extends Error {
  constructor(readonly blocker: MissionBlocker) {
    super(`Mission cannot start: ${blocker}`);
  }
}

export interface MissionProgress {
  /** Index into `Mission.waypoints` of the one being approached. */
  waypointIndex: number;
  remainingM: number;
  /** Null while the boat is not under way. */
  remainingMs: number | null;
  /** In [0, 1]. */
  fraction: number;
}

export function isAutopilotActive(
  state: AutopilotState,
): state is 'running' | 'paused' {
  return state === 'running' || state === 'paused';
}

export function toMissionWaypoint({lat, lon}: Position): MissionWaypoint {
  return {lat, lon, hopperIndex: null};
}

/** Returns null when the waypoints are not known, or the boat is not following them, as under a failsafe. */
export function computeProgress(
  waypoints: readonly Position[],
  boat: {
    position: Position;
    waypointIndex: number | null;
    speedMps: number | null;
  },
): MissionProgress | null {
  if (waypoints.length < 2 || boat.waypointIndex === null) {
    return null;
  }
  // Waypoint 0 is where the boat started, so it is never the one being approached.
  const waypointIndex = clamp(boat.waypointIndex, 1, waypoints.length - 1);
  const remainingM =
    getDistanceM(boat.position, waypoints[waypointIndex]) +
    getPathLengthM(waypoints.slice(waypointIndex));
  const lengthM = getPathLengthM(waypoints);
  const speedMps = boat.speedMps ?? 0;
  return {
    waypointIndex,
    remainingM,
    remainingMs:
      speedMps >= MIN_CRUISE_SPEED_MPS ? (remainingM / speedMps) * 1000 : null,
    fraction: lengthM > 0 ? clamp(1 - remainingM / lengthM, 0, 1) : 1,
  };
}
