import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {
  applyDepthOffset,
  getDepthOffsetM,
  type Scan,
} from '../../../../models/scan';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../../stylesheets';
import {AppText} from '../../../generic/display/AppText';
import {useFormatter} from '../../../generic/hooks/useFormatter';
import {getScanTitle} from '../scanText';
import {LINE_WIDTH, type LineStyle} from './ChartLine';

const SWATCH_WIDTH = 32;
const SWATCH_HEIGHT = 8;

interface ComparedScanProps {
  letter: 'A' | 'B';
  scan: Scan;
  lineStyle: LineStyle;
  cursorDepthM: number | null;
}

/** One scan's legend entry: its line, its depth at the cursor and its statistics. */
export function ComparedScan({
  letter,
  scan,
  lineStyle,
  cursorDepthM,
}: ComparedScanProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {colors} = useTheme();
  const statistics = [
    {label: t('records.scan.min'), depthM: scan.minDepthM},
    {label: t('records.scan.average'), depthM: scan.avgDepthM},
    {label: t('records.scan.max'), depthM: scan.maxDepthM},
  ];
  return (
    <View accessible style={styles.card}>
      <View style={styles.legend}>
        <AppText variant="strong" color={lineStyle.color}>
          {letter}
        </AppText>
        <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
          <Line
            x1={0}
            x2={SWATCH_WIDTH}
            y1={SWATCH_HEIGHT / 2}
            y2={SWATCH_HEIGHT / 2}
            stroke={colors[lineStyle.color]}
            strokeWidth={LINE_WIDTH + 1}
            strokeDasharray={lineStyle.dashes}
          />
        </Svg>
        <AppText variant="reading" align="right" style={styles.cursorDepth}>
          {formatter.formatDepth(cursorDepthM)}
        </AppText>
      </View>
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={2}>
          {getScanTitle(formatter, scan)}
        </AppText>
        {scan.name !== '' && (
          <AppText variant="caption" color="secondaryText">
            {formatter.formatDate(scan.startedAt)}
          </AppText>
        )}
      </View>
      <View style={styles.statistics}>
        {statistics.map(({label, depthM}) => (
          <View key={label} style={styles.statistic}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.statisticLabel}>
              {label}
            </AppText>
            <AppText variant="label" style={styles.value}>
              {formatter.formatDepth(
                depthM === null
                  ? null
                  : applyDepthOffset(depthM, getDepthOffsetM(scan)),
              )}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  cursorDepth: {flexGrow: 1},
  heading: {flexGrow: 1},
  statistics: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  statistic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  statisticLabel: {flexGrow: 1},
  value: {fontVariant: ['tabular-nums']},
}));
