import {useTheme} from '../../stylesheets';
import {MAP_COLORS, type MapColors} from '../../stylesheets/mapColors';

export function useMapColors(): MapColors {
  return MAP_COLORS[useTheme().name];
}
