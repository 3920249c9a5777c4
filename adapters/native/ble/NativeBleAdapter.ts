import {BleManager, ScanMode} from 'react-native-ble-plx';

import type {Listener} from '../../../models/emitter';
import type {
  BleAdapter,
  BlePeripheral,
  BleProfile,
  ByteTransport,
} from '../../transport';
import {toConnectionError} from './errors';
import {openBleTransport} from './openBleTransport';
import {waitUntilPoweredOn} from './waitUntilPoweredOn';

/** Below the interval between reconnection attempts. */
const CONNECT_TIMEOUT_MS = 4500;

export class NativeBleAdapter implements BleAdapter {
  private manager: BleManager | null = null;
  private readonly disconnections = new Map<string, Promise<unknown>>();

  async scan(
    serviceUuid: string,
    listener: Listener<BlePeripheral>,
    signal: AbortSignal,
  ): Promise<void> {
    const manager = await this.getPoweredManager();
    if (signal.aborted) {
      return;
    }
    return new Promise((resolve, reject) => {
      let isScanning = true;
      // The manager runs one scan, so this must not be deferred: it would stop the next one.
      const stopScan = (): void => {
        if (isScanning) {
          isScanning = false;
          signal.removeEventListener('abort', handleAbort);
          // It rejects when the radio is off, which has already ended the scan.
          manager.stopDeviceScan().catch(() => null);
        }
      };
      const handleAbort = (): void => {
        stopScan();
        resolve();
      };
      const handleError = (cause: unknown): void => {
        stopScan();
        reject(toConnectionError(cause));
      };
      signal.addEventListener('abort', handleAbort);
      manager
        .startDeviceScan(
          [serviceUuid],
          {scanMode: ScanMode.LowLatency, allowDuplicates: true},
          (error, device) => {
            if (error) {
              handleError(error);
            } else if (device) {
              listener({
                peripheralId: device.id,
                // `name` is the system's cached one, and `localName` the advertised one.
                name: device.localName ?? device.name,
                rssi: device.rssi,
              });
            }
          },
        )
        .catch(handleError);
    });
  }

  async connect(
    peripheralId: string,
    profile: BleProfile,
  ): Promise<ByteTransport> {
    const manager = await this.getPoweredManager();
    // A cancellation that is still running would end the new connection.
    await this.disconnections.get(peripheralId);
    const disconnectDevice = (): void => {
      this.disconnections.set(
        peripheralId,
        // It rejects when the device has already disconnected.
        manager.cancelDeviceConnection(peripheralId).catch(() => null),
      );
    };
    try {
      const device = await manager.connectToDevice(peripheralId, {
        timeout: CONNECT_TIMEOUT_MS,
      });
      return await openBleTransport(device, profile, disconnectDevice);
    } catch (cause) {
      disconnectDevice();
      throw toConnectionError(cause);
    }
  }

  private async getPoweredManager(): Promise<BleManager> {
    // Created on first use, because that shows the permission prompt on iOS.
    this.manager ??= new BleManager();
    await waitUntilPoweredOn(this.manager);
    return this.manager;
  }
}
