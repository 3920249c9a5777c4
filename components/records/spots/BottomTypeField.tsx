import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BOTTOM_TYPES, type BottomType} from '../../../models/spot';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';

interface BottomTypeFieldProps {
  value: BottomType | null;
  onChange(value: BottomType | null): void;
}

/** A second tap clears the choice. */
export function BottomTypeField({
  value,
  onChange,
}: BottomTypeFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="accent">
        {t('records.spot.bottom')}
      </AppText>
      <View accessibilityRole="radiogroup" style={styles.options}>
        {BOTTOM_TYPES.map(bottomType => {
          const isSelected = bottomType === value;
          const label = t(`records.spot.bottomTypes.${bottomType}`);
          return (
            <Touchable
              key={bottomType}
              accessibilityRole="radio"
              accessibilityLabel={label}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : bottomType)}
              style={[styles.option, isSelected && styles.selectedOption]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: SPACING.xs},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  selectedOption: {backgroundColor: colors.accent},
}));
