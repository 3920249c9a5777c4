import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Banner} from '../../generic/Banner';
import {ProgressBar} from '../../generic/ProgressBar';
import {StatRow} from '../../generic/StatRow';
import {useFormat} from '../../generic/useFormat';
import {useDepthMap} from '../scans/useDepthMap';

/** The figures of a water's depth map, or why there are none yet. */
export function SurveySummary({waterId}: {waterId: string}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {map, status, progress, retry} = useDepthMap(waterId);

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
        {label: t('records.waters.area'), value: format.area(map.areaM2)},
        {
          label: t('records.waters.deepest'),
          value: format.depth(map.deepestPoint.depthM),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm, paddingVertical: SPACING.lg},
});
