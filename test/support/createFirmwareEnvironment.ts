import {createHttpAdapter} from '../../dev/adapters/httpAdapter';
import {startFirmwareServer} from '../../dev/firmwareServer/startFirmwareServer';
import {addCleanup} from './cleanup';
import {createTestEnvironment} from './createTestEnvironment';
import {nodeFetch} from './nodeFetch';
import {waitForState} from './realTimeWaits';

/** A test environment whose update address is a real firmware server on a free loopback port. */
export async function createFirmwareEnvironment(image = undefined) {
  const server = await startFirmwareServer(0, image);
  addCleanup(() => server.close());
  const environment = await createTestEnvironment();
  const {adapters} = environment;
  adapters.http = createHttpAdapter(adapters.files, nodeFetch);
  adapters.config.firmwareUrlTemplate = server.urlTemplate;
  return {...environment, server};
}

/** Waits without advancing fake timers, so that a real request cannot run into its timeout. */
export function waitForRequests(firmware) {
  return waitForState(
    firmware.store,
    ({phase, stage}) =>
      !['idle', 'checking', 'downloading'].includes(phase) &&
      stage !== 'download',
  );
}
