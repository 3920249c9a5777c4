import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RecordFilter} from '../../../services/database/RecordTable';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {useRecord} from '../../queries/useRecord';
import {useWaterName} from '../../queries/useWaters';

interface FilterButtonsProps {
  filter: RecordFilter;
  onChange(changes: RecordFilter): void;
}

/** One button for each filter that is set, which clears it. */
export function FilterButtons({
  filter,
  onChange,
}: FilterButtonsProps): ReactElement | null {
  const {t} = useTranslation();
  const waterName = useWaterName(filter.waterId);
  const spot = useRecord('spots', filter.spotId ?? null);
  const buttons = (
    [
      ['waterId', waterName ?? t('records.noWater'), t('records.allWaters')],
      ['spotId', spot?.name ?? t('catches.spot'), t('catches.allSpots')],
      ['year', String(filter.year), t('catches.allYears')],
    ] as const
  ).filter(([name]) => filter[name] !== undefined);
  if (buttons.length === 0) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {buttons.map(([name, label, clearLabel]) => (
        <Button
          key={name}
          variant="secondary"
          icon="close"
          label={label}
          accessibilityLabel={clearLabel}
          onPress={() => onChange({[name]: undefined})}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {maxWidth: '100%'},
});
