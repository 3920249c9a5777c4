import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {StartTripButton} from '../../autopilot/StartTripButton';
import type {MapViewport} from '../../map/view/MapViewport';
import type {TripPanel} from '../overview/mapPanel';
import type {MapPanelControls} from '../overview/useMapPanel';
import type {TripPreview} from '../overview/useTripPreview';
import {SendBoatCard} from './SendBoatCard';
import {TripCard} from './TripCard';

interface TripPanelCardProps {
  panel: TripPanel;
  trip: TripPreview;
  controls: MapPanelControls;
  viewport: MapViewport;
}

/** The preview of Send boat, a survey or Return. */
export function TripPanelCard({
  panel,
  trip,
  controls: {setPanel},
  viewport,
}: TripPanelCardProps): ReactElement {
  const {t} = useTranslation();
  const {request} = panel;
  const {plan, isPlanning} = trip;
  const onStarted = (): void => setPanel(null);
  const onClose = (): void => setPanel(panel.editor ?? null);

  if (request.kind === 'sendBoat') {
    return (
      <SendBoatCard
        {...{trip, request, onStarted, onClose}}
        onChange={changed => setPanel({...panel, request: changed})}
        onApproachAtCrosshair={() => trip.setApproach(viewport.getCentre())}
      />
    );
  }
  if (request.kind === 'survey') {
    return (
      <TripCard
        trip={trip}
        title={t(request.passes ? 'map.survey.continue' : 'map.survey.title')}
        onSpeedChange={speedMps =>
          setPanel({...panel, request: {...request, speedMps}})
        }
        footer={
          <StartTripButton
            {...{plan, isPlanning, onStarted}}
            kind="survey"
            icon="play"
            label={t('autopilot.startSurvey')}
          />
        }
        onClose={onClose}
      />
    );
  }
  return (
    <TripCard
      trip={trip}
      title={t('autopilot.return.title')}
      footer={
        <StartTripButton
          {...{plan, isPlanning, onStarted}}
          kind="return"
          icon="home-import-outline"
          label={t('autopilot.return.confirm')}
        />
      }
      onClose={onClose}
    />
  );
}
