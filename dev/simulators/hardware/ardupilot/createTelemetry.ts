import {RADIANS_PER_DEGREE} from '../../../../models/geometry';
import {
  COORDINATE_SCALE,
  GPS_FIX_3D,
  MAV_AUTOPILOT,
  MAV_MODE_FLAG,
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
import {getBottom, WATER_TEMPERATURE_C} from '../../lake/lake';
import type {SimulatedRover} from './SimulatedRover';

/** 4.7.3, official release. */
const FIRMWARE_VERSION = 0x040703ff;
const BOARD_UID = [
  0x2b, 0, 0x3e, 0, 0x11, 0x51, 0x33, 0x30, 0x37, 0x39, 0x36, 0x35,
];
const LOW_BATTERY = {voltageV: 10.7, percentage: 10};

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
  return rover.batteryV.map((voltageV, id) => ({
    name: 'BATTERY_STATUS',
    id,
    voltages: [
      Math.round(1000 * (isLow ? LOW_BATTERY.voltageV : voltageV)),
      ...new Array(9).fill(UINT16_UNKNOWN),
    ],
    batteryRemaining: isLow ? LOW_BATTERY.percentage : rover.batteryPct[id],
  }));
}

function createDepth(
  name: 'WATER_DEPTH' | 'DISTANCE_SENSOR',
  {physics}: SimulatedRover,
): OutgoingMessage {
  const {depthM} = getBottom(physics.position);
  return name === 'WATER_DEPTH'
    ? {name, healthy: 1, distance: depthM, temperature: WATER_TEMPERATURE_C}
    : {
        name,
        orientation: ORIENTATION_DOWN,
        maxDistance: 5000,
        currentDistance: Math.round(depthM * 100),
      };
}

/** The messages of one type that describe `rover` now. */
export function createTelemetry(
  name: MessageName,
  rover: SimulatedRover,
  failures: Failures,
): OutgoingMessage[] {
  const {mission, mode, servoPulsesUs} = rover;
  switch (name) {
    case 'HEARTBEAT':
      return [
        {
          name,
          type: MAV_TYPE.SURFACE_BOAT,
          autopilot: MAV_AUTOPILOT.ARDUPILOT,
          customMode: mode,
          baseMode: rover.isArmed ? MAV_MODE_FLAG.SAFETY_ARMED : 0,
        },
      ];
    case 'AUTOPILOT_VERSION':
      return [{name, flightSwVersion: FIRMWARE_VERSION, uid2: BOARD_UID}];
    case 'GPS_RAW_INT':
      return [{name, fixType: failures.gpsLoss ? 1 : GPS_FIX_3D}];
    case 'GLOBAL_POSITION_INT':
      return [createPosition(rover, failures)];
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
      return [{name, on: rover.relayBits, present: 1}];
    case 'WATER_DEPTH':
    case 'DISTANCE_SENSOR':
      return rover.parameters.get('RNGFND1_TYPE')
        ? [createDepth(name, rover)]
        : [];
    default:
      return [];
  }
}
