import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Pressable, type PressableProps} from 'react-native-gesture-handler';

import {DISABLED_OPACITY, PRESSED_OPACITY} from '../../stylesheets';

export interface GestureTouchableProps extends Pick<
  PressableProps,
  'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  accessibilityLabel: string;
  onPress(): void;
  /** Makes it a toggle button. */
  checked?: boolean;
  disabled?: boolean;
  /** Size and position; `style` draws the button. */
  containerStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPressed: boolean) => ReactNode);
}

/**
 * A button that takes a second finger while the first is on the joystick.
 * React Native's own buttons cannot: an active gesture cancels all their touches.
 */
export function GestureTouchable({
  onPress,
  checked,
  disabled = false,
  containerStyle,
  style,
  children,
  ...accessibilityProps
}: GestureTouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      // The native button is no View, so nothing converts its aria props to this one.
      accessibilityState={{checked, disabled}}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={() => onPress()}
      style={containerStyle}
      {...accessibilityProps}>
      {({pressed}) => (
        <View
          style={[
            styles.content,
            style,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}>
          {typeof children === 'function' ? children(pressed) : children}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
