import {MAV_CMD, ROVER_MODE} from '../../../../protocols/mavlink/constants';
import type {Message} from '../../../../protocols/mavlink/messages';
import type {Failures} from '../../failures';
import type {SimulatedRover} from './SimulatedRover';
import {SEVERITY, type StatusText} from './statusText';

/** The text is missing where the firmware gives no reason, or has sent it already. */
export type Refusal = Partial<StatusText>;

const UNARMABLE_MODES = [ROVER_MODE.RTL, ROVER_MODE.SMART_RTL];

function findArmingObstacle(rover: SimulatedRover): string | null {
  const {failsafes, parameters, rangefinder} = rover;
  const obstacles: [string, boolean][] = [
    ['GPS 1: Bad fix', !rover.hasFix],
    ['Mode not armable', UNARMABLE_MODES.includes(rover.mode)],
    ['Battery 1 low voltage failsafe', failsafes.isBatteryFailsafeTriggered],
    [
      'Radio failsafe on',
      parameters.getActive('FS_THR_ENABLE') > 0 && rover.radio.isLost,
    ],
    [
      'Rangefinder 1: No Data',
      parameters.getActive('RNGFND1_TYPE') > 0 && rangefinder.depthM === null,
    ],
  ];
  return obstacles.find(([, isPresent]) => isPresent)?.[0] ?? null;
}

function setArmed(rover: SimulatedRover, isArmed: boolean): Refusal | null {
  const obstacle = isArmed && !rover.isArmed && findArmingObstacle(rover);
  if (obstacle) {
    return {text: `Arm: ${obstacle}`, severity: SEVERITY.CRITICAL};
  }
  rover.setArmed(isArmed);
  return null;
}

function isStop({command, params}: Message<'COMMAND_LONG'>): boolean {
  return command === MAV_CMD.DO_SET_MODE
    ? params[1] === ROVER_MODE.HOLD
    : command === MAV_CMD.COMPONENT_ARM_DISARM && params[0] === 0;
}

/** Returns null when the command is accepted. */
export function executeCommand(
  message: Message<'COMMAND_LONG'>,
  rover: SimulatedRover,
  failures: Failures,
): Refusal | null {
  const {command, params} = message;
  if (failures.refusal && !isStop(message)) {
    const isArming = command === MAV_CMD.COMPONENT_ARM_DISARM;
    return isArming
      ? {text: 'Arm: Compass not calibrated', severity: SEVERITY.CRITICAL}
      : {};
  }
  switch (command) {
    case MAV_CMD.DO_SET_MODE:
      if (params[1] === ROVER_MODE.AUTO && !rover.mission.isPresent) {
        return {text: "No Mission. Can't set AUTO.", severity: SEVERITY.NOTICE};
      }
      return rover.setMode(params[1]) ? null : {};
    case MAV_CMD.COMPONENT_ARM_DISARM:
      return setArmed(rover, params[0] === 1);
    case MAV_CMD.DO_SET_HOME:
      rover.lockHome({lat: params[4], lon: params[5]});
      return null;
    case MAV_CMD.DO_SET_MISSION_CURRENT:
      if (!rover.mission.isPresent) {
        return {};
      }
      rover.mission.setCurrent(Math.max(1, params[0]));
      return null;
    case MAV_CMD.DO_CHANGE_SPEED:
      if (!rover.isRunningMission) {
        return {};
      }
      rover.mission.speedMps = params[1];
      return null;
    case MAV_CMD.DO_REPEAT_SERVO:
      return rover.outputs.repeatServo(params);
    case MAV_CMD.DO_SET_SERVO:
      return rover.outputs.setServo(params);
    case MAV_CMD.DO_SET_RELAY:
      return rover.outputs.setRelay(params) ? null : {};
    default:
      return {};
  }
}
