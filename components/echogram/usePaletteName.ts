import type {PaletteName} from '../../models/settings';
import {useTheme} from '../../stylesheets';
import {useSettings} from '../generic/hooks/useSettings';

/** The night theme overrides the setting: any other palette would ruin the user's night vision. */
export function usePaletteName(): PaletteName {
  const paletteName = useSettings(settings => settings.palette);
  return useTheme().name === 'night' ? 'night' : paletteName;
}
