import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usesPackType} from '../../../models/battery';
import {type Device, hasCapability} from '../../../models/device';
import {getFreshStatus} from '../../../services/connection/selectors';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';
import {useConnection} from '../useDevice';
import {PackCapacitySheet} from './PackCapacitySheet';
import {getPackTypeName} from './packText';
import {PackTypeSheet} from './PackTypeSheet';
import {RangeRow} from './RangeRow';

/** The boat's range, and what the user says about the pack where the app or the boat needs it. */
export function BatterySection({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [sheetName, setSheetName] = useState<'type' | 'capacity' | null>(null);
  const reading =
    getFreshStatus(useConnection(device.id)) ?? device.lastBattery;
  const isConfigurable = hasCapability(device, 'failsafe');
  const hasPackType = isConfigurable || usesPackType(device, reading);
  const hasRange = device.kind === 'boat' && hasCapability(device, 'gps');
  if (!hasPackType && !hasRange) {
    return null;
  }
  const {packType, packCapacityMah} = device;
  // Only a boat with a current sensor counts its own percentage from the capacity.
  const usesCapacity =
    isConfigurable && reading?.batteryPct.some(value => value !== null);
  const sheetProps = {device, onClose: () => setSheetName(null)};
  return (
    <Section title={t('devices.battery.title')}>
      {hasRange && <RangeRow deviceId={device.id} />}
      {hasPackType && (
        <ListRow
          icon="car-battery"
          title={t('devices.packType.title')}
          subtitle={
            packType
              ? getPackTypeName(t, formatter, packType)
              : t('devices.battery.notSet')
          }
          onPress={() => setSheetName('type')}
        />
      )}
      {usesCapacity && (
        <ListRow
          icon="battery-high"
          title={t('devices.packCapacity.title')}
          subtitle={
            packCapacityMah
              ? formatter.formatQuantity(packCapacityMah, 'mAh')
              : t('devices.battery.notSet')
          }
          onPress={() => setSheetName('capacity')}
        />
      )}
      {sheetName === 'type' && <PackTypeSheet {...sheetProps} />}
      {sheetName === 'capacity' && <PackCapacitySheet {...sheetProps} />}
    </Section>
  );
}
