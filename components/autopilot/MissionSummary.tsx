import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OpenMissionState} from '../../models/missionState';
import {getFreshPosition} from '../../services/connection/selectors';
import {AppText} from '../generic/display/AppText';
import {ProgressBar} from '../generic/display/ProgressBar';
import {useAnnouncement} from '../generic/hooks/useAnnouncement';
import {useFormatter} from '../generic/hooks/useFormatter';
import {getMissionTitle, getRemainingText} from './missionText';
import {useBoat} from './useBoat';

export function MissionSummary({
  state,
}: {
  state: OpenMissionState;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const hasFix = useBoat(boat => getFreshPosition(boat) !== null);
  const {progress} = state;
  const title = getMissionTitle(t, state);
  useAnnouncement(title);
  return (
    <>
      <AppText variant="label" numberOfLines={progress ? 1 : 2}>
        {title}
      </AppText>
      {progress && (
        <ProgressBar
          progress={progress.fraction}
          accessibilityLabel={t('autopilot.progress')}
        />
      )}
      {progress && hasFix && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {getRemainingText(t, formatter, progress)}
        </AppText>
      )}
      {!hasFix && (
        <AppText variant="caption" color="warning" numberOfLines={1}>
          {t('autopilot.noFix')}
        </AppText>
      )}
    </>
  );
}
