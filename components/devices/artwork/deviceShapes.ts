import type {Device} from '../../../models/device';
import type {DevicePresetId} from '../../../models/devicePreset';
import {getPresetId} from '../../../services/connection/devicePresets';
import type {ShapeName} from './DeviceShape';

export const PRESET_SHAPES: Record<DevicePresetId, ShapeName> = {
  leadlineBoat: 'boat',
  ardupilotBoat: 'autopilotBoat',
  leadlineSonar: 'sonar',
  deeper: 'sonar',
  kogger: 'sounder',
  nmeaSounder: 'sounder',
};

export function getDeviceShape(device: Device): ShapeName {
  return PRESET_SHAPES[getPresetId(device)];
}
