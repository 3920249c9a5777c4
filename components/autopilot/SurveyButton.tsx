import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {SurveyPath} from '../../models/survey';
import {useServices} from '../generic/hooks/useServices';
import {MissionButton} from './MissionButton';
import {useBoatCommand} from './useBoatCommand';

interface SurveyButtonProps {
  /** Null disables the button; the caller says why. */
  plan: SurveyPath | null;
  onStarted?(): void;
}

export function SurveyButton({
  plan,
  onStarted,
}: SurveyButtonProps): ReactElement {
  const {t} = useTranslation();
  const {missions} = useServices();
  const runCommand = useBoatCommand();
  return (
    <MissionButton
      kind="survey"
      icon="play"
      label={t('autopilot.startSurvey')}
      disabled={!plan}
      onPress={() =>
        plan && runCommand(() => missions.survey(plan).then(onStarted))
      }
    />
  );
}
