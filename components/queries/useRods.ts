import {useStore} from 'zustand';

import type {RodWithSpot} from '../../models/rod';
import {useServices} from '../generic/hooks/useServices';

/** The rods of the current water, by number. */
export function useRods(): RodWithSpot[] {
  return useStore(useServices().rods.store, state => state.rods);
}
