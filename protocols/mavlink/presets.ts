import type {DevicePreset} from '../../models/devicePreset';
import {DRONEBRIDGE_TCP_ENDPOINT, DRONEBRIDGE_UDP_ENDPOINT} from './endpoints';

export const MAVLINK_PRESETS: DevicePreset[] = [
  {
    id: 'ardupilotBoat',
    kind: 'boat',
    protocol: 'mavlink',
    options: [
      {id: 'udp', endpoint: DRONEBRIDGE_UDP_ENDPOINT},
      {id: 'tcp', endpoint: DRONEBRIDGE_TCP_ENDPOINT},
      {id: 'bluetooth', endpoint: {type: 'ble'}},
    ],
  },
];
