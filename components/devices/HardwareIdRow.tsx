import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '../generic/RoundButton';
import {useServices} from '../generic/useServices';
import {useToast} from '../generic/useToast';
import {ValueRow} from '../generic/ValueRow';

export function HardwareIdRow({id}: {id: string}): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices().adapters;
  const showToast = useToast();
  return (
    <ValueRow label={t('devices.detail.hardwareId')} value={id}>
      <RoundButton
        icon="content-copy"
        variant="plain"
        color="accent"
        accessibilityLabel={t('devices.detail.copyHardwareId')}
        onPress={() => {
          clipboard.setText(id);
          showToast(t('common.copied'));
        }}
      />
    </ValueRow>
  );
}
