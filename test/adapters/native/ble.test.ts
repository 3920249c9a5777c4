/** @jest-environment node */
// Imported first, because the library reads its native module on import.
import {waitForValue} from '../../support/realTimeWaits';
import {
  bleModule,
  createBleError,
  createCharacteristics,
  emitAdvertisement,
  emitDisconnection,
  emitNotification,
  failMonitors,
  PERIPHERAL_ID,
  PROFILE,
} from './fakes/installBleModule';

import {DeviceEventEmitter} from 'react-native';
import {BleErrorCode, BleManager} from 'react-native-ble-plx';

import {NativeBleAdapter} from '../../../adapters/native/ble/NativeBleAdapter';
import {RSSI_INTERVAL_MS} from '../../../adapters/native/ble/openBleTransport';
import {STATE_TIMEOUT_MS} from '../../../adapters/native/ble/waitUntilPoweredOn';

let adapter;

beforeEach(() => {
  jest.useFakeTimers();
  adapter = new NativeBleAdapter();
});

afterEach(async () => {
  await new BleManager().destroy();
  jest.useRealTimers();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const connectPeripheral = () => adapter.connect(PERIPHERAL_ID, PROFILE);
const getWrittenChunks = () =>
  bleModule.writeCharacteristic.mock.calls.map(([, value]) =>
    Buffer.from(value, 'base64'),
  );

function startScan() {
  const controller = new AbortController();
  const listener = jest.fn();
  const failure = adapter
    .scan(PROFILE.serviceUuid, listener, controller.signal)
    .then(
      () => null,
      error => error.failure,
    );
  return {controller, listener, failure};
}

describe('radio state', () => {
  test('the manager, which prompts on iOS, is not created before its first use', () => {
    expect(bleModule.createClient).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unsupported', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
  ])('%s fails as %s', async (state, failure) => {
    bleModule.state.mockResolvedValue(state);
    await expect(connectPeripheral()).rejects.toMatchObject({failure});
  });

  test('a scan waits while the state is unknown', async () => {
    bleModule.state.mockResolvedValue('Unknown');
    startScan();
    await flushPromises();
    expect(bleModule.startDeviceScan).not.toHaveBeenCalled();
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
    await flushPromises();
    expect(bleModule.startDeviceScan).toHaveBeenCalledWith(
      [PROFILE.serviceUuid],
      expect.anything(),
    );
  });

  test('a state that stays unknown times out', async () => {
    bleModule.state.mockResolvedValue('Unknown');
    const {failure} = startScan();
    await jest.advanceTimersByTimeAsync(STATE_TIMEOUT_MS);
    expect(await failure).toBe('bluetoothOff');
  });
});

describe('scan', () => {
  test('reports the advertised name', async () => {
    const {listener} = startScan();
    await flushPromises();
    emitAdvertisement();
    expect(listener.mock.calls).toEqual([
      [{peripheralId: PERIPHERAL_ID, name: 'BB-2', rssi: -60}],
    ]);
  });

  test('stops and resolves when its signal aborts', async () => {
    const {controller, failure} = startScan();
    await flushPromises();
    controller.abort();
    expect(bleModule.stopDeviceScan).toHaveBeenCalledTimes(1);
    expect(await failure).toBeNull();
  });

  test('never starts when aborted while waiting for the radio', async () => {
    const {controller, failure} = startScan();
    controller.abort();
    await failure;
    expect(bleModule.startDeviceScan).not.toHaveBeenCalled();
  });

  test('rejects on an error that arrives by the listener', async () => {
    const {failure} = startScan();
    await flushPromises();
    DeviceEventEmitter.emit('ScanEvent', [
      createBleError(BleErrorCode.BluetoothPoweredOff).message,
      null,
    ]);
    expect(await failure).toBe('bluetoothOff');
  });

  test('rejects on an error that arrives by the promise', async () => {
    bleModule.startDeviceScan.mockRejectedValue(
      createBleError(BleErrorCode.BluetoothUnauthorized),
    );
    expect(await startScan().failure).toBe('permissionDenied');
  });
});

describe('connect', () => {
  test('a timeout is unreachable', async () => {
    bleModule.connectToDevice.mockRejectedValue(
      createBleError(BleErrorCode.OperationCancelled),
    );
    await expect(connectPeripheral()).rejects.toMatchObject({
      failure: 'unreachable',
    });
  });

  describe('a declined pairing', () => {
    beforeEach(() => {
      bleModule.readCharacteristic.mockRejectedValue(
        createBleError(BleErrorCode.CharacteristicReadFailed),
      );
    });

    test('is reported', async () => {
      await expect(connectPeripheral()).rejects.toMatchObject({
        failure: 'pairingFailed',
      });
    });

    test('ends the connection', async () => {
      await connectPeripheral().catch(() => {});
      expect(bleModule.cancelDeviceConnection).toHaveBeenCalledWith(
        PERIPHERAL_ID,
      );
    });
  });

  test('a profile without a pairing characteristic reads nothing', async () => {
    await adapter.connect(PERIPHERAL_ID, {...PROFILE, pairingUuid: undefined});
    expect(bleModule.readCharacteristic).not.toHaveBeenCalled();
  });

  test('a missing characteristic is incompatible', async () => {
    bleModule.characteristicsForDevice.mockResolvedValue([]);
    await expect(connectPeripheral()).rejects.toMatchObject({
      failure: 'incompatible',
    });
  });

  test('a new connection waits for the previous cancellation', async () => {
    const transport = await connectPeripheral();
    bleModule.cancelDeviceConnection.mockReturnValue(
      new Promise(resolve => setTimeout(() => resolve({}), 100)),
    );
    transport.close();
    connectPeripheral();
    await jest.advanceTimersByTimeAsync(99);
    expect(bleModule.connectToDevice).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(bleModule.connectToDevice).toHaveBeenCalledTimes(2);
  });
});

describe('transport', () => {
  const BYTES = Uint8Array.from({length: 300}, (_, index) => index);

  test.each([
    [185, [182, 118]],
    [517, [244, 56]],
  ])('with an MTU of %i, 300 bytes are written as %j', async (mtu, lengths) => {
    bleModule.requestMTUForDevice.mockResolvedValue({mtu});
    await (await connectPeripheral()).write(BYTES);
    expect(getWrittenChunks().map(chunk => chunk.length)).toEqual(lengths);
    expect([...Buffer.concat(getWrittenChunks())]).toEqual([...BYTES]);
  });

  test('a refused MTU leaves 20-byte writes', async () => {
    bleModule.requestMTUForDevice.mockRejectedValue(
      createBleError(BleErrorCode.DeviceMTUChangeFailed),
    );
    await (await connectPeripheral()).write(BYTES.subarray(0, 45));
    expect(getWrittenChunks().map(chunk => chunk.length)).toEqual([20, 20, 5]);
  });

  test.each([true, false])(
    'a write asks for a response when the characteristic has one (%s)',
    async hasResponse => {
      bleModule.characteristicsForDevice.mockResolvedValue(
        createCharacteristics(hasResponse),
      );
      await (await connectPeripheral()).write(Uint8Array.of(1));
      expect(bleModule.writeCharacteristic).toHaveBeenCalledWith(
        0,
        'AQ==',
        hasResponse,
        expect.any(String),
      );
    },
  );

  test('notifications arrive as bytes', async () => {
    const received = waitForValue((await connectPeripheral()).onData);
    emitNotification([0, 200, 7]);
    expect(await received).toEqual(Uint8Array.of(0, 200, 7));
  });

  test('a lost link, reported by the event and the monitor, closes once', async () => {
    const listener = jest.fn();
    (await connectPeripheral()).onClose(listener);
    emitDisconnection();
    failMonitors(BleErrorCode.DeviceDisconnected);
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a failed monitor alone closes the link', async () => {
    await connectPeripheral();
    failMonitors(BleErrorCode.CharacteristicNotifyChangeFailed);
    await flushPromises();
    expect(bleModule.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('close() is not reported as a lost link', async () => {
    const transport = await connectPeripheral();
    const listener = jest.fn();
    transport.onClose(listener);
    transport.close();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('the signal strength is polled', async () => {
    const transport = await connectPeripheral();
    await jest.advanceTimersByTimeAsync(RSSI_INTERVAL_MS);
    expect(transport.getRssi()).toBe(-72);
  });

  test('close() leaves no timer', async () => {
    (await connectPeripheral()).close();
    await flushPromises();
    expect(jest.getTimerCount()).toBe(0);
  });
});
