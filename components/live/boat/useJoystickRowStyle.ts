import {StyleSheet, type ViewStyle} from 'react-native';

import {useSettings} from '../../generic/hooks/useSettings';

/** A row whose last child is on the joystick side that the user chose. */
export function useJoystickRowStyle(): ViewStyle {
  return styles[useSettings(settings => settings.joystickSide)];
}

const styles = StyleSheet.create({
  left: {flexDirection: 'row-reverse'},
  right: {flexDirection: 'row'},
});
