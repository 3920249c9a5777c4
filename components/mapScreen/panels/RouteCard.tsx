import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Route} from '../../../models/route';
import {GoButton} from '../../autopilot/GoButton';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import {PanelCard} from './PanelCard';
import {useRouteSummary} from './useRouteSummary';

interface RouteCardProps {
  route: Route;
  onEdit(): void;
  onStarted(): void;
  onClose(): void;
}

export function RouteCard({
  route,
  onEdit,
  onStarted,
  onClose,
}: RouteCardProps): ReactElement {
  const {t} = useTranslation();
  const summarizeRoute = useRouteSummary();
  const canEdit = useAutopilotBoat()?.access === 'active';
  return (
    <PanelCard
      title={route.name}
      subtitle={summarizeRoute(route.waypoints)}
      onClose={onClose}>
      <ButtonRow>
        {canEdit && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
        )}
        <GoButton route={route} onStarted={onStarted} />
      </ButtonRow>
    </PanelCard>
  );
}
