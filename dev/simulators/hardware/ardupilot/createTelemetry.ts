import {getDistanceM, RADIANS_PER_DEGREE} from '../../../../models/geometry';
import {
  COORDINATE_SCALE,
  FRAME_CLASS_BOAT,
  GPS_FIX_3D,
  MAV_AUTOPILOT,
  MAV_CHARGE_STATE,
  MAV_MODE_FLAG,
  MAV_SENSOR,
  MAV_STATE,
  MAV_TYPE,
  ORIENTATION_DOWN,
  ROVER_MODE,
  UINT16_UNKNOWN,
} from '../../../../protocols/mavlink/constants';
import type {
  MessageName,
  OutgoingMessage,
} from '../../../../protocols/mavlink/messages';
import type {Failures} from '../../failures';
import {getReportedPosition} from '../../getReportedPosition';
import {WATER_TEMPERATURE_C} from '../../lake/lake';
import type {SimulatedRover} from './SimulatedRover';

const OFFICIAL_RELEASE = 0xff;
const BOARD_UID = [
  0x2b, 0, 0x3e, 0, 0x11, 0x51, 0x33, 0x30, 0x37, 0x39, 0x36, 0x35,
];
const LOW_BATTERY = {voltageV: 10.7, percentage: 10};
const BATTERY_MONITORS = ['BATT_MONITOR', 'BATT2_MONITOR'];
const MONITOR_VOLTAGE_ONLY = 3;
const RECEIVER_CHANNEL_COUNT = 16;

function createHeartbeat(rover: SimulatedRover): OutgoingMessage {
  const {failsafes, parameters} = rover;
  const isBoat = parameters.getActive('FRAME_CLASS') === FRAME_CLASS_BOAT;
  const isCritical =
    failsafes.isInputFailsafeTriggered || failsafes.isGpsFailsafeTriggered;
  return {
    name: 'HEARTBEAT',
    type: isBoat ? MAV_TYPE.SURFACE_BOAT : MAV_TYPE.GROUND_ROVER,
    autopilot: MAV_AUTOPILOT.ARDUPILOT,
    customMode: rover.mode,
    baseMode: rover.isArmed ? MAV_MODE_FLAG.SAFETY_ARMED : 0,
    systemStatus: isCritical ? MAV_STATE.CRITICAL : MAV_STATE.ACTIVE,
  };
}

function createVersion({firmware}: SimulatedRover): OutgoingMessage {
  const [major, minor, patch] = firmware.split('.').map(Number);
  return {
    name: 'AUTOPILOT_VERSION',
    flightSwVersion:
      (major << 24) | (minor << 16) | (patch << 8) | OFFICIAL_RELEASE,
    uid2: BOARD_UID,
  };
}

function createSystemStatus({failsafes}: SimulatedRover): OutgoingMessage {
  const {RC_RECEIVER, GEOFENCE} = MAV_SENSOR;
  return {
    name: 'SYS_STATUS',
    onboardControlSensorsPresent: RC_RECEIVER | GEOFENCE,
    onboardControlSensorsEnabled: RC_RECEIVER | GEOFENCE,
    onboardControlSensorsHealth:
      (failsafes.lostInputs.has('Radio') ? 0 : RC_RECEIVER) |
      (failsafes.isFenceBreached ? 0 : GEOFENCE),
  };
}

function createPosition(
  {physics}: SimulatedRover,
  failures: Failures,
): OutgoingMessage {
  const {headingDeg, speedMps} = physics;
  const position = getReportedPosition(physics.position, failures);
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return {
    name: 'GLOBAL_POSITION_INT',
    lat: Math.round(position.lat * COORDINATE_SCALE),
    lon: Math.round(position.lon * COORDINATE_SCALE),
    vx: 100 * speedMps * Math.cos(headingRad),
    vy: 100 * speedMps * Math.sin(headingRad),
    hdg: 100 * headingDeg,
  };
}

function createBatteries(
  rover: SimulatedRover,
  isLow: boolean,
): OutgoingMessage[] {
  return BATTERY_MONITORS.flatMap((parameterName, id) => {
    const monitor = rover.parameters.getActive(parameterName);
    const {voltageV, percentage} = isLow
      ? LOW_BATTERY
      : {voltageV: rover.batteryV[id], percentage: rover.batteryPct[id]};
    const isInFailsafe = id === 0 && rover.failsafes.isBatteryFailsafeTriggered;
    const message: OutgoingMessage = {
      name: 'BATTERY_STATUS',
      id,
      voltages: [
        Math.round(1000 * voltageV),
        ...new Array(9).fill(UINT16_UNKNOWN),
      ],
      batteryRemaining:
        monitor === MONITOR_VOLTAGE_ONLY ? -1 : Math.round(percentage),
      chargeState: isInFailsafe ? MAV_CHARGE_STATE.LOW : MAV_CHARGE_STATE.OK,
    };
    return monitor ? [message] : [];
  });
}

function createDepth(
  name: 'WATER_DEPTH' | 'DISTANCE_SENSOR',
  {parameters, rangefinder: {depthM}}: SimulatedRover,
): OutgoingMessage[] {
  if (depthM === null || !parameters.getActive('RNGFND1_TYPE')) {
    return [];
  }
  const orientation = parameters.getActive('RNGFND1_ORIENT');
  const maxDepthM = parameters.getActive('RNGFND1_MAX');
  if (name === 'DISTANCE_SENSOR') {
    const currentDistance = Math.round(depthM * 100);
    return [{name, orientation, maxDistance: maxDepthM * 100, currentDistance}];
  }
  const isBoat = parameters.getActive('FRAME_CLASS') === FRAME_CLASS_BOAT;
  const healthy = Number(depthM <= maxDepthM);
  return isBoat && orientation === ORIENTATION_DOWN
    ? [{name, healthy, distance: depthM, temperature: WATER_TEMPERATURE_C}]
    : [];
}

/** The messages of one type that describe `rover` now. */
export function createTelemetry(
  name: MessageName,
  rover: SimulatedRover,
  failures: Failures,
): OutgoingMessage[] {
  const {maneuverTarget, mission, mode, physics} = rover;
  const {servoPulsesUs, relayBits} = rover.outputs;
  switch (name) {
    case 'HEARTBEAT':
      return [createHeartbeat(rover)];
    case 'AUTOPILOT_VERSION':
      return [createVersion(rover)];
    case 'SYS_STATUS':
      return [createSystemStatus(rover)];
    case 'RC_CHANNELS':
      return [
        {name, chancount: rover.radio.hasReceiver ? RECEIVER_CHANNEL_COUNT : 0},
      ];
    case 'GPS_RAW_INT':
      return rover.hasFix
        ? [{name, fixType: GPS_FIX_3D, satellitesVisible: 14, hAcc: 800}]
        : [{name, fixType: 1, satellitesVisible: 2}];
    case 'GLOBAL_POSITION_INT':
      return [createPosition(rover, failures)];
    case 'NAV_CONTROLLER_OUTPUT':
      return maneuverTarget
        ? [
            {
              name,
              wpDist: Math.floor(
                getDistanceM(physics.position, maneuverTarget),
              ),
            },
          ]
        : [];
    case 'MISSION_CURRENT':
      return [
        {
          name,
          seq: mission.seq,
          total: Math.max(0, mission.items.length - 1),
          missionState: mission.getState(mode === ROVER_MODE.AUTO),
        },
      ];
    case 'BATTERY_STATUS':
      return createBatteries(rover, failures.lowBattery);
    case 'SERVO_OUTPUT_RAW':
      return [
        {name, servos1To8: servoPulsesUs, servos9To16: servoPulsesUs.slice(8)},
      ];
    case 'RELAY_STATUS':
      return [{name, on: relayBits, present: 1}];
    case 'WATER_DEPTH':
    case 'DISTANCE_SENSOR':
      return createDepth(name, rover);
    default:
      return [];
  }
}
