import {range} from 'd3-array';
import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useStore} from 'zustand';

import {useServices} from '../../generic/hooks/useServices';
import {HATCH_PERIOD_DP, HATCH_WIDTH_DP} from '../offline/Hatching';
import {useMapColors} from '../useMapColors';

const HATCH_PATH = range(1, 5)
  .map(index => `M${index * HATCH_PERIOD_DP} 0L0 ${index * HATCH_PERIOD_DP}`)
  .join('');

/** Covers a legend's swatch as the current renderer covers estimated depths. */
export function EstimateFill({
  isAlwaysHatched,
}: {
  isAlwaysHatched: boolean;
}): ReactElement {
  const {interpolated} = useMapColors();
  const {status} = useStore(useServices().onlineMap.store);
  return (
    <Svg width="100%" height="100%">
      {status === 'ready' && !isAlwaysHatched ? (
        <Rect width="100%" height="100%" fill={interpolated} />
      ) : (
        <Path
          d={HATCH_PATH}
          stroke={interpolated}
          strokeWidth={HATCH_WIDTH_DP}
        />
      )}
    </Svg>
  );
}
