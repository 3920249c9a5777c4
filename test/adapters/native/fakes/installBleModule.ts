// Stands in for react-native-ble-plx's native module, so that tests run the library's real JavaScript.
import {DeviceEventEmitter, NativeModules} from 'react-native';

export const PERIPHERAL_ID = 'AA:BB:CC:00:11:22';
export const PROFILE = {
  serviceUuid: '0000aa00-0000-1000-8000-00805f9b34fb',
  writeUuid: '0000aa01-0000-1000-8000-00805f9b34fb',
  notifyUuid: '0000aa02-0000-1000-8000-00805f9b34fb',
  pairingUuid: '0000aa03-0000-1000-8000-00805f9b34fb',
};
const DEVICE = {
  id: PERIPHERAL_ID,
  name: 'Cached name',
  localName: 'BB-2',
  rssi: -60,
  mtu: 23,
};

export const bleModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: () => {},
  removeListeners: () => {},
};
NativeModules.BlePlx = bleModule;

const monitorRejections = new Map();

export function createBleError(errorCode) {
  return new Error(JSON.stringify({errorCode}));
}

export function createCharacteristics(isWritableWithResponse = true) {
  return [PROFILE.writeUuid, PROFILE.notifyUuid, PROFILE.pairingUuid].map(
    (uuid, id) => ({id, uuid, isWritableWithResponse}),
  );
}

export function emitAdvertisement() {
  DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);
}

export function emitDisconnection() {
  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
}

export function emitNotification(bytes) {
  const value = Buffer.from(bytes).toString('base64');
  for (const transactionId of monitorRejections.keys()) {
    DeviceEventEmitter.emit('ReadEvent', [null, {value}, transactionId]);
  }
}

export function failMonitors(errorCode) {
  monitorRejections.forEach(reject => reject(createBleError(errorCode)));
}

beforeEach(() => {
  monitorRejections.clear();
  const resolveWith = value => jest.fn(async () => value);
  Object.assign(bleModule, {
    createClient: jest.fn(),
    destroyClient: resolveWith(),
    state: resolveWith('PoweredOn'),
    startDeviceScan: resolveWith(),
    stopDeviceScan: resolveWith(),
    isDeviceConnected: resolveWith(false),
    connectToDevice: resolveWith(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: resolveWith(DEVICE),
    servicesForDevice: resolveWith([]),
    characteristicsForDevice: resolveWith(createCharacteristics()),
    readCharacteristic: resolveWith({}),
    writeCharacteristic: resolveWith({}),
    requestConnectionPriorityForDevice: resolveWith(DEVICE),
    requestMTUForDevice: resolveWith(DEVICE),
    readRSSIForDevice: resolveWith({...DEVICE, rssi: -72}),
    monitorCharacteristic: (_, transactionId) =>
      new Promise((_, reject) => monitorRejections.set(transactionId, reject)),
    // A removed monitor ends with OperationCancelled.
    cancelTransaction: async transactionId =>
      monitorRejections.get(transactionId)?.(createBleError(2)),
    // The app's own cancellation fires the disconnection event too.
    cancelDeviceConnection: jest.fn(async () => {
      emitDisconnection();
      return DEVICE;
    }),
  });
});
