import type {Device, DeviceAddress} from '../../models/device';
import type {ConnectionManager} from './ConnectionManager';
import {getConnectionFailure} from './getConnectionFailure';
import type {AddressOptions} from './types';

const PROBE_INTERVAL_MS = 2000;
const PROBE_DURATION_MS = 6000;

function waitForNextProbe(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finish, PROBE_INTERVAL_MS);
    signal.addEventListener('abort', finish);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/**
 * Connects to a new address. A network address is tried for `PROBE_DURATION_MS`, because attempts fail
 * at once while the phone is still joining the Wi-Fi or iOS shows its local network prompt.
 */
export async function probeAddress(
  connections: Pick<ConnectionManager, 'connect'>,
  address: DeviceAddress,
  options: AddressOptions & {signal: AbortSignal},
): Promise<Device> {
  const {signal} = options;
  const deadlineMs = performance.now() + PROBE_DURATION_MS;
  for (;;) {
    try {
      return await connections.connect(address, options);
    } catch (error) {
      const isTransient =
        address.endpoint.type !== 'ble' &&
        getConnectionFailure(error) === 'unreachable';
      if (!isTransient || signal.aborted || performance.now() >= deadlineMs) {
        throw error;
      }
      await waitForNextProbe(signal);
      if (signal.aborted) {
        throw error;
      }
    }
  }
}
