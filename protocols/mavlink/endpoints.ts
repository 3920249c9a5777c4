import type {BleProfile} from '../../adapters/transport';
import type {NetworkEndpoint} from '../../models/device';

export const DRONEBRIDGE_UDP_ENDPOINT: NetworkEndpoint = {
  type: 'udp',
  host: '192.168.2.1',
  port: 14550,
};

export const DRONEBRIDGE_TCP_ENDPOINT: NetworkEndpoint = {
  type: 'tcp',
  host: '192.168.2.1',
  port: 5760,
};

export const DRONEBRIDGE_BLE_PROFILE: BleProfile = {
  serviceUuid: '0000db32-0000-1000-8000-00805f9b34fb',
  writeUuid: '0000db33-0000-1000-8000-00805f9b34fb',
  notifyUuid: '0000db34-0000-1000-8000-00805f9b34fb',
};

/** Servo outputs whose position SERVO_OUTPUT_RAW reports on its first port. */
export const SERVO_OUTPUT_RANGE = {min: 1, max: 16};

/** MAVLink counts relays from 0: relay 0 is the parameter group RELAY1. */
export const RELAY_RANGE = {min: 0, max: 5};
