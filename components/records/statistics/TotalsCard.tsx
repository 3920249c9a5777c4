import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CatchTotals} from '../../../models/catchStatistics';
import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';

interface TotalsCardProps {
  totals: CatchTotals;
  onOpenList(): void;
}

export function TotalsCard({
  totals,
  onOpenList,
}: TotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const countText = t('records.totals.catches', {count: totals.catchCount});
  const totalText =
    totals.totalWeightKg === null
      ? undefined
      : t('catches.statistics.totalWeight', {
          weight: formatter.formatWeight(totals.totalWeightKg),
        });
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel={countText}
        aria-valuetext={totalText}
        accessibilityHint={t('catches.statistics.showList')}
        onPress={onOpenList}
        style={styles.header}>
        <Icon name="fish" size={36} color="onNavigationBar" />
        <View style={styles.text}>
          <AppText variant="title" color="onNavigationBar">
            {countText}
          </AppText>
          {totalText && (
            <AppText color="onNavigationBarMuted">{totalText}</AppText>
          )}
        </View>
        <Icon name="chevron-right" color="onNavigationBar" />
      </Touchable>
      {totals.totalWeightKg !== null && (
        <StatRow
          stats={(['mean', 'max'] as const).map(name => ({
            label: t(`catches.statistics.${name}`),
            value: formatter.formatWeight(totals[`${name}WeightKg`]),
          }))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.navigationBar,
  },
  text: {flex: 1},
}));
