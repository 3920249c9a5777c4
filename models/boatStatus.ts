import type {Finding} from './boatCheck';
import type {BatteryReading} from './device';
import type {OptionalPosition} from './position';

export type AutopilotState =
  'idle' | 'running' | 'paused' | 'arrived' | 'aborted';

/** What the boat does if its link is lost now. It finishes its mission by design with `continue`, and for lack of a failsafe with `none`. */
export const FAILSAFE_ACTIONS = [
  'stop',
  'return',
  'positionHold',
  'continue',
  'none',
  'unknown',
] as const;
export type FailsafeAction = (typeof FAILSAFE_ACTIONS)[number];

/** What the boat does under its own power outside the uploaded mission. */
export type Maneuver = 'return' | 'positionHold' | 'other';

/** Why the boat has taken control by itself. */
export type FailsafeCause = 'link' | 'radio' | 'battery' | 'gps' | 'fence';

/** Live state, sent about once a second. A standalone sonar sends it too, for its battery and fix. */
export interface BoatStatus extends OptionalPosition, BatteryReading {
  connected: boolean;
  headingDeg: number | null;
  speedMps: number | null;
  satelliteCount: number | null;
  /** Horizontal accuracy of the fix. */
  accuracyM: number | null;
  hopperOpen: boolean[];
  /** Whether the bait release of the current waypoint, or after arrival of the last, was refused; null when the boat cannot tell. */
  isReleaseRefused: boolean | null;
  lightsOn: boolean;
  /** The state of the uploaded mission. It is `paused` while a maneuver or a failsafe interrupts it. */
  autopilotState: AutopilotState;
  maneuver: Maneuver | null;
  failsafeCause: FailsafeCause | null;
  /** Index into the uploaded waypoints of the one being approached. */
  waypointIndex: number | null;
  /** Null without the `arming` capability. */
  armed: boolean | null;
  failsafe: FailsafeAction;
  /** The result of the Boat check, most important first. Empty without the `failsafe` capability. */
  findings: Finding[];
  /** The boat's own depth limit, while it has recently hidden a deeper reading. */
  exceededDepthLimitM: number | null;
  rssi: number | null;
}

/** The status of a connected device that has reported nothing. */
export const EMPTY_STATUS: BoatStatus = {
  connected: true,
  lat: null,
  lon: null,
  headingDeg: null,
  speedMps: null,
  batteryV: [],
  batteryPct: [],
  satelliteCount: null,
  accuracyM: null,
  hopperOpen: [],
  isReleaseRefused: null,
  lightsOn: false,
  autopilotState: 'idle',
  maneuver: null,
  failsafeCause: null,
  waypointIndex: null,
  armed: null,
  failsafe: 'unknown',
  findings: [],
  exceededDepthLimitM: null,
  rssi: null,
};

/** True while the boat controls its own motors. */
export function isUnderWay({autopilotState, maneuver}: BoatStatus): boolean {
  return autopilotState === 'running' || maneuver !== null;
}
