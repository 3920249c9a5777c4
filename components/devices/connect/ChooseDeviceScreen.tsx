import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DEVICE_KINDS} from '../../../models/device';
import type {DevicePreset} from '../../../models/devicePreset';
import {DEVICE_PRESETS} from '../../../services/connection/devicePresets';
import {useLayout} from '../../generic/hooks/useLayout';
import {ListRow} from '../../generic/layout/ListRow';
import {Screen} from '../../generic/layout/Screen';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {DeviceThumbnail} from '../artwork/DeviceThumbnail';
import {KindSections} from '../KindSections';
import {useConnectionActions} from '../useConnectionActions';
import type {ConnectScreenProps} from './navigation';

export function ChooseDeviceScreen({
  navigation,
  route,
}: ConnectScreenProps<'ChooseDevice'>): ReactElement {
  const {t} = useTranslation();
  const {interruptOperation} = useConnectionActions();
  const {isTablet} = useLayout();
  const kinds = route.params.kind ? [route.params.kind] : DEVICE_KINDS;

  const selectPreset = async (preset: DevicePreset): Promise<void> => {
    if (await interruptOperation(preset.kind)) {
      const isBluetoothOnly = preset.options.every(
        option => option.endpoint.type === 'ble',
      );
      navigation.navigate(isBluetoothOnly ? 'BluetoothScan' : 'NetworkSetup', {
        preset,
      });
    }
  };

  return (
    <Screen wide={kinds.length > 1} title={t('devices.flow.choose')}>
      <KindSections
        kinds={kinds}
        renderRows={kind =>
          DEVICE_PRESETS.filter(preset => preset.kind === kind).map(preset => (
            <ListRow
              key={preset.id}
              leading={
                <DeviceThumbnail
                  shape={PRESET_SHAPES[preset.id]}
                  size={isTablet ? 112 : 60}
                />
              }
              title={t(`devices.presets.${preset.id}.title`)}
              subtitle={t(`devices.presets.${preset.id}.description`)}
              onPress={() => selectPreset(preset)}
            />
          ))
        }
      />
    </Screen>
  );
}
