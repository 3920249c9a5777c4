import {createSimulation} from '../../../dev/simulators/createSimulation';
import {createDeviceLink} from '../../../protocols/createDeviceLink';
import {advanceTime} from '../../support/fakeTimers';

/** Resolves with the name of the failure, or with 'accepted'. */
export const getOutcome = promise =>
  promise.then(
    () => 'accepted',
    error => error.failure,
  );

/** Gives each test of the calling file a new simulation under fake timers. */
export function setUpSimulation() {
  const fixture = {simulation: null, connectDevice};

  beforeEach(() => {
    jest.useFakeTimers();
    fixture.simulation = createSimulation();
  });

  afterEach(() => fixture.simulation.dispose());

  async function connectDevice(deviceName) {
    const device = fixture.simulation.devices[deviceName];
    const link = createDeviceLink('leadline', fixture.simulation.adapters);
    const events = {frames: [], statuses: [], infos: [], closeCount: 0};
    link.onFrame(frame => events.frames.push(frame));
    link.onStatus(status => events.statuses.push(status));
    link.onInfo(info => events.infos.push(info));
    link.onClose(() => events.closeCount++);
    const info = await link.connect({
      endpoint: device.address.endpoint,
      getBoatSettings: () => ({outputChannels: null}),
    });
    await advanceTime(0);
    return Object.assign(events, {device, link, info});
  }

  return fixture;
}
