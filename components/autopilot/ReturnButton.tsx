import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MissionButton} from './MissionButton';
import {useRequestReturn} from './useRequestReturn';

export function ReturnButton(): ReactElement {
  const {t} = useTranslation();
  const requestReturn = useRequestReturn();
  return (
    <MissionButton
      kind="return"
      variant="secondary"
      icon="home-import-outline"
      label={t('autopilot.return.action')}
      accessibilityLabel={t('autopilot.return.accessibilityLabel')}
      onPress={requestReturn}
    />
  );
}
