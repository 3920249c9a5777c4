import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MissionButton} from './MissionButton';
import {type SendBoatTarget, useTripSheetStore} from './tripSheetStore';

export function SendBoatButton({spot}: {spot: SendBoatTarget}): ReactElement {
  const {t} = useTranslation();
  const sheetStore = useTripSheetStore();
  return (
    <MissionButton
      kind="sendBoat"
      icon="navigation-variant"
      label={t('autopilot.sendBoat.action')}
      onPress={() => sheetStore.setState({sendBoatTarget: spot})}
    />
  );
}
