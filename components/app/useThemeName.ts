import {useColorScheme} from 'react-native';

import type {Settings} from '../../models/settings';
import type {ThemeName} from '../../stylesheets';

export function useThemeName(chosenTheme: Settings['theme']): ThemeName {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosenTheme === 'system' ? systemTheme : chosenTheme;
}
