import {toByteArray} from 'base64-js';
import {
  type Characteristic,
  ConnectionPriority,
  type Device,
} from 'react-native-ble-plx';

import {encodeBase64} from '../../../models/encodeBase64';
import {ConnectionError} from '../../../models/connectionError';
import type {BleProfile, ByteTransport} from '../../transport';
import {ManagedTransport} from '../ManagedTransport';
import {toConnectionError} from './errors';

/** The largest MTU whose packets fit one link-layer frame. */
const PREFERRED_MTU_BYTES = 247;
const ATT_HEADER_BYTES = 3;
export const RSSI_INTERVAL_MS = 2000;

function findCharacteristic(
  characteristics: Characteristic[],
  uuid: string,
): Characteristic {
  const characteristic = characteristics.find(
    candidate => candidate.uuid === uuid.toLowerCase(),
  );
  if (!characteristic) {
    throw new ConnectionError('incompatible');
  }
  return characteristic;
}

/** There is no bonding API: the system pairs when an encrypted characteristic is read. */
async function requirePairing(characteristic: Characteristic): Promise<void> {
  try {
    await characteristic.read();
  } catch (cause) {
    throw toConnectionError(cause, 'pairingFailed');
  }
}

/** Asks for a short connection interval and a large MTU; a device may refuse either. iOS only reports its MTU. */
async function negotiatePayloadSize(device: Device): Promise<number> {
  await device
    .requestConnectionPriority(ConnectionPriority.High)
    .catch(() => device);
  const {mtu} = await device
    .requestMTU(PREFERRED_MTU_BYTES)
    .catch(() => device);
  return Math.min(mtu, PREFERRED_MTU_BYTES) - ATT_HEADER_BYTES;
}

async function writeChunk(
  characteristic: Characteristic,
  bytes: Uint8Array,
): Promise<void> {
  const value = encodeBase64(bytes);
  // Waiting for the response keeps stale joystick commands from queueing in the phone's Bluetooth stack.
  await (characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(value)
    : characteristic.writeWithoutResponse(value));
}

/** Sets up a device that has just connected. The transport calls `disconnect` when it closes. */
export async function openBleTransport(
  device: Device,
  profile: BleProfile,
  disconnect: () => void,
): Promise<ByteTransport> {
  await device.discoverAllServicesAndCharacteristics();
  const characteristics = await device.characteristicsForService(
    profile.serviceUuid,
  );
  const writer = findCharacteristic(characteristics, profile.writeUuid);
  const notifier = findCharacteristic(characteristics, profile.notifyUuid);
  if (profile.pairingUuid) {
    await requirePairing(
      findCharacteristic(characteristics, profile.pairingUuid),
    );
  }
  const payloadBytes = await negotiatePayloadSize(device);

  let rssi: number | null = null;
  const transport = new ManagedTransport({
    maxChunkBytes: payloadBytes,
    write: bytes => writeChunk(writer, bytes),
    getRssi: () => rssi,
    release: () => {
      clearInterval(rssiTimer);
      subscriptions.forEach(subscription => subscription.remove());
      disconnect();
    },
  });
  const rssiTimer = setInterval(async () => {
    const reading = await device.readRSSI().catch(() => null);
    rssi = reading?.rssi ?? null;
  }, RSSI_INTERVAL_MS);
  const subscriptions = [
    // Subscribed only now, because failed attempts and earlier cancellations fire this event too.
    device.onDisconnected(transport.handleClose),
    notifier.monitor((error, characteristic) => {
      if (error) {
        transport.handleClose();
      } else if (characteristic?.value) {
        transport.handleData(toByteArray(characteristic.value));
      }
    }),
  ];
  return transport;
}
