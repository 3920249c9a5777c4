import {Platform, type TextInputProps} from 'react-native';

import {useTheme, withOpacity} from '../../../stylesheets';

/** The props that colour a `TextInput`'s placeholder, caret, selection and keyboard. */
export function useTextInputTheme(): TextInputProps {
  const {colors, isDark} = useTheme();
  return {
    placeholderTextColor: colors.secondaryText,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // Android paints this colour unchanged behind the selected text; iOS makes it translucent.
    selectionColor:
      Platform.OS === 'android'
        ? withOpacity(colors.accent, 0.3)
        : colors.accent,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}
