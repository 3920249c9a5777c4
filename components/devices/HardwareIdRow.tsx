import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CopyableRow} from '../generic/layout/CopyableRow';

export function HardwareIdRow({id}: {id: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <CopyableRow
      label={t('devices.detail.hardwareId')}
      value={id}
      copyLabel={t('devices.detail.copyHardwareId')}
    />
  );
}
