import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BandScale} from '../../../models/depthLayer';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {formatLevel} from '../content/formatLevel';
import type {DepthOverlay} from '../content/useDepthOverlay';
import {MAX_LABEL_FONT_SCALE} from './labelMetrics';

const MAX_TICK_COUNT = 5;
const TICK_STEPS = [1, 2, 4, 5, 10, 20];
const TICK_WIDTH_DP = 40;
const LEGEND_WIDTH_DP = 232;

/** The band edges to label: multiples of a round number of intervals, as fractions of the bar. */
function listTicks({levels, interval}: BandScale): {
  levelM: number;
  fraction: number;
}[] {
  const firstIndex = Math.round(levels[0] / interval);
  const step =
    TICK_STEPS.find(count => levels.length / count < MAX_TICK_COUNT) ??
    levels.length;
  return [...levels, levels[0] + levels.length * interval]
    .map((levelM, index) => ({levelM, fraction: index / levels.length}))
    .filter((_, index) => (firstIndex + index) % step === 0);
}

function LegendText({children}: {children: string}): ReactElement {
  const styles = useStyles();
  return (
    <AppText maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.text}>
      {children}
    </AppText>
  );
}

export function MapLegend({
  kind,
  scale,
}: {
  kind: DepthOverlay['kind'];
  scale: BandScale;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const {levels, interval, colors} = scale;
  const isDepth = kind === 'depth';
  const depthLabel = t('map.legend.depth', {
    from: formatter.formatDepth(levels[0]),
    to: formatter.formatDepth(levels[0] + levels.length * interval),
  });
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={isDepth ? depthLabel : t('map.legend.hardness')}
      style={[styles.legend, isDepth && styles.depthLegend]}>
      <View style={styles.scale}>
        <View style={styles.bar}>
          {colors.map((backgroundColor, index) => (
            <View key={index} style={[styles.step, {backgroundColor}]} />
          ))}
        </View>
        {isDepth ? (
          <View style={styles.ticks}>
            {listTicks(scale).map(({levelM, fraction}) => (
              <View
                key={levelM}
                style={[styles.tick, {left: `${fraction * 100}%`}]}>
                <LegendText>{formatLevel(levelM, formatter)}</LegendText>
              </View>
            ))}
          </View>
        ) : (
          <View style={styles.ticks}>
            <LegendText>{t('map.legend.soft')}</LegendText>
            <LegendText>{t('map.legend.hard')}</LegendText>
          </View>
        )}
      </View>
      {isDepth && <LegendText>{formatter.depthUnit}</LegendText>}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  legend: {
    width: LEGEND_WIDTH_DP,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: SPACING.sm,
    backgroundColor: colors.overlay,
  },
  depthLegend: {paddingLeft: SPACING.lg},
  scale: {flex: 1, gap: 1},
  bar: {height: 10, flexDirection: 'row', borderRadius: 2, overflow: 'hidden'},
  step: {flex: 1},
  ticks: {minHeight: 14, flexDirection: 'row', justifyContent: 'space-between'},
  tick: {
    position: 'absolute',
    width: TICK_WIDTH_DP,
    marginLeft: -TICK_WIDTH_DP / 2,
    alignItems: 'center',
  },
  text: {fontSize: 11, lineHeight: 13, fontWeight: '600'},
}));
