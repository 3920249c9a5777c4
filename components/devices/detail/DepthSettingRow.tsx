import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LengthRow} from '../../generic/forms/LengthRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';

const FIELD_NAMES = {
  transducerOffset: 'transducerOffsetM',
  minDepth: 'minDepthM',
} as const;

interface DepthSettingProps {
  deviceId: string;
  setting: keyof typeof FIELD_NAMES;
  valueM: number;
  maxM: number;
}

/** A device's setting that is a depth, with the sheet that edits it. */
export function DepthSettingRow({
  deviceId,
  setting,
  valueM,
  maxM,
}: DepthSettingProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {connections} = useServices();
  return (
    <LengthRow
      title={t(`devices.detail.${setting}`)}
      subtitle={t(`devices.detail.${setting}Subtitle`)}
      fieldLabel={t(`devices.detail.${setting}Field`, {
        unit: formatter.depthUnit,
      })}
      hint={t(`devices.detail.${setting}Hint`)}
      rangeError={t('devices.detail.depthError', {
        max: formatter.formatDepth(maxM),
      })}
      valueM={valueM}
      minM={0}
      maxM={maxM}
      onSave={depthM =>
        connections.updateDevice(deviceId, {[FIELD_NAMES[setting]]: depthM})
      }
    />
  );
}
