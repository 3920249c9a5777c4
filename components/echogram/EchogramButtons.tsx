import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  createThemedStyles,
  SPACING,
  TOUCH_TARGET,
  useTheme,
  type ThemeColors,
} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {GestureTouchable} from '../generic/GestureTouchable';
import {Icon, type IconName} from '../generic/Icon';
import {HARDNESS_STRIP_HEIGHT} from './echogramLayout';

interface EchogramButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** Shown beside the icon. */
  text?: string;
  color?: keyof ThemeColors;
  /** Fills the button with `color`. */
  isActive?: boolean;
  disabled?: boolean;
}

/** A round translucent button that also works while a finger is on the joystick. */
export function EchogramButton({
  icon,
  text,
  color = 'text',
  isActive = false,
  ...touchableProps
}: EchogramButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const contentColor = isActive ? 'onAccent' : color;
  return (
    <GestureTouchable
      style={[styles.button, isActive && {backgroundColor: colors[color]}]}
      {...touchableProps}>
      <Icon name={icon} color={contentColor} />
      {text !== undefined && (
        <AppText
          variant="strong"
          color={contentColor}
          maxFontSizeMultiplier={1.2}
          style={styles.text}>
          {text}
        </AppText>
      )}
    </GestureTouchable>
  );
}

/** The row of buttons along the bottom of an echogram. */
export function EchogramButtonRow({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: HARDNESS_STRIP_HEIGHT + SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.overlay,
  },
  text: {paddingRight: SPACING.sm, fontVariant: ['tabular-nums']},
}));
