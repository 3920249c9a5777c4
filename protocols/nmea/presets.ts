import type {NetworkEndpoint} from '../../models/device';
import type {DevicePreset} from '../../models/devicePreset';
import {
  DEEPER_ENDPOINT,
  DEEPER_RANGE_EXTENDER_ENDPOINT,
  NMEA_PORT,
} from './endpoints';

/** Gateways have no common address; this is the default of the ESP modules in many of them. */
const GATEWAY_ADDRESS: Omit<NetworkEndpoint, 'type'> = {
  host: '192.168.4.1',
  port: NMEA_PORT,
};

export const NMEA_PRESETS: DevicePreset[] = [
  {
    id: 'deeper',
    kind: 'sonar',
    protocol: 'nmea',
    options: [
      {id: 'wifi', endpoint: DEEPER_ENDPOINT},
      {id: 'rangeExtender', endpoint: DEEPER_RANGE_EXTENDER_ENDPOINT},
    ],
  },
  {
    id: 'nmeaSounder',
    kind: 'sonar',
    protocol: 'nmea',
    options: [
      {id: 'udp', endpoint: {type: 'udp', ...GATEWAY_ADDRESS}},
      {id: 'tcp', endpoint: {type: 'tcp', ...GATEWAY_ADDRESS}},
    ],
  },
];
