import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING, TOUCH_TARGET} from '../../stylesheets';
import {Touchable} from '../generic/buttons/Touchable';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useOpenTab} from '../generic/hooks/useOpenTab';
import {useCatchTotals} from '../queries/useCatchTotals';

/** One line with a spot's count and best weight, which opens its catches. Null while it has none. */
export function SpotCatches({spotId}: {spotId: string}): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const totals = useCatchTotals({spotId});
  if (!totals?.catchCount) {
    return null;
  }
  const countText = t('records.totals.catches', {count: totals.catchCount});
  const bestText =
    totals.maxWeightKg === null
      ? undefined
      : t('catches.best', {weight: formatter.formatWeight(totals.maxWeightKg)});
  return (
    <Touchable
      accessibilityLabel={countText}
      accessibilityHint={bestText}
      onPress={() =>
        openTab('RecordsTab', {
          screen: 'RecordList',
          params: {kind: 'catches', spotId},
        })
      }
      style={styles.row}>
      <Icon name="fish" color="accent" />
      <AppText variant="strong">{countText}</AppText>
      <AppText
        variant="detail"
        color="secondaryText"
        align="right"
        style={styles.best}>
        {bestText}
      </AppText>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  best: {flex: 1},
});
