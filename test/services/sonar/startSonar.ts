import {connectSimulatedDevice} from '../../../dev/connectSimulatedDevice';
import {createTestServices} from '../../support/createTestServices';
import {installFakeTimers} from '../../support/fakeTimers';

export const FRAME_INTERVAL_MS = 100;

export function advanceTime(durationMs = FRAME_INTERVAL_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Real services on fake timers, with a connected Wi-Fi sonar that sends only the frames that the test gives it. */
export async function startSonar(deviceSettings = {}) {
  const environment = await createTestServices();
  const {services, simulation} = environment;
  installFakeTimers();

  async function connectDevice(name) {
    simulation.devices[name].sonar?.stop();
    const connection = connectSimulatedDevice(services, simulation, name);
    await advanceTime(2000);
    return connection;
  }

  async function sendFrames(frames, name = 'wifiSonar') {
    for (const frame of frames) {
      simulation.devices[name].sonar.sendFrame(frame);
      await advanceTime();
    }
  }

  const device = await connectDevice('wifiSonar');
  await services.connections.updateDevice(device.id, deviceSettings);
  return {
    ...environment,
    ...services,
    environment,
    device,
    connectDevice,
    sendFrames,
  };
}
