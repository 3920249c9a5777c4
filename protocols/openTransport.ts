import type {TransportAdapters} from '../adapters';
import type {BleProfile, ByteTransport} from '../adapters/transport';
import {ConnectionError} from '../models/connectionError';
import type {DeviceAddress} from '../models/device';

export interface TransportOptions {
  /** Omitted by a protocol that does not run over Bluetooth. */
  bleProfile?: BleProfile;
  /** For devices that send to their own port number, or that remember only a few source ports. */
  bindsRemoteUdpPort?: boolean;
}

/** Rejects with a `ConnectionError`. */
export async function openTransport(
  endpoint: DeviceAddress['endpoint'],
  adapters: TransportAdapters,
  {bleProfile, bindsRemoteUdpPort}: TransportOptions = {},
): Promise<ByteTransport> {
  switch (endpoint.type) {
    case 'tcp':
      return adapters.tcp.connect(endpoint.host, endpoint.port);
    case 'udp':
      return adapters.udp.connect(
        endpoint.host,
        endpoint.port,
        bindsRemoteUdpPort ? endpoint.port : undefined,
      );
    case 'ble':
      if (!bleProfile) {
        throw new ConnectionError('incompatible');
      }
      return adapters.ble.connect(endpoint.peripheralId, bleProfile);
  }
}
