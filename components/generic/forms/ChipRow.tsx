import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../display/AppText';

interface ChipRowProps<Value> {
  options: readonly {value: NoInfer<Value>; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice among any number of options, in one line that scrolls to the edges of the page. */
export function ChipRow<Value>({
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      accessibilityRole="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexGrow: 0, marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  target: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  selectedChip: {backgroundColor: colors.accent},
}));
