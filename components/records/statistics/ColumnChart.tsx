import {ticks} from 'd3-array';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {type Bar, getBarStyle, getMaxCount} from './bars';

const PLOT_HEIGHT = 112;
const AXIS_WIDTH = 32;
const TICK_COUNT = 3;

interface ColumnChartProps {
  bars: readonly Bar[];
  /** One below each bar, or fewer, which then mark the starts of equal spans. */
  axisLabels: readonly string[];
}

export function ColumnChart({
  bars,
  axisLabels,
}: ColumnChartProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const maxCount = getMaxCount(bars);
  const description = bars
    .filter(bar => bar.catchCount > 0)
    .map(bar => `${bar.name}: ${bar.catchCount}`)
    .join(', ');
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={description}>
      <View style={styles.plot}>
        {ticks(0, maxCount, Math.min(TICK_COUNT, maxCount)).map(tick => (
          <View
            key={tick}
            style={[
              styles.gridLine,
              {bottom: (PLOT_HEIGHT * tick) / maxCount},
            ]}>
            <AppText
              variant="caption"
              color="secondaryText"
              align="right"
              allowFontScaling={false}>
              {tick > 0 && formatter.formatNumber(tick)}
            </AppText>
          </View>
        ))}
        {bars.map(({catchCount}, index) => (
          <View
            key={index}
            style={[styles.bar, getBarStyle('height', catchCount, maxCount)]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color="secondaryText"
            align={axisLabels.length === bars.length ? 'center' : 'left'}
            maxFontSizeMultiplier={1.3}
            style={styles.axisLabel}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    marginTop: SPACING.lg,
    paddingRight: AXIS_WIDTH,
  },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
  axis: {
    flexDirection: 'row',
    paddingTop: SPACING.xs,
    paddingRight: AXIS_WIDTH,
  },
  axisLabel: {flex: 1},
}));
