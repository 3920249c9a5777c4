import {connectAndAcquireFix} from '../../../dev/connectSimulatedDevice';
import {FRAME_POSITION} from '../../support/createFrames';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';

export const FRAME_INTERVAL_MS = 100;
const HANDSHAKE_MS = 2000;

/** Real services on fake timers, with a connected Wi-Fi sonar that sends only the frames that the test gives it. */
export async function startSonar(deviceSettings = {}) {
  const environment = await createTestServices();
  const {services, simulation} = environment;
  installFakeTimers();

  async function connectDevice(name) {
    simulation.devices[name].sonar?.stop();
    const connection = connectAndAcquireFix(services, simulation, name);
    await advanceTime(ACQUISITION_MS + HANDSHAKE_MS);
    return connection;
  }

  async function sendFrames(frames, name = 'wifiSonar') {
    for (const frame of frames) {
      simulation.devices[name].sonar.sendFrame(frame);
      await advanceTime(FRAME_INTERVAL_MS);
    }
  }

  simulation.devices.wifiSonar.setPosition(FRAME_POSITION);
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
