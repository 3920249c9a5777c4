import {useHasMission} from '../../autopilot/useHasMission';
import {useLayout} from '../../generic/hooks/useLayout';
import {useRods} from '../../queries/useRods';

/** In a lower window, the tools, the rods and the autopilot bar leave the map less than 60% of the height. */
const MIN_HEIGHT_FOR_THREE_BARS_DP = 870;

export function useHasToolRow(): boolean {
  const {height, isLandscape, isShort} = useLayout();
  const hasMission = useHasMission();
  const hasRods = useRods().length > 0;
  const isLow = isLandscape ? isShort : height < MIN_HEIGHT_FOR_THREE_BARS_DP;
  return !(isLow && hasMission && hasRods);
}
