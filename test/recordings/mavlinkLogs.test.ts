import {readFileSync} from 'node:fs';

import {readTlog} from '../../protocols/mavlink/TlogDecoder';
import {summarizeMavlinkLog} from '../../dev/tools/logs/summarizeLog';
import {Emitter} from '../../models/emitter';
import {Autopilot} from '../../protocols/mavlink/Autopilot';
import {createMavlinkDecoder} from '../../protocols/mavlink/codec';
import {getIdentity} from '../../protocols/mavlink/deviceInfo';
import {DRONEBRIDGE_UDP_ENDPOINT} from '../../protocols/mavlink/endpoints';
import {ModeControl} from '../../protocols/mavlink/ModeControl';
import {Outputs} from '../../protocols/mavlink/Outputs';
import {Parameters} from '../../protocols/mavlink/Parameters';
import {Telemetry} from '../../protocols/mavlink/Telemetry';
import {VehicleChannel} from '../../protocols/mavlink/VehicleChannel';
import {
  decodeWithReference,
  toCodecFields,
} from '../protocols/mavlink/referenceCodec';
import {connectLink, getOutcome} from '../protocols/setUpHardware';
import {getRecordingPath} from './getRecordingPath';

const readLog = name =>
  new Uint8Array(readFileSync(getRecordingPath(`mavlink/${name}.tlog`)));
const getKnownRecords = bytes =>
  [...readTlog(bytes)].filter(
    ({message}) => message && message.name !== 'UNKNOWN',
  );
const removeRepeats = values =>
  values.filter((value, index) => value !== values[index - 1]);

describe.each(['rover_sitl', 'ardusub_real'])('%s', logName => {
  const bytes = readLog(logName);

  test('every message that we use has the values that node-mavlink reads', () => {
    const records = getKnownRecords(bytes);
    expect(records.length).toBeGreaterThan(2000);
    for (const {frame, message} of records) {
      const {name, sender, ...fields} = message;
      const reference = decodeWithReference(frame);
      expect(sender).toEqual({
        systemId: reference.header.sysid,
        componentId: reference.header.compid,
      });
      expect(fields).toEqual(
        toCodecFields(name, Object.keys(fields), reference.message),
      );
    }
  });

  test('as one stream, it gives the same messages as record by record', () => {
    const records = [...readTlog(bytes)];
    const stream = Buffer.concat(records.map(({frame}) => frame));
    const expectedNames = records.flatMap(({message}) => message?.name ?? []);
    expect(
      createMavlinkDecoder()
        .push(stream)
        .map(({name}) => name),
    ).toEqual(expectedNames);
  });
});

describe('rover_sitl', () => {
  const bytes = readLog('rover_sitl');
  const messages = getKnownRecords(bytes)
    .map(({message}) => message)
    .filter(({sender}) => sender.systemId === 1);

  /** The state after each of the boat's messages. */
  function replayStates() {
    const channel = new VehicleChannel({write: async () => {}});
    const modes = new ModeControl(
      channel,
      messages.find(({name}) => name === 'HEARTBEAT'),
    );
    const autopilot = new Autopilot(channel, modes);
    const outputs = new Outputs(channel, new Parameters(channel), () => ({
      hopperServos: [9],
      lightRelay: 0,
    }));
    const telemetry = new Telemetry();
    return messages.map(message => {
      if (message.name === 'HEARTBEAT') {
        modes.handleHeartbeat(message);
      }
      [autopilot, outputs, telemetry].forEach(reader =>
        reader.handleMessage(message),
      );
      return {
        autopilotState: autopilot.state,
        armed: autopilot.isArmed,
        ...outputs.getState(),
        ...telemetry.getNavigation(),
        ...telemetry.getBatteryReading(2),
      };
    });
  }

  const states = replayStates();

  test('has the expected summary', () => {
    expect(summarizeMavlinkLog(bytes)).toMatchObject({
      messageCount: 6728,
      invalidMessageCount: 0,
      depthCount: 382,
    });
  });

  test('the firmware is 4.7.3', () => {
    const version = messages.find(({name}) => name === 'AUTOPILOT_VERSION');
    expect(getIdentity(version, DRONEBRIDGE_UDP_ENDPOINT).firmware).toBe(
      '4.7.3',
    );
  });

  test('the boat is armed once', () => {
    expect(removeRepeats(states.map(({armed}) => armed))).toEqual([
      false,
      true,
    ]);
  });

  test('the mission stays arrived during the return that follows it', () => {
    expect(
      removeRepeats(states.map(({autopilotState}) => autopilotState)),
    ).toEqual(['idle', 'running', 'arrived']);
  });

  test('the servo opens', () => {
    expect(states[0].hopperOpen).toEqual([false]);
    expect(states.at(-1).hopperOpen).toEqual([true]);
  });

  test('the relay closes', () => {
    expect(states[0].lightsOn).toBe(false);
    expect(states.at(-1).lightsOn).toBe(true);
  });

  test("the first fix is the boat's home", () => {
    expect(states[0].lat).toBeNull();
    expect(states.find(({lat}) => lat !== null)).toMatchObject({
      lat: expect.closeTo(52.338, 4),
      lon: expect.closeTo(12.995, 4),
    });
  });

  test('both batteries report', () => {
    expect(states.at(-1).batteryV).toEqual([
      expect.closeTo(12.6, 0),
      expect.closeTo(12.6, 0),
    ]);
  });
});

describe('ardusub_real', () => {
  const bytes = readLog('ardusub_real');

  test('only its four damaged frames are invalid', () => {
    expect(summarizeMavlinkLog(bytes)).toMatchObject({
      messageCount: 35_912,
      invalidMessageCount: 4,
    });
  });

  test('it is refused as not a boat', async () => {
    jest.useFakeTimers();
    const received = new Emitter();
    const transport = {
      write: async () => {},
      onData: received.subscribe,
      onClose: () => () => {},
      close: () => {},
    };
    const adapters = {udp: {connect: async () => transport}};
    const outcome = getOutcome(
      connectLink(adapters, {
        protocol: 'mavlink',
        endpoint: DRONEBRIDGE_UDP_ENDPOINT,
      }),
    );
    // `connectLink` is inside `advanceTime`, whose calls must not overlap.
    await jest.advanceTimersByTimeAsync(0);
    for (const {frame} of readTlog(bytes)) {
      received.emit(frame);
    }
    expect(await outcome).toBe('notABoat');
  });
});
