import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_WRAP_LENGTH_M, MIN_WRAP_LENGTH_M} from '../../models/settings';
import {LengthRow} from '../generic/forms/LengthRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';

export function WrapLengthRow(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {settings} = useServices();
  return (
    <LengthRow
      icon="arrow-expand-horizontal"
      title={t('casting.settings.wrapLength')}
      fieldLabel={t('casting.settings.wrapLengthField', {
        unit: formatter.depthUnit,
      })}
      hint={t('casting.settings.wrapLengthHint')}
      rangeError={t('casting.rangeError', {
        min: formatter.formatDepth(MIN_WRAP_LENGTH_M),
        max: formatter.formatDepth(MAX_WRAP_LENGTH_M),
      })}
      valueM={formatter.units.wrapLengthM}
      minM={MIN_WRAP_LENGTH_M}
      maxM={MAX_WRAP_LENGTH_M}
      onSave={wrapLengthM => settings.update({wrapLengthM})}
    />
  );
}
