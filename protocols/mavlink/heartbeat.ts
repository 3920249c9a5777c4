import {MAV_AUTOPILOT, MAV_MODE_FLAG, MAV_TYPE, ROVER_MODE} from './constants';
import type {Message, OutgoingMessage} from './messages';

export type Heartbeat = Message<'HEARTBEAT'>;

export const GROUND_STATION_HEARTBEAT: OutgoingMessage = {
  name: 'HEARTBEAT',
  type: MAV_TYPE.GCS,
  autopilot: MAV_AUTOPILOT.INVALID,
  mavlinkVersion: 3,
};

const AUTONOMOUS_MODES = new Set([
  ROVER_MODE.LOITER,
  ROVER_MODE.FOLLOW,
  ROVER_MODE.DOCK,
  ROVER_MODE.CIRCLE,
  ROVER_MODE.AUTO,
  ROVER_MODE.RTL,
  ROVER_MODE.SMART_RTL,
  ROVER_MODE.GUIDED,
]);

/** False for cameras, bridges and ground stations, which send heartbeats too. */
export function isVehicle({autopilot}: Heartbeat): boolean {
  return autopilot !== MAV_AUTOPILOT.INVALID;
}

/** Mode numbers mean something else on every other firmware. */
export function isRover({autopilot, type}: Heartbeat): boolean {
  return (
    autopilot === MAV_AUTOPILOT.ARDUPILOT &&
    (type === MAV_TYPE.SURFACE_BOAT || type === MAV_TYPE.GROUND_ROVER)
  );
}

export function isArmed({baseMode}: Heartbeat): boolean {
  return (baseMode & MAV_MODE_FLAG.SAFETY_ARMED) !== 0;
}

/** True for the modes in which an armed boat runs its motors by itself. */
export function isAutonomous({customMode}: Heartbeat): boolean {
  return AUTONOMOUS_MODES.has(customMode);
}
