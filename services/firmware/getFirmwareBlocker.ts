import {hasCapability} from '../../models/device';
import {
  MIN_FIRMWARE_BATTERY_PCT,
  type FirmwareBlocker,
} from '../../models/firmware';
import type {Operation} from '../../models/operation';
import {findConnection, getFreshBatteryPct} from '../connection/selectors';
import type {Connections} from '../connection/types';

/** Null when an installation on `deviceId` may start. */
export function getFirmwareBlocker(
  connections: Connections,
  deviceId: string,
  operation: Operation | null,
): FirmwareBlocker | null {
  const connection = findConnection(connections, deviceId);
  if (connection?.state !== 'connected') {
    return 'notConnected';
  }
  if (operation === 'recording') {
    return 'recording';
  }
  if (operation === 'mission') {
    return 'autopilot';
  }
  if (!hasCapability(connection.device, 'battery')) {
    return null;
  }
  const batteryPct = getFreshBatteryPct(connection);
  if (batteryPct === null) {
    return 'batteryUnknown';
  }
  return batteryPct < MIN_FIRMWARE_BATTERY_PCT ? 'lowBattery' : null;
}
