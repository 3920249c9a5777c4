import {MAV_CMD, ROVER_MODE} from '../../../../protocols/mavlink/constants';
import type {Message} from '../../../../protocols/mavlink/messages';
import type {Failures} from '../../failures';
import type {SimulatedRover} from './SimulatedRover';

/** Steering and throttle. */
const MOTOR_SERVOS = [1, 3];
const LIGHT_RELAY = 0;

export interface Refusal {
  /** In the firmware's own words. */
  text?: string;
  severity?: number;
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
    return isArming ? {text: 'Arm: Compass not calibrated', severity: 2} : {};
  }
  switch (command) {
    case MAV_CMD.DO_SET_MODE:
      if (params[1] === ROVER_MODE.AUTO && !rover.mission.isPresent) {
        return {text: "No Mission. Can't set AUTO.", severity: 5};
      }
      if (params[1] === ROVER_MODE.AUTO && failures.gpsLoss) {
        return {text: 'Flight mode change failed', severity: 4};
      }
      rover.setMode(params[1]);
      return null;
    case MAV_CMD.COMPONENT_ARM_DISARM:
      if (params[0] === 1 && failures.gpsLoss) {
        return {text: 'Arm: GPS 1: Bad fix', severity: 2};
      }
      rover.setArmed(params[0] === 1);
      return null;
    case MAV_CMD.DO_SET_MISSION_CURRENT:
      if (!rover.mission.isPresent) {
        return {};
      }
      rover.mission.setCurrent(Math.max(1, params[0]));
      return null;
    case MAV_CMD.DO_REPEAT_SERVO:
      if (MOTOR_SERVOS.includes(params[0])) {
        return {
          text: `ServoRelayEvent: Channel ${params[0]} is already in use`,
          severity: 6,
        };
      }
      rover.repeatServo(params);
      return null;
    case MAV_CMD.DO_SET_RELAY:
      if (params[0] !== LIGHT_RELAY) {
        return {};
      }
      rover.relayBits = params[1];
      return null;
    default:
      return {};
  }
}
