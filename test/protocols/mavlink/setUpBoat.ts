import {LAKE_PROJECTION} from '../../../dev/simulators/lake/lake';
import {MavlinkEncoder} from '../../../protocols/mavlink/codec';
import {advanceTime} from '../../support/fakeTimers';
import {setUpHardware} from '../setUpHardware';

export const OUTPUT_CHANNELS = {hopperServos: [9, 10], lightRelay: 0};

export const FORWARD = {type: 'joystick', throttle: 0.6, steering: 0};
export const ZERO = {type: 'joystick', throttle: 0, steering: 0};

/** A waypoint `northM` north of where the boat starts. */
export function createWaypoint(northM, hopperIndex = null) {
  return {...LAKE_PROJECTION.unproject({x: 0, y: northM - 132}), hopperIndex};
}

export function setUpBoat() {
  const fixture = setUpHardware();

  const getRover = () => fixture.simulation.devices.ardupilotBoat.rover;
  const configure = setup => getRover().configure(setup);

  async function connectBoat(options = {}) {
    const client = await fixture.connect('ardupilotBoat', {
      outputChannels: OUTPUT_CHANNELS,
      ...options,
    });
    await advanceTime(1100);
    const {device} = client;
    return Object.assign(client, {
      rover: device.rover,
      findMessages: name =>
        device.receivedMessages.filter(message => message.name === name),
      findCommands: command =>
        device.receivedMessages.filter(
          message =>
            message.name === 'COMMAND_LONG' && message.command === command,
        ),
      getFindingCodes: () => client.status.findings.map(({code}) => code),
      /** Repeats `command` as a finger on the joystick does. */
      async holdJoystick(durationMs, command = FORWARD) {
        for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
          await client.send(command);
          await advanceTime(100);
        }
      },
      /** Ends the link without a last message reaching the boat. */
      async cutLink(durationMs) {
        device.shouldDropMessage = () => true;
        client.link.disconnect();
        await advanceTime(durationMs);
        device.shouldDropMessage = () => false;
      },
      /** Sends `message` to the app as if from `sender`. */
      async injectMessage(message, sender = {systemId: 1, componentId: 1}) {
        device.write(new MavlinkEncoder(sender).encode(message));
        await advanceTime(0);
      },
    });
  }

  async function connectArmedBoat() {
    const boat = await connectBoat();
    await boat.send({type: 'setArmed', armed: true});
    return boat;
  }

  async function startMission(
    waypoints = [0, 20, 40, 60].map(northM => createWaypoint(northM)),
  ) {
    const boat = await connectArmedBoat();
    await boat.send({type: 'uploadRoute', waypoints});
    await boat.send({type: 'go'});
    return boat;
  }

  return Object.assign(fixture, {
    getRover,
    configure,
    connectBoat,
    connectArmedBoat,
    startMission,
  });
}
