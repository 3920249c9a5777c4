import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SURVEY_SPACINGS_M, type SurveyResult} from '../../../models/survey';
import {SurveyButton} from '../../autopilot/SurveyButton';
import {Button} from '../../generic/buttons/Button';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {NewWaterSheet} from '../overview/NewWaterSheet';
import {
  DraftPoints,
  SelectedPointActions,
  UndoButton,
  type DraftProps,
} from './DraftPoints';
import {PanelCard} from './PanelCard';
import {PanelText} from './PanelText';

const MIN_CORNER_COUNT = 3;

interface SurveyEditorProps extends DraftProps {
  survey: SurveyResult;
  spacingM: number;
  hasWater: boolean;
  onSpacingChange(spacingM: number): void;
  onStarted(): void;
  onClose(): void;
}

export function SurveyEditor({
  survey,
  spacingM,
  hasWater,
  onSpacingChange,
  onStarted,
  onClose,
  ...draftProps
}: SurveyEditorProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isNamingWater, setIsNamingWater] = useState(false);
  const {points, selectedIndex} = draftProps.draft;
  const hasArea = points.length >= MIN_CORNER_COUNT;

  const summary =
    survey.plan &&
    t('map.survey.summary', {
      count: survey.plan.passes.length,
      spacing: formatter.formatDistance(spacingM),
      distance: formatter.formatDistance(survey.plan.lengthM),
    });
  const renderStart = (): ReactElement => {
    if (hasArea && survey.problem !== null) {
      const minSpacingM = 'minSpacingM' in survey ? survey.minSpacingM : null;
      const spacing = formatter.formatDistance(minSpacingM);
      return (
        <PanelText color="warning">
          {t(`map.survey.${survey.problem}`, {spacing})}
        </PanelText>
      );
    }
    return hasWater || !hasArea ? (
      <SurveyButton plan={survey.plan} onStarted={onStarted} />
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
        summary ?? t(hasArea ? 'map.survey.spacing' : 'map.survey.hint')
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
          {renderStart()}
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
