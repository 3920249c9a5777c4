import {sum} from 'd3-array';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getDistanceM} from '../../../models/geometry';
import type {SurveyMissionRequest} from '../../../models/missionPlan';
import {
  countOpenPasses,
  SURVEY_SPACINGS_M,
} from '../../../models/surveyCoverage';
import {MissionButton} from '../../autopilot/MissionButton';
import {TripSummary} from '../../autopilot/TripSummary';
import {Button} from '../../generic/buttons/Button';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {Banner} from '../../generic/states/Banner';
import {NewWaterSheet} from '../../map/NewWaterSheet';
import type {TripPreview} from '../overview/useTripPreview';
import {
  DraftPoints,
  SelectedPointActions,
  UndoButton,
  type DraftProps,
} from './DraftPoints';
import {PanelCard} from './PanelCard';
import {PanelText} from './PanelText';

interface SurveyEditorProps extends DraftProps {
  trip: TripPreview;
  spacingM: number;
  waterId: string | null;
  onSpacingChange(spacingM: number): void;
  onPreview(request: SurveyMissionRequest): void;
  onClose(): void;
}

export function SurveyEditor({
  trip: {request, plan},
  spacingM,
  waterId,
  onSpacingChange,
  onPreview,
  onClose,
  ...draftProps
}: SurveyEditorProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isNamingWater, setIsNamingWater] = useState(false);
  const unfinishedSurvey = useStore(useServices().surveys.store, ({surveys}) =>
    surveys.find(survey => survey.waterId === waterId),
  );
  const {points, selectedIndex} = draftProps.draft;
  const newSurvey = request?.kind === 'survey' ? request : null;

  const passes = plan?.status === 'ok' ? plan.mission.passes : undefined;
  const summary =
    passes &&
    t('map.survey.summary', {
      count: passes.length,
      spacing: formatter.formatDistance(spacingM),
      distance: formatter.formatDistance(
        sum(passes, ({from, to}) => getDistanceM(from, to)),
      ),
    });
  const renderNextStep = (): ReactElement => {
    if (unfinishedSurvey && points.length === 0) {
      return (
        <Banner
          icon="progress-clock"
          message={t('map.survey.passesLeft', {
            count: countOpenPasses(unfinishedSurvey.passes),
            total: unfinishedSurvey.passes.length,
          })}
          action={{
            label: t('map.survey.continue'),
            onPress: () =>
              onPreview({...unfinishedSurvey, kind: 'survey', speedMps: null}),
          }}
        />
      );
    }
    if (plan?.status === 'refused') {
      return <TripSummary plan={plan} />;
    }
    return waterId !== null || !newSurvey ? (
      <MissionButton
        kind="survey"
        icon="map-marker-path"
        label={t('autopilot.preview.open')}
        disabled={!newSurvey}
        onPress={() => newSurvey && onPreview(newSurvey)}
      />
    ) : (
      <>
        <Button
          label={t('map.water.create')}
          onPress={() => setIsNamingWater(true)}
        />
        <PanelText>{t('map.survey.needsWater')}</PanelText>
      </>
    );
  };

  return (
    <PanelCard
      title={t('map.survey.title')}
      subtitle={
        summary ?? t(newSurvey ? 'map.survey.spacing' : 'map.survey.hint')
      }
      actions={<UndoButton {...draftProps} />}
      onClose={onClose}>
      <DraftPoints {...draftProps} pointName="corner" />
      {selectedIndex !== null && (
        <SelectedPointActions {...draftProps} index={selectedIndex} />
      )}
      {selectedIndex === null && (
        <>
          <SegmentedControl
            accessibilityLabel={t('map.survey.spacing')}
            options={SURVEY_SPACINGS_M.map(value => ({
              value,
              label: formatter.formatDistance(value),
            }))}
            value={spacingM}
            onChange={onSpacingChange}
          />
          {renderNextStep()}
        </>
      )}
      {isNamingWater && (
        <NewWaterSheet
          position={points[0]}
          onClose={() => setIsNamingWater(false)}
        />
      )}
    </PanelCard>
  );
}
