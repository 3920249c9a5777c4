import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ThemeProvider, useTheme as usePaperTheme} from 'react-native-paper';

import {createPaperTheme, type PaperTheme} from './libraryThemes';
import {type Theme, type ThemeName, THEMES} from './themes';

export * from './metrics';
export * from './themes';

export const PAPER_THEMES: Record<ThemeName, PaperTheme> = {
  light: createPaperTheme(THEMES.light),
  dark: createPaperTheme(THEMES.dark),
  night: createPaperTheme(THEMES.night),
};

export function useTheme(): Theme {
  return usePaperTheme<PaperTheme>().tokens;
}

/** Live and playback stay dark in the light theme. */
export function InstrumentTheme({children}: PropsWithChildren): ReactElement {
  const {name} = useTheme();
  return (
    <ThemeProvider theme={PAPER_THEMES[name === 'light' ? 'dark' : name]}>
      {children}
    </ThemeProvider>
  );
}

/** Returns a hook whose style sheet is created once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const cache: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (cache[theme.name] ??= StyleSheet.create(createStyles(theme)));
  };
}
