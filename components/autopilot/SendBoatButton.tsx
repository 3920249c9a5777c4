import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type SendBoatTarget, useOverlayStore} from '../generic/overlayStore';
import {MissionButton} from './MissionButton';

export function SendBoatButton({spot}: {spot: SendBoatTarget}): ReactElement {
  const {t} = useTranslation();
  const overlayStore = useOverlayStore();
  return (
    <MissionButton
      kind="sendBoat"
      icon="navigation-variant"
      label={t('autopilot.sendBoat.action')}
      onPress={() => overlayStore.setState({sendBoatTarget: spot})}
    />
  );
}
