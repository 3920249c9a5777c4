import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {
  createThemedStyles,
  type ThemeColors,
  TOUCH_TARGET,
} from '../../../stylesheets';
import {Icon, type IconName} from '../display/Icon';
import {Touchable} from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** `floating` sits over a picture; `plain` has no fill. */
  variant?: 'floating' | 'plain';
  color?: keyof ThemeColors;
  selected?: boolean;
  disabled?: boolean;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  onPress,
  variant = 'floating',
  color = 'text',
  selected,
  size = TOUCH_TARGET,
  style,
  ...touchableProps
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={selected}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size, borderRadius: size / 2},
        variant === 'floating' && styles.floating,
        selected && styles.selected,
        style,
      ]}
      {...touchableProps}>
      <Icon name={icon} size={size / 2} color={selected ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {alignItems: 'center', justifyContent: 'center'},
  floating: {
    backgroundColor: colors.overlay,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  selected: {backgroundColor: colors.accent},
}));
