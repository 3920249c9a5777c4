import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Device} from '../../../models/device';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {getDeviceShape} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';

export interface UnitChoice {
  savedUnits: Device[];
  /** Null is a new device. */
  onChoose(device: Device | null): void;
}

/** Asks which unit has answered, for hardware that sends no serial number. */
export function UnitChoicePage({
  savedUnits,
  onChoose,
}: UnitChoice): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <IllustratedPage
      shape={getDeviceShape(savedUnits[0])}
      link="connected"
      title={t('devices.flow.unitTitle')}
      message={t('devices.flow.unitMessage')}>
      <View>
        {savedUnits.map(device => (
          <ListRow
            key={device.id}
            icon={device.transport === 'ble' ? 'bluetooth' : 'wifi'}
            title={device.name}
            subtitle={t('devices.lastSeen', {
              date: formatter.formatDateTime(device.lastConnectedAt),
            })}
            onPress={() => onChoose(device)}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('devices.flow.newUnit')}
          onPress={() => onChoose(null)}
        />
      </View>
    </IllustratedPage>
  );
}
