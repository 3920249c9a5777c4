import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BlePeripheral} from '../../../adapters/transport';
import {formatEndpoint} from '../../../models/device';
import {getSignalLevel} from '../../../models/signal';
import {Icon, type IconName} from '../../generic/display/Icon';
import {ListRow} from '../../generic/layout/ListRow';
import {useRecordQuery} from '../../queries/useRecordQuery';

const SIGNAL_ICONS = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
} satisfies Record<string, IconName>;

/** By signal level, from 1. */
const SIGNAL_STRENGTHS = ['weak', 'fair', 'fair', 'strong'] as const;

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
  const strength =
    rssi === null ? null : SIGNAL_STRENGTHS[getSignalLevel(rssi) - 1];
  const signalText = strength
    ? t(`devices.flow.signal.${strength}`)
    : undefined;
  return (
    <ListRow
      icon="bluetooth"
      title={savedDevice?.name ?? name ?? t('devices.flow.unnamed')}
      subtitle={savedDevice ? t('devices.flow.saved') : signalText}
      trailing={
        <>
          {strength && (
            <Icon
              name={SIGNAL_ICONS[strength]}
              color="secondaryText"
              size={20}
            />
          )}
          <Icon name="chevron-right" color="secondaryText" />
        </>
      }
      onPress={onPress}
    />
  );
}
