import {BleError, BleErrorCode} from 'react-native-ble-plx';

import {
  ConnectionError,
  type ConnectionFailure,
} from '../../../models/connectionError';

const FAILURES: Partial<Record<BleErrorCode, ConnectionFailure>> = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothOff',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothResetting]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  // Android 11 and earlier scan only while the system's location switch is on.
  [BleErrorCode.LocationServicesDisabled]: 'permissionDenied',
  [BleErrorCode.ServiceNotFound]: 'incompatible',
  [BleErrorCode.CharacteristicNotFound]: 'incompatible',
};

export function toConnectionError(
  cause: unknown,
  defaultFailure: ConnectionFailure = 'unreachable',
): ConnectionError {
  if (cause instanceof ConnectionError) {
    return cause;
  }
  const failure = cause instanceof BleError ? FAILURES[cause.errorCode] : null;
  return new ConnectionError(failure ?? defaultFailure, {cause});
}
