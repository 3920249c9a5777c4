import {connectSimulatedDevice} from '../../../dev/connectSimulatedDevice';
import {createFirmwareImage} from '../../../dev/firmwareServer/firmwareRelease';
import {
  createFirmwareEnvironment,
  waitForRequests,
} from '../../support/createFirmwareEnvironment';
import {createTestServices} from '../../support/createTestServices';
import {installFakeTimers, waitUntil} from '../../support/fakeTimers';

const INSTALL_TIMEOUT_MS = 600_000;

/** Not a multiple of the chunk size, so the last chunk is partial. */
export const SMALL_IMAGE = createFirmwareImage(40_001);

/** Services with fake timers, a connected simulated device and the real firmware server. */
export async function createFirmwareFixture({
  deviceName = 'basicBoat',
  image = SMALL_IMAGE,
} = {}) {
  const environment = await createFirmwareEnvironment(image);
  installFakeTimers();
  const {services} = await createTestServices({environment});
  const {firmware, connections} = services;
  const {simulation} = environment;
  const device = await connectSimulatedDevice(services, simulation, deviceName);
  const simulator = simulation.devices[deviceName];
  const getState = () => firmware.store.getState();

  async function checkForUpdate() {
    await firmware.check(device);
    return getState();
  }

  async function finishOperation() {
    await waitForRequests(firmware);
    await waitUntil(
      () => getState().phase !== 'installing',
      INSTALL_TIMEOUT_MS,
      250,
    );
    return getState();
  }

  return {
    ...environment,
    services,
    firmware,
    device,
    simulator,
    checkForUpdate,
    finishOperation,
    getConnection: () => connections.store.getState()[device.kind],
    getFirmwareCommands: () =>
      simulator.receivedCommands.filter(({type}) =>
        type.startsWith('firmware'),
      ),
    async installUpdate() {
      const {info} = await checkForUpdate();
      firmware.install(device, info);
      return finishOperation();
    },
  };
}
