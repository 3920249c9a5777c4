import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PACK_CAPACITY_RANGE_MAH} from '../../../models/battery';
import type {Device} from '../../../models/device';
import {useServices} from '../../generic/hooks/useServices';
import {SingleFieldSheet} from '../../generic/overlays/SingleFieldSheet';

interface PackCapacitySheetProps {
  device: Device;
  onClose(): void;
}

function parseCapacityMah(text: string): number | null {
  const {min, max} = PACK_CAPACITY_RANGE_MAH;
  const value = Number(text);
  return Number.isInteger(value) && value >= min && value <= max ? value : null;
}

export function PackCapacitySheet({
  device,
  onClose,
}: PackCapacitySheetProps): ReactElement {
  const {t} = useTranslation();
  const {connections} = useServices();
  return (
    <SingleFieldSheet
      title={t('devices.packCapacity.title')}
      label={t('devices.packCapacity.field')}
      hint={t('devices.packCapacity.hint')}
      error={t('devices.packCapacity.error', {...PACK_CAPACITY_RANGE_MAH})}
      initialText={String(device.packCapacityMah ?? '')}
      parseText={parseCapacityMah}
      inputMode="numeric"
      onSave={packCapacityMah =>
        connections.updateDevice(device.id, {packCapacityMah})
      }
      onClose={onClose}
    />
  );
}
