import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {OpenMissionState} from '../../models/missionState';
import {getFreshPosition} from '../../services/connection/selectors';
import {AppText} from '../generic/display/AppText';
import {ProgressBar} from '../generic/display/ProgressBar';
import {useAnnouncement} from '../generic/hooks/useAnnouncement';
import {useFormatter} from '../generic/hooks/useFormatter';
import {getMissionTitle, getRemainingText} from './missionText';
import {useBoat} from './useBoat';

/** The summary has about 140 dp beside the buttons of a small phone. */
const MAX_FONT_SCALE = 1.15;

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
      <AppText
        variant="label"
        numberOfLines={progress ? 2 : 3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      {progress && (
        <ProgressBar
          progress={progress.fraction}
          accessibilityLabel={t('autopilot.progress')}
        />
      )}
      {progress && hasFix && (
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getRemainingText(t, formatter, progress)}
        </AppText>
      )}
      {!hasFix && (
        <AppText
          variant="caption"
          color="warning"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('autopilot.noFix')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({title: {lineHeight: 17}});
