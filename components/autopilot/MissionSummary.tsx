import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OpenMissionState} from '../../models/missionState';
import {getFreshPosition} from '../../services/connection/selectors';
import {AppText} from '../generic/AppText';
import {ProgressBar} from '../generic/ProgressBar';
import {useAnnouncement} from '../generic/useAnnouncement';
import {useFormat} from '../generic/useFormat';
import {getMissionTitle, getRemainingText} from './missionText';
import {useBoat} from './useBoat';

export function MissionSummary({
  state,
}: {
  state: OpenMissionState;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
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
          {getRemainingText(t, format, progress)}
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
