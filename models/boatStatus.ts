import type {BatteryReading} from './device';
import type {OptionalPosition} from './position';

export type AutopilotState =
  'idle' | 'running' | 'paused' | 'arrived' | 'aborted';

/** What the boat does when its link is lost. */
export type FailsafeAction = 'stop' | 'return' | 'none' | 'unknown';

/** Live state, sent about once a second. A standalone sonar sends it too, for its battery and fix. */
export interface BoatStatus extends OptionalPosition, BatteryReading {
  connected: boolean;
  headingDeg: number | null;
  speedMps: number | null;
  hopperOpen: boolean[];
  lightsOn: boolean;
  autopilotState: AutopilotState;
  /** Index into the uploaded waypoints of the one being approached. */
  waypointIndex: number | null;
  /** Null without the `arming` capability. */
  armed: boolean | null;
  failsafe: FailsafeAction;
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
  hopperOpen: [],
  lightsOn: false,
  autopilotState: 'idle',
  waypointIndex: null,
  armed: null,
  failsafe: 'unknown',
  rssi: null,
};
