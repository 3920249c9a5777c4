import {ConnectionError} from '../../../models/connectionError';
import {Discovery} from '../../../services/connection/Discovery';

function createDiscovery({advertisements = [], isGranted = true, error} = {}) {
  const scan = jest.fn(async (listener, signal) => {
    if (error) {
      throw error;
    }
    advertisements.forEach(listener);
    await new Promise(resolve => signal.addEventListener('abort', resolve));
  });
  const discovery = new Discovery({
    permissions: {request: async () => isGranted},
    createLink: () => ({scan}),
  });
  return {discovery, scan};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('scans for 15 s', async () => {
  const {discovery} = createDiscovery();
  discovery.startScan('leadline');

  await jest.advanceTimersByTimeAsync(14_999);
  expect(discovery.store.getState().phase).toBe('scanning');

  await jest.advanceTimersByTimeAsync(1);
  expect(discovery.store.getState().phase).toBe('finished');
});

it('lists each peripheral once, in a stable order, with its last known name', async () => {
  const {discovery} = createDiscovery({
    advertisements: [
      {peripheralId: 'a', name: 'BB-2', rssi: -80},
      {peripheralId: 'b', name: 'BB-1', rssi: -50},
      {peripheralId: 'a', name: null, rssi: -70},
    ],
  });
  discovery.startScan('leadline');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(discovery.store.getState().peripherals).toEqual([
    {peripheralId: 'a', name: 'BB-2', rssi: -70},
    {peripheralId: 'b', name: 'BB-1', rssi: -50},
  ]);
});

it('does not scan without the permission', async () => {
  const {discovery, scan} = createDiscovery({isGranted: false});
  await discovery.startScan('leadline');

  expect(discovery.store.getState().failure).toBe('permissionDenied');
  expect(scan).not.toHaveBeenCalled();
});

it('reports that Bluetooth is off', async () => {
  const {discovery} = createDiscovery({
    error: new ConnectionError('bluetoothOff'),
  });
  await discovery.startScan('leadline');

  expect(discovery.store.getState()).toMatchObject({
    phase: 'failed',
    failure: 'bluetoothOff',
  });
});

it('does not scan when stopped during the permission prompt', async () => {
  const {discovery, scan} = createDiscovery();
  const result = discovery.startScan('leadline');
  discovery.stopScan();
  await result;

  expect(scan).not.toHaveBeenCalled();
});
