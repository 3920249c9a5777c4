import {createHttpAdapter} from '../../dev/adapters/httpAdapter';
import {startFirmwareServer} from '../../dev/firmwareServer/startFirmwareServer';
import {addCleanup} from './cleanup';
import {createTestEnvironment} from './createTestEnvironment';
import {nodeFetch} from './nodeFetch';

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
export function waitForFirmwareState({store}, predicate) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    checkState();
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve(store.getState());
      }
    }
  });
}

export function waitForRequests(firmware) {
  return waitForFirmwareState(
    firmware,
    ({phase, stage}) =>
      !['idle', 'checking', 'downloading'].includes(phase) &&
      stage !== 'download',
  );
}
