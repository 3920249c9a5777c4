import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {ProgressBar} from '../../generic/display/ProgressBar';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {Banner} from '../../generic/states/Banner';
import {useDepthMap} from '../../queries/useDepthMap';

/** The statistics of a water's depth map, or why there are none yet. */
export function SurveySummary({waterId}: {waterId: string}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {map, status, progress, todayLevelM, retry} = useDepthMap(waterId);

  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        message={t('map.notices.buildFailed')}
        action={{label: t('common.retry'), onPress: retry}}
      />
    );
  }
  if (status === 'building') {
    const label = t('map.notices.building', {
      percent: Math.round(progress * 100),
    });
    return (
      <View style={styles.progress}>
        <AppText color="secondaryText">{label}</AppText>
        <ProgressBar progress={progress} accessibilityLabel={label} />
      </View>
    );
  }
  if (!map) {
    return <Banner icon="radar" message={t('records.waters.notSurveyed')} />;
  }
  return (
    <StatRow
      stats={[
        {
          label: t('records.waters.area'),
          value: formatter.formatArea(map.areaM2),
        },
        {
          label: t('records.waters.deepest'),
          value: formatter.formatDepth(map.deepestPoint.depthM),
        },
        ...(todayLevelM === null
          ? []
          : [
              {
                label: t('records.waters.levelToday'),
                value: formatter.formatWaterLevel(todayLevelM),
              },
            ]),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm, paddingVertical: SPACING.lg},
});
