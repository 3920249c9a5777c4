import {type Device, isSameAddress} from '../../models/device';
import type {DevicePreset, DevicePresetId} from '../../models/devicePreset';
import {KOGGER_PRESETS} from '../../protocols/kogger/presets';
import {LEADLINE_SONAR_ENDPOINT} from '../../protocols/leadline/endpoints';
import {
  RELAY_RANGE,
  SERVO_OUTPUT_RANGE,
} from '../../protocols/mavlink/endpoints';
import {MAVLINK_PRESETS} from '../../protocols/mavlink/presets';
import {NMEA_PRESETS} from '../../protocols/nmea/presets';

const LEADLINE_PRESETS: DevicePreset[] = [
  {
    id: 'leadlineBoat',
    kind: 'boat',
    protocol: 'leadline',
    options: [{id: 'bluetooth', endpoint: {type: 'ble'}}],
  },
  {
    id: 'leadlineSonar',
    kind: 'sonar',
    protocol: 'leadline',
    options: [{id: 'wifi', endpoint: LEADLINE_SONAR_ENDPOINT}],
  },
];

/** In the order in which the connect flow lists them. */
export const DEVICE_PRESETS: readonly DevicePreset[] = [
  ...LEADLINE_PRESETS,
  ...MAVLINK_PRESETS,
  ...KOGGER_PRESETS,
  ...NMEA_PRESETS,
];

/** The channel numbers that a device with the `outputChannels` capability accepts. */
export const OUTPUT_CHANNEL_RANGES = {
  hopperServo: SERVO_OUTPUT_RANGE,
  lightRelay: RELAY_RANGE,
};

/** Among the presets of one protocol and kind, the default address decides; the last one is the generic one. */
export function getPresetId({address, kind}: Device): DevicePresetId {
  const presets = DEVICE_PRESETS.filter(
    preset => preset.protocol === address.protocol && preset.kind === kind,
  );
  const preset = presets.find(({options, protocol}) =>
    options.some(
      ({endpoint}) =>
        endpoint.type !== 'ble' && isSameAddress({protocol, endpoint}, address),
    ),
  );
  return (preset ?? presets.at(-1) ?? DEVICE_PRESETS[0]).id;
}
