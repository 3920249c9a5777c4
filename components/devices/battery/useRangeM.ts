import {useStore} from 'zustand';

import {selectRangeM} from '../../../services/boat/RangeService';
import {useServices} from '../../generic/hooks/useServices';

const RANGE_STEP_M = 100;

/** How far the connected boat can still go, rounded down; null without an estimate. */
export function useRangeM(): number | null {
  return useStore(useServices().range.store, state => {
    const rangeM = selectRangeM(state);
    return rangeM && Math.floor(rangeM / RANGE_STEP_M) * RANGE_STEP_M;
  });
}
