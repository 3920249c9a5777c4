import {MAV_CMD} from './constants';
import {MESSAGES, type Message, type MessageName} from './messages';
import {IDEMPOTENT_POLICY, type VehicleChannel} from './VehicleChannel';

/** Under 900 bytes a second in all, which Bluetooth and a 57,600 baud radio carry. */
const STREAM_INTERVALS_MS: [MessageName, number][] = [
  // The boat sends four times more slowly during a mission upload, and the fix must not expire then.
  ['GPS_RAW_INT', 500],
  ['GLOBAL_POSITION_INT', 500],
  ['MISSION_CURRENT', 500],
  // Each message is of one battery, in turn.
  ['BATTERY_STATUS', 500],
  ['SERVO_OUTPUT_RAW', 500],
  ['RELAY_STATUS', 1000],
  ['SYS_STATUS', 1000],
  ['RC_CHANNELS', 2000],
  // Sent only in the autonomous modes.
  ['NAV_CONTROLLER_OUTPUT', 2000],
  ['WATER_DEPTH', 200],
  ['DISTANCE_SENSOR', 500],
];

/** The requests outlast the handshake, so they are repeated until the link closes. */
const STREAM_POLICY = {...IDEMPOTENT_POLICY, maxAttemptCount: Infinity};

/** A boat sends little more than heartbeats until asked, and refuses a message that its build lacks. */
export async function requestStreams(channel: VehicleChannel): Promise<void> {
  for (const [name, intervalMs] of STREAM_INTERVALS_MS) {
    await channel.sendOptionalCommand(
      MAV_CMD.SET_MESSAGE_INTERVAL,
      [MESSAGES[name].id, intervalMs * 1000],
      STREAM_POLICY,
    );
  }
}

/** The session resolves the request with the next message of that name. */
export function requestMessage<Name extends MessageName>(
  channel: VehicleChannel,
  name: Name,
): Promise<Message<Name>> {
  return channel.request(name, {
    name: 'COMMAND_LONG',
    command: MAV_CMD.REQUEST_MESSAGE,
    params: [MESSAGES[name].id],
  });
}
