import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {ActivityIndicator, TouchableRipple} from 'react-native-paper';

import {
  DISABLED_OPACITY,
  RADIUS,
  SPACING,
  type ThemeColors,
  TOUCH_TARGET,
  useTheme,
  withOpacity,
} from '../../../stylesheets';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';

const VARIANTS = {
  primary: {tint: 'accent', fillOpacity: 1},
  secondary: {tint: 'accent', fillOpacity: 0.1},
  text: {tint: 'accent', fillOpacity: 0},
  danger: {tint: 'danger', fillOpacity: 1},
  dangerSecondary: {tint: 'danger', fillOpacity: 0.08},
} satisfies Record<string, {tint: keyof ThemeColors; fillOpacity: number}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own Button cuts its label to one line, which German at large text sizes does not fit. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {tint, fillOpacity} = VARIANTS[variant];
  const contentColor = fillOpacity === 1 ? 'onAccent' : tint;
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: withOpacity(colors[tint], fillOpacity)},
        disabled && styles.disabled,
        style,
      ]}>
      <>
        {loading && (
          <ActivityIndicator size={18} color={colors[contentColor]} />
        )}
        {icon && !loading && (
          <Icon name={icon} size={20} color={contentColor} />
        )}
        <AppText
          variant="strong"
          color={contentColor}
          align="center"
          style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
  },
  disabled: {opacity: DISABLED_OPACITY},
  label: {flexShrink: 1},
});
