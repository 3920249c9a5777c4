import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BlePeripheral} from '../../../adapters/transport';
import {formatEndpoint} from '../../../models/device';
import {Icon, type IconName} from '../../generic/Icon';
import {ListRow} from '../../generic/ListRow';
import {useRecordQuery} from '../../generic/useRecordQuery';

const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

const SIGNAL_ICONS = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
} satisfies Record<string, IconName>;

function getSignalLevel(rssi: number): keyof typeof SIGNAL_ICONS {
  if (rssi >= STRONG_SIGNAL_DBM) {
    return 'strong';
  }
  return rssi >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}

interface PeripheralRowProps {
  peripheral: BlePeripheral;
  onPress(): void;
}

export function PeripheralRow({
  peripheral: {peripheralId, name, rssi},
  onPress,
}: PeripheralRowProps): ReactElement {
  const {t} = useTranslation();
  const {data: devices} = useRecordQuery('devices', ['list'], records =>
    records.devices.list(),
  );
  const savedDevice = devices?.find(
    device => formatEndpoint(device.address.endpoint) === peripheralId,
  );
  const level = rssi === null ? null : getSignalLevel(rssi);
  const signalText = level ? t(`devices.flow.signal.${level}`) : undefined;
  return (
    <ListRow
      icon="bluetooth"
      title={savedDevice?.name ?? name ?? t('devices.flow.unnamed')}
      subtitle={savedDevice ? t('devices.flow.saved') : signalText}
      trailing={
        <>
          {level && (
            <Icon name={SIGNAL_ICONS[level]} color="secondaryText" size={20} />
          )}
          <Icon name="chevron-right" color="secondaryText" />
        </>
      }
      onPress={onPress}
    />
  );
}
