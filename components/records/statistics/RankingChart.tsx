import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CatchGroup} from '../../../models/catchStatistics';
import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {getBarStyle} from './bars';
import {ChartCard} from './ChartCard';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

interface RankingChartProps {
  icon: IconName;
  title: string;
  /** The highest count first. */
  groups: readonly CatchGroup[];
  onSelect?(key: string): void;
}

/** Null without a group. */
export function RankingChart({
  icon,
  title,
  groups,
  onSelect,
}: RankingChartProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (groups.length === 0) {
    return null;
  }
  return (
    <ChartCard icon={icon} title={title}>
      <View>
        {groups.slice(0, rowCount).map(group => {
          const bar = (
            <GroupBar group={group} maxCount={groups[0].catchCount} />
          );
          return onSelect ? (
            <Touchable
              key={group.key}
              accessibilityLabel={group.name}
              aria-valuetext={t('records.totals.catches', {
                count: group.catchCount,
              })}
              onPress={() => onSelect(group.key)}
              style={styles.row}>
              {bar}
              <Icon name="chevron-right" size={20} color="secondaryText" />
            </Touchable>
          ) : (
            <View key={group.key} accessible style={styles.row}>
              {bar}
            </View>
          );
        })}
        {groups.length > rowCount && (
          <Button
            variant="text"
            label={t('catches.statistics.showMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </View>
    </ChartCard>
  );
}

function GroupBar({
  group: {name, catchCount, maxWeightKg},
  maxCount,
}: {
  group: CatchGroup;
  maxCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <View style={styles.group}>
      <View style={styles.labels}>
        <View style={styles.names}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          {maxWeightKg !== null && (
            <AppText variant="caption" color="secondaryText">
              {t('catches.best', {weight: formatter.formatWeight(maxWeightKg)})}
            </AppText>
          )}
        </View>
        <AppText variant="strong">{formatter.formatNumber(catchCount)}</AppText>
      </View>
      <View style={[styles.bar, getBarStyle('width', catchCount, maxCount)]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  group: {flex: 1, gap: SPACING.xs},
  labels: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  name: {flexShrink: 1},
  bar: {
    height: SPACING.sm,
    borderRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
}));
