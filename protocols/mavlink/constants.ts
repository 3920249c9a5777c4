import type {Sender} from './messages';

/** ArduPilot accepts joystick input only from its ground station's system ID, 255 by default. */
export const GROUND_STATION: Sender = {systemId: 255, componentId: 190};

export const MAV_TYPE = {GROUND_ROVER: 10, SURFACE_BOAT: 11, GCS: 6};
export const MAV_AUTOPILOT = {ARDUPILOT: 3, INVALID: 8};
export const MAV_MODE_FLAG = {CUSTOM_MODE_ENABLED: 1, SAFETY_ARMED: 128};
export const MAV_STATE = {ACTIVE: 4, CRITICAL: 5};
/** Bits of the sensor masks in SYS_STATUS. */
export const MAV_SENSOR = {RC_RECEIVER: 0x10000, GEOFENCE: 0x100000};
export const MAV_CHARGE_STATE = {OK: 1, LOW: 2, CRITICAL: 3};
export const MAV_RESULT = {
  ACCEPTED: 0,
  TEMPORARILY_REJECTED: 1,
  UNSUPPORTED: 3,
  FAILED: 4,
};
export const MAV_MISSION_RESULT = {
  ACCEPTED: 0,
  ERROR: 1,
  INVALID_SEQUENCE: 13,
};
export const MISSION_STATE = {
  NO_MISSION: 1,
  NOT_STARTED: 2,
  ACTIVE: 3,
  COMPLETE: 5,
};

export const MAV_CMD = {
  NAV_WAYPOINT: 16,
  NAV_DELAY: 93,
  DO_SET_MODE: 176,
  DO_CHANGE_SPEED: 178,
  DO_SET_HOME: 179,
  DO_SET_RELAY: 181,
  DO_SET_SERVO: 183,
  DO_REPEAT_SERVO: 184,
  DO_SET_MISSION_CURRENT: 224,
  PREFLIGHT_REBOOT_SHUTDOWN: 246,
  COMPONENT_ARM_DISARM: 400,
  SET_MESSAGE_INTERVAL: 511,
  REQUEST_MESSAGE: 512,
};

export const ROVER_MODE = {
  MANUAL: 0,
  ACRO: 1,
  HOLD: 4,
  LOITER: 5,
  FOLLOW: 6,
  DOCK: 8,
  CIRCLE: 9,
  AUTO: 10,
  RTL: 11,
  SMART_RTL: 12,
  GUIDED: 15,
};

/** The values of FS_ACTION, BATT_FS_LOW_ACT and FENCE_ACTION. */
export const FAILSAFE_ACTION = {
  NONE: 0,
  RTL: 1,
  HOLD: 2,
  SMART_RTL_OR_RTL: 3,
  SMART_RTL_OR_HOLD: 4,
  DISARM: 5,
  LOITER_OR_HOLD: 6,
};
/** The values of FS_GCS_ENABLE and FS_THR_ENABLE. */
export const FAILSAFE_ENABLE = {OFF: 0, ON: 1, EXCEPT_IN_AUTO: 2};
export const MISSION_DONE_BEHAVIOR = {HOLD: 0, LOITER: 1, ACRO: 2, MANUAL: 3};
export const FRAME_CLASS_BOAT = 2;

export const GPS_FIX_3D = 3;
export const ORIENTATION_DOWN = 25;
/** The value of an unsigned 16-bit field that has no reading. */
export const UINT16_UNKNOWN = 0xffff;
/** Coordinates travel as integers in units of 10⁻⁷ degrees. */
export const COORDINATE_SCALE = 1e7;
/** The full deflection of a MANUAL_CONTROL axis. */
export const AXIS_SCALE = 1000;
/** With a receiver, ArduPilot applies the last MANUAL_CONTROL message for this long; without one, indefinitely. */
export const MANUAL_CONTROL_TIMEOUT_MS = 3000;
