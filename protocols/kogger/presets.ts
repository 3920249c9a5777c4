import type {DevicePreset} from '../../models/devicePreset';
import {KOGGER_BRIDGE_ENDPOINT} from './endpoints';

export const KOGGER_PRESETS: DevicePreset[] = [
  {
    id: 'kogger',
    kind: 'sonar',
    protocol: 'kogger',
    options: [{id: 'wifi', endpoint: KOGGER_BRIDGE_ENDPOINT}],
  },
];
