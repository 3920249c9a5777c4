import type {DevicePreset, DevicePresetId} from '../../models/devicePreset';
import {KOGGER_BRIDGE_ENDPOINT} from '../../protocols/kogger/endpoints';
import {LEADLINE_SONAR_ENDPOINT} from '../../protocols/leadline/endpoints';
import {
  DRONEBRIDGE_TCP_ENDPOINT,
  DRONEBRIDGE_UDP_ENDPOINT,
  RELAY_RANGE,
  SERVO_OUTPUT_RANGE,
} from '../../protocols/mavlink/endpoints';
import {
  DEEPER_ENDPOINT,
  DEEPER_RANGE_EXTENDER_ENDPOINT,
  NMEA_PORT,
} from '../../protocols/nmea/endpoints';

/** NMEA gateways share no factory address; this is the default of ESP-based access points. */
const NMEA_GATEWAY_HOST = '192.168.4.1';

/** In the order in which the connect flow lists them. */
export const DEVICE_PRESETS: Record<DevicePresetId, DevicePreset> = {
  leadlineBoat: {
    id: 'leadlineBoat',
    kind: 'boat',
    protocol: 'leadline',
    options: [{id: 'bluetooth', endpoint: {type: 'ble'}}],
  },
  ardupilotBoat: {
    id: 'ardupilotBoat',
    kind: 'boat',
    protocol: 'mavlink',
    options: [
      {id: 'udp', endpoint: DRONEBRIDGE_UDP_ENDPOINT},
      {id: 'tcp', endpoint: DRONEBRIDGE_TCP_ENDPOINT},
      {id: 'bluetooth', endpoint: {type: 'ble'}},
    ],
  },
  leadlineSonar: {
    id: 'leadlineSonar',
    kind: 'sonar',
    protocol: 'leadline',
    options: [{id: 'wifi', endpoint: LEADLINE_SONAR_ENDPOINT}],
  },
  deeper: {
    id: 'deeper',
    kind: 'sonar',
    protocol: 'nmea',
    options: [
      {id: 'wifi', endpoint: DEEPER_ENDPOINT},
      {id: 'rangeExtender', endpoint: DEEPER_RANGE_EXTENDER_ENDPOINT},
    ],
  },
  kogger: {
    id: 'kogger',
    kind: 'sonar',
    protocol: 'kogger',
    options: [{id: 'wifi', endpoint: KOGGER_BRIDGE_ENDPOINT}],
  },
  nmeaSounder: {
    id: 'nmeaSounder',
    kind: 'sonar',
    protocol: 'nmea',
    options: (['tcp', 'udp'] as const).map(type => ({
      id: type,
      endpoint: {type, host: NMEA_GATEWAY_HOST, port: NMEA_PORT},
    })),
  },
};

/** The channel numbers that a device with the `outputChannels` capability accepts. */
export const OUTPUT_CHANNEL_RANGES = {
  hopperServo: SERVO_OUTPUT_RANGE,
  lightRelay: RELAY_RANGE,
};
