import {useCallback} from 'react';

import {getThemeChanges} from '../../models/settings';
import {useServices} from '../generic/hooks/useServices';

/** The returned function switches to the night theme, or back to the theme that it replaced. */
export function useNightThemeToggle(): () => void {
  const {settings} = useServices();
  return useCallback(() => {
    const current = settings.store.getState();
    const theme = current.theme === 'night' ? current.dayTheme : 'night';
    settings.update(getThemeChanges(current, theme));
  }, [settings]);
}
