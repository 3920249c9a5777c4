import type {Theme as NavigationTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {RADIUS} from './metrics';
import {type Theme, withOpacity} from './themes';

/** `System` is the typeface of a `Text` that names none. */
const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '600'},
  bold: {fontFamily: 'System', fontWeight: '600'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
};

/** Our tokens travel inside Paper's theme, which its `Portal` passes on to sheets. */
export type PaperTheme = MD3Theme & {tokens: Theme};

export function createPaperTheme(tokens: Theme): PaperTheme {
  const base = tokens.isDark ? MD3DarkTheme : MD3LightTheme;
  const {
    accent,
    onAccent,
    background,
    surface,
    text,
    secondaryText,
    separator,
    danger,
    backdrop,
  } = tokens.colors;
  return {
    ...base,
    tokens,
    roundness: RADIUS,
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: surface,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: surface,
      onSecondaryContainer: accent,
      background,
      onBackground: text,
      surface: background,
      onSurface: text,
      surfaceVariant: surface,
      onSurfaceVariant: secondaryText,
      surfaceDisabled: withOpacity(secondaryText, 0.16),
      onSurfaceDisabled: secondaryText,
      outline: separator,
      outlineVariant: separator,
      error: danger,
      onError: onAccent,
      inverseSurface: tokens.isDark ? separator : text,
      inverseOnSurface: tokens.isDark ? text : background,
      inversePrimary: accent,
      backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.onNavigationBar,
      background: colors.background,
      card: colors.navigationBar,
      text: colors.onNavigationBar,
      border: colors.navigationBar,
      notification: colors.danger,
    },
  };
}
