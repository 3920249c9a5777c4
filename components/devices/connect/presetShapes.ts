import type {DevicePresetId} from '../../../models/devicePreset';
import type {ShapeName} from '../artwork/DeviceShape';

export const PRESET_SHAPES: Record<DevicePresetId, ShapeName> = {
  leadlineBoat: 'boat',
  ardupilotBoat: 'autopilotBoat',
  leadlineSonar: 'sonar',
  deeper: 'sonar',
  kogger: 'sounder',
  nmeaSounder: 'sounder',
};
