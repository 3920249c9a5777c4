import {createDeviceLink} from '../../protocols/createDeviceLink';
import {setUpSimulation} from '../dev/simulators/setUpSimulation';
import {addCleanup} from '../support/cleanup';
import {waitUntilSettled} from '../support/fakeTimers';

export {getOutcome} from '../dev/simulators/setUpSimulation';

/** Connects a link and records its events. */
export async function connectLink(
  adapters,
  {protocol, endpoint},
  outputChannels = null,
) {
  const link = createDeviceLink(protocol, adapters);
  addCleanup(() => link.disconnect());
  const client = {
    link,
    outputChannels,
    info: null,
    frames: [],
    statuses: [],
    get status() {
      return this.statuses.at(-1);
    },
    send: command => waitUntilSettled(link.send(command)),
  };
  link.onFrame(frame => client.frames.push(frame));
  link.onStatus(status => client.statuses.push(status));
  link.onInfo(info => (client.info = info));
  client.info = await waitUntilSettled(
    link.connect({endpoint, getBoatSettings: () => client}),
  );
  return client;
}

/** Gives each test of the calling file a new simulation, and `connect` for its third-party devices. */
export function setUpHardware() {
  const fixture = setUpSimulation();
  return Object.assign(fixture, {
    async connect(deviceName, {endpointIndex = 0, outputChannels = null} = {}) {
      const {adapters, devices} = fixture.simulation;
      const device = devices[deviceName];
      const address = {
        ...device.address,
        endpoint: device.endpoints[endpointIndex],
      };
      return Object.assign(
        await connectLink(adapters, address, outputChannels),
        {device},
      );
    },
  });
}
