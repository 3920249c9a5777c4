import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
} from '../../../stylesheets';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';

/** With more, the labels fit 360 dp at 130% text size only in the compact style. */
const MAX_REGULAR_OPTION_COUNT = 4;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<NoInfer<Value>>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Pads the labels of a control that is only as wide as its content. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isInline = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = options.length > MAX_REGULAR_OPTION_COUNT;
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'secondaryText';
        return (
          <Touchable
            key={option.label}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isInline && styles.inlineSegment,
              isCompact && styles.compactSegment,
              isSelected && styles.selectedSegment,
            ]}>
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <AppText
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={isCompact ? 1.15 : 1.3}
              style={isCompact && styles.compactLabel}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS,
  },
  inlineSegment: {paddingHorizontal: SPACING.sm},
  compactSegment: {paddingHorizontal: 2},
  compactLabel: {fontSize: TYPOGRAPHY.caption.fontSize},
  selectedSegment: {backgroundColor: colors.accent},
}));
