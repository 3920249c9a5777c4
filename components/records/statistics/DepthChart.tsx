import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createDepthBands,
  type DepthCount,
} from '../../../models/catchStatistics';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {findPeakName, getBarStyle, getMaxCount} from './bars';
import {ChartCard} from './ChartCard';

/** One bar for each band, from the shallowest down. Null when no catch has a depth. */
export function DepthChart({
  counts,
}: {
  counts: readonly DepthCount[];
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const bands = createDepthBands(counts, formatter.depthUnit);
  if (bands.length === 0) {
    return null;
  }
  const fractionDigits = Number.isInteger(bands[0].to - bands[0].from) ? 0 : 1;
  const bars = bands.map(({from, to, catchCount}) => ({
    name: `${formatter.formatNumber(from, fractionDigits)}–${formatter.formatQuantity(to, formatter.depthUnit, fractionDigits)}`,
    catchCount,
  }));
  const maxCount = getMaxCount(bars);
  return (
    <ChartCard
      icon="arrow-collapse-down"
      title={t('catches.statistics.byDepth')}
      peakName={findPeakName(bars)}>
      <View style={styles.bands}>
        {bars.map(({name, catchCount}) => (
          <View key={name} accessible style={styles.band}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.name}>
              {name}
            </AppText>
            <View style={styles.track}>
              <View
                style={[styles.bar, getBarStyle('width', catchCount, maxCount)]}
              />
            </View>
            <AppText variant="label" align="right" style={styles.count}>
              {formatter.formatNumber(catchCount)}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bands: {gap: SPACING.xs},
  band: {flexDirection: 'row', alignItems: 'center'},
  name: {width: '32%', fontVariant: ['tabular-nums']},
  track: {flex: 1},
  bar: {
    height: SPACING.lg,
    borderTopRightRadius: SPACING.xs,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
  count: {minWidth: '14%', fontVariant: ['tabular-nums']},
}));
