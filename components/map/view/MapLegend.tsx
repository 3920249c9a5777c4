import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BandScale} from '../../../models/depthLayer';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {formatLevel} from '../content/formatLevel';
import type {DepthOverlay} from '../content/useDepthOverlay';
import {EstimateFill} from './EstimateFill';
import {MAX_LABEL_FONT_SCALE} from './labelMetrics';

const MAX_TICK_COUNT = 5;
const TICK_STEPS = [1, 2, 4, 5, 10, 20];
const TICK_WIDTH_DP = 40;
const LEGEND_WIDTH_DP = 232;
/** A band that is dark enough to show the hatching. */
const ESTIMATE_SWATCH_FRACTIONS = {depth: 0.75, hardness: 0.25};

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

interface LegendNote {
  text: string;
  accessibilityLabel?: string;
  swatchColor?: string;
  isEstimate?: boolean;
}

interface LegendContent {
  accessibilityLabel: string;
  colors: string[];
  /** Names the two ends of the bar, in place of depth ticks. */
  endLabels?: string[];
  /** What the bar alone does not say. */
  notes: LegendNote[];
}

function useLegendContent(
  overlay: DepthOverlay | null,
  {levels, interval, colors}: BandScale,
): LegendContent {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const notes: LegendNote[] = [];
  if (overlay?.layer.tiles.some(tile => tile.interpolatedAreas.length > 0)) {
    const fraction =
      ESTIMATE_SWATCH_FRACTIONS[
        overlay.kind === 'hardness' ? 'hardness' : 'depth'
      ];
    notes.push({
      text: t('map.legend.estimated'),
      accessibilityLabel: t('map.legend.estimatedLabel'),
      swatchColor: colors[Math.floor(colors.length * fraction)],
      isEstimate: true,
    });
  }
  if (overlay?.levelM) {
    const level = formatter.formatWaterLevel(overlay.levelM);
    notes.push({text: t('map.legend.today', {level})});
  }
  if (overlay?.kind === 'hardness') {
    return {
      accessibilityLabel: t('map.legend.hardness'),
      colors,
      endLabels: [t('map.legend.soft'), t('map.legend.hard')],
      notes,
    };
  }
  if (overlay?.kind === 'weed') {
    const [noEchoesColor, weedFreeColor, ...weedColors] = colors;
    const from = formatter.formatDepth(interval);
    const to = formatter.formatDepth(levels[levels.length - 1]);
    return {
      accessibilityLabel: t('map.legend.weed', {from, to}),
      colors: weedColors,
      endLabels: [t('map.weed.height', {height: from}), `${to}+`],
      notes: [
        {text: t('map.weed.none'), swatchColor: weedFreeColor},
        {text: t('map.weed.noEchoes'), swatchColor: noEchoesColor},
        ...notes,
      ],
    };
  }
  const accessibilityLabel = t('map.legend.depth', {
    from: formatter.formatDepth(levels[0]),
    to: formatter.formatDepth(levels[0] + levels.length * interval),
  });
  return {accessibilityLabel, colors, notes};
}

function Note({
  text,
  swatchColor,
  isEstimate,
  isAlwaysHatched,
}: LegendNote & {isAlwaysHatched: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      {swatchColor !== undefined && (
        <View style={[styles.swatch, {backgroundColor: swatchColor}]}>
          {isEstimate && <EstimateFill isAlwaysHatched={isAlwaysHatched} />}
        </View>
      )}
      <LegendText>{text}</LegendText>
    </View>
  );
}

export function MapLegend({
  overlay,
  scale,
  isAlwaysHatched = false,
  isCompact = false,
}: {
  /** Null when the scale is that of a track. */
  overlay: DepthOverlay | null;
  scale: BandScale;
  /** For a picture that the online map never draws. */
  isAlwaysHatched?: boolean;
  /** Leaves the notes to screen readers. */
  isCompact?: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const styles = useStyles();
  const {accessibilityLabel, colors, endLabels, notes} = useLegendContent(
    overlay,
    scale,
  );
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={[
        accessibilityLabel,
        ...notes.map(note => note.accessibilityLabel ?? note.text),
      ].join('. ')}
      style={[styles.legend, !endLabels && styles.depthLegend]}>
      {notes.length > 0 && !isCompact && (
        <View style={styles.notes}>
          {notes.map(note => (
            <Note key={note.text} {...note} isAlwaysHatched={isAlwaysHatched} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.scale}>
          <View style={styles.bar}>
            {colors.map((backgroundColor, index) => (
              <View key={index} style={[styles.step, {backgroundColor}]} />
            ))}
          </View>
          <View style={[styles.ticks, endLabels && styles.endLabels]}>
            {endLabels?.map(label => (
              <LegendText key={label}>{label}</LegendText>
            )) ??
              listTicks(scale).map(({levelM, fraction}) => (
                <View
                  key={levelM}
                  style={[styles.tick, {left: `${fraction * 100}%`}]}>
                  <LegendText>{formatLevel(levelM, formatter)}</LegendText>
                </View>
              ))}
          </View>
        </View>
        {!endLabels && <LegendText>{formatter.depthUnit}</LegendText>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  legend: {
    width: LEGEND_WIDTH_DP,
    maxWidth: '100%',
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
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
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
  ticks: {minHeight: 14, flexDirection: 'row'},
  endLabels: {justifyContent: 'space-between'},
  // The margins cancel the width, so each tick starts at the row's left edge and still sets its height.
  tick: {
    width: TICK_WIDTH_DP,
    marginHorizontal: -TICK_WIDTH_DP / 2,
    alignItems: 'center',
  },
  text: {flexShrink: 1, fontSize: 11, lineHeight: 13, fontWeight: '600'},
}));
