import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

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
export function listTicks({levels, interval}: BandScale): {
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

/** What the colours alone do not say. */
function useLegendNotes(overlay: DepthOverlay | null): {
  estimated: string | null;
  level: string | null;
} {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const hasEstimates = overlay?.layer.tiles.some(
    tile => tile.interpolatedAreas.length > 0,
  );
  return {
    estimated: hasEstimates ? t('map.legend.estimated') : null,
    level: overlay?.levelM
      ? t('map.legend.today', {
          level: formatter.formatWaterLevel(overlay.levelM),
        })
      : null,
  };
}

export function MapLegend({
  overlay,
  scale,
}: {
  /** Null when the scale is that of a track. */
  overlay: DepthOverlay | null;
  scale: BandScale;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const {levels, interval, colors} = scale;
  const isDepth = overlay?.kind !== 'hardness';
  const {estimated, level} = useLegendNotes(overlay);
  const depthLabel = t('map.legend.depth', {
    from: formatter.formatDepth(levels[0]),
    to: formatter.formatDepth(levels[0] + levels.length * interval),
  });
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={[
        isDepth ? depthLabel : t('map.legend.hardness'),
        estimated && t('map.legend.estimatedLabel'),
        level,
      ]
        .filter(Boolean)
        .join('. ')}
      style={[styles.legend, isDepth && styles.depthLegend]}>
      {(estimated ?? level) !== null && (
        <View style={styles.notes}>
          {estimated !== null && (
            <View style={styles.note}>
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: colors[Math.floor(colors.length / 2)]},
                ]}>
                <View
                  style={[
                    styles.step,
                    {backgroundColor: overlay?.layer.interpolatedColor},
                  ]}
                />
              </View>
              <LegendText>{estimated}</LegendText>
            </View>
          )}
          {level !== null && <LegendText>{level}</LegendText>}
        </View>
      )}
      <View style={styles.row}>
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
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  legend: {
    width: LEGEND_WIDTH_DP,
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: SPACING.sm,
    backgroundColor: colors.overlay,
  },
  depthLegend: {paddingLeft: SPACING.lg},
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  note: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  swatch: {
    width: 16,
    height: 10,
    borderRadius: 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.secondaryText,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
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
