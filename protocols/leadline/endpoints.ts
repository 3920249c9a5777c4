import type {BleProfile} from '../../adapters/transport';
import type {NetworkEndpoint} from '../../models/device';

export const LEADLINE_BLE_PROFILE: BleProfile = {
  serviceUuid: '6c1e0001-8f3b-4d52-9a67-2b7d5e41c0a9',
  writeUuid: '6c1e0002-8f3b-4d52-9a67-2b7d5e41c0a9',
  notifyUuid: '6c1e0003-8f3b-4d52-9a67-2b7d5e41c0a9',
  pairingUuid: '6c1e0004-8f3b-4d52-9a67-2b7d5e41c0a9',
};

/** A Wi-Fi sonar's address on its own network. */
export const LEADLINE_SONAR_ENDPOINT: NetworkEndpoint = {
  type: 'tcp',
  host: '192.168.4.1',
  port: 7420,
};
