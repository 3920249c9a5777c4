import type {DevicePreset} from '../../models/devicePreset';
import {
  DEEPER_ENDPOINT,
  DEEPER_RANGE_EXTENDER_ENDPOINT,
  GATEWAY_TCP_ENDPOINT,
  GATEWAY_UDP_ENDPOINT,
} from './endpoints';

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
      {id: 'udp', endpoint: GATEWAY_UDP_ENDPOINT},
      {id: 'tcp', endpoint: GATEWAY_TCP_ENDPOINT},
    ],
  },
];
