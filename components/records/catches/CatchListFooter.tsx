import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RecordFilter} from '../../../services/database/RecordTable';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {AppText} from '../../generic/display/AppText';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useCatchTotals} from '../../queries/useCatchTotals';

interface CatchListFooterProps {
  filter: RecordFilter;
  totalCount: number;
}

/** The totals of the listed catches, and the button that adds one. */
export function CatchListFooter({
  filter,
  totalCount,
}: CatchListFooterProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {totalWeightKg = null, maxWeightKg = null} =
    useCatchTotals(filter) ?? {};
  return (
    <View style={styles.footer}>
      <View style={styles.totals}>
        <AppText variant="label">
          {joinDetails(
            t('records.totals.catches', {count: totalCount}),
            totalWeightKg !== null && formatter.formatWeight(totalWeightKg),
          )}
        </AppText>
        {maxWeightKg !== null && (
          <AppText variant="caption" color="secondaryText">
            {t('catches.best', {weight: formatter.formatWeight(maxWeightKg)})}
          </AppText>
        )}
      </View>
      <RoundButton
        icon="plus"
        variant="plain"
        color="onAccent"
        accessibilityLabel={t('catches.add')}
        onPress={() => navigation.navigate('CatchAdd')}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  totals: {flex: 1},
  addButton: {backgroundColor: colors.accent},
}));
