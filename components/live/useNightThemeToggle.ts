import {useCallback, useRef} from 'react';

import type {Settings} from '../../models/settings';
import {useServices} from '../generic/hooks/useServices';

/** The returned function switches to the night theme, or back to the theme that it replaced. */
export function useNightThemeToggle(): () => void {
  const {settings} = useServices();
  const dayThemeRef = useRef<Settings['theme']>('system');
  return useCallback(() => {
    const {theme} = settings.store.getState();
    if (theme === 'night') {
      settings.update({theme: dayThemeRef.current});
    } else {
      dayThemeRef.current = theme;
      settings.update({theme: 'night'});
    }
  }, [settings]);
}
