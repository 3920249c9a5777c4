import {type ReactElement, type ReactNode, useState} from 'react';
import {
  type AccessibilityActionEvent,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {DISABLED_OPACITY, PRESSED_OPACITY} from '../../../stylesheets';

/** A slow press with cold hands is still a press. */
const MAX_PRESS_DURATION_MS = 60_000;

export interface GestureTouchableProps {
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress(): void;
  /** The screen reader's equivalent of holding the button. */
  onAccessibilityLongPress?(): void;
  /** Makes it a switch. */
  checked?: boolean;
  disabled?: boolean;
  /** Size and position; `style` draws the button. */
  containerStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPressed: boolean) => ReactNode);
}

/**
 * A button that takes a second finger while the first is on the joystick. An active gesture
 * cancels the touches of React Native's buttons, and it can interrupt gesture-handler's own.
 */
export function GestureTouchable({
  accessibilityLabel,
  accessibilityHint,
  onPress,
  onAccessibilityLongPress,
  checked,
  disabled = false,
  containerStyle,
  style,
  children,
}: GestureTouchableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const gesture = Gesture.Tap()
    .withTestId(accessibilityLabel)
    .runOnJS(true)
    .enabled(!disabled)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .onBegin(() => setPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setPressed(false));

  const actions = [
    // VoiceOver sends a touch instead, and would read out the action's English name.
    ...(Platform.OS === 'android' ? [{name: 'activate'}] : []),
    ...(onAccessibilityLongPress
      ? [{name: 'longpress', label: accessibilityLabel}]
      : []),
  ];
  const runAction = ({nativeEvent}: AccessibilityActionEvent): void => {
    const action =
      nativeEvent.actionName === 'longpress'
        ? onAccessibilityLongPress
        : onPress;
    if (!disabled) {
      action?.();
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole={checked === undefined ? 'button' : 'switch'}
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={accessibilityHint}
        accessibilityActions={actions}
        onAccessibilityAction={runAction}
        aria-checked={checked}
        aria-disabled={disabled}
        style={containerStyle}>
        <View
          style={[
            styles.content,
            style,
            isPressed && styles.pressed,
            disabled && styles.disabled,
          ]}>
          {typeof children === 'function'
            ? children(isPressed && !disabled)
            : children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
