import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getFreshPosition} from '../../../services/connection/selectors';
import {ReturnButton} from '../../autopilot/ReturnButton';
import {useBoat} from '../../autopilot/useBoat';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import {PanelCard} from './PanelCard';
import {PanelText} from './PanelText';
import {useMoveHome} from './useMoveHome';

export function HomeCard({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const boatPosition = useBoat(getFreshPosition);
  const hasAutopilot = useAutopilotBoat() !== null;
  const moveHome = useMoveHome(onClose);
  return (
    <PanelCard title={t('map.markers.home')} onClose={onClose}>
      <PanelText>{t('map.home.hint')}</PanelText>
      <ButtonRow>
        {boatPosition && (
          <Button
            variant="secondary"
            label={t('map.home.moveToBoat')}
            onPress={() => moveHome(boatPosition)}
          />
        )}
        {hasAutopilot && <ReturnButton />}
      </ButtonRow>
    </PanelCard>
  );
}
