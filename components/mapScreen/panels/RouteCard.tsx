import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isRouteValid, type Route} from '../../../models/route';
import {StartTripButton} from '../../autopilot/StartTripButton';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import type {TripPreview} from '../overview/useTripPreview';
import {ComeBackSwitch} from './ComeBackSwitch';
import {PanelText} from './PanelText';
import {TripCard} from './TripCard';
import {useRouteSummary} from './useRouteSummary';

interface RouteCardProps {
  route: Route;
  trip: TripPreview;
  onEdit(): void;
  onStarted(): void;
  onClose(): void;
}

export function RouteCard({
  route,
  trip,
  onEdit,
  onStarted,
  onClose,
}: RouteCardProps): ReactElement {
  const {t} = useTranslation();
  const {records} = useServices();
  const saveChange = useSaveChange();
  const summarizeRoute = useRouteSummary();
  const {plan, isPlanning} = trip;
  const updateRoute = (
    fields: Partial<Pick<Route, 'shouldReturn' | 'speedMps'>>,
  ): void => saveChange(() => records.routes.update(route.id, fields));

  return (
    <TripCard
      trip={trip}
      title={route.name}
      description={
        plan?.status === 'ok' || isPlanning
          ? t('map.route.waypointCount', {count: route.waypoints.length})
          : summarizeRoute(route.waypoints)
      }
      onSpeedChange={speedMps => updateRoute({speedMps})}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
          <StartTripButton
            {...{plan, isPlanning, onStarted}}
            kind="route"
            icon="play"
            label={t('autopilot.go')}
          />
        </ButtonRow>
      }
      onClose={onClose}>
      {isRouteValid(route) ? (
        <ComeBackSwitch
          value={route.shouldReturn}
          onChange={shouldReturn => updateRoute({shouldReturn})}
        />
      ) : (
        <PanelText color="warning">
          {t('autopilot.refusals.invalidRoute')}
        </PanelText>
      )}
    </TripCard>
  );
}
