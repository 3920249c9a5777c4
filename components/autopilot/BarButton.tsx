import type {ReactElement} from 'react';

import {
  createThemedStyles,
  DRIVING_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../stylesheets';
import {GestureTouchable} from '../generic/buttons/GestureTouchable';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';

interface BarButtonProps {
  label: string;
  icon?: IconName;
  /** Leaves `label` to the screen reader. */
  isIconOnly?: boolean;
  isDanger?: boolean;
  onPress(): void;
}

export function BarButton({
  label,
  icon,
  isIconOnly = false,
  isDanger = false,
  onPress,
}: BarButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDanger ? 'onAccent' : 'text';
  return (
    <GestureTouchable
      accessibilityLabel={label}
      onPress={onPress}
      containerStyle={
        !isIconOnly && (isDanger ? styles.growing : styles.flexible)
      }
      style={[styles.button, isDanger && styles.dangerButton]}>
      {icon && <Icon name={icon} size={28} color={color} />}
      {!isIconOnly && (
        <AppText
          variant={isDanger ? 'strong' : 'label'}
          color={color}
          align="center"
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </GestureTouchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // Stop keeps its width; a button beside it wraps its label instead.
  growing: {flexGrow: 1},
  flexible: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  label: {flexShrink: 1},
  button: {
    flexDirection: 'row',
    gap: SPACING.xs,
    minWidth: DRIVING_TOUCH_TARGET,
    minHeight: DRIVING_TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.raisedSurface,
  },
  dangerButton: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderColor: colors.danger,
    backgroundColor: colors.danger,
  },
}));
