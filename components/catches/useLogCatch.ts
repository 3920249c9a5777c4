import {useCallback} from 'react';

import type {RodWithSpot} from '../../models/rod';
import {useServices} from '../generic/hooks/useServices';

/** The returned function opens the prefilled sheet that saves a fish. */
export function useLogCatch(): (rod?: RodWithSpot) => void {
  const {catchLog} = useServices();
  return useCallback(rod => catchLog.openDraft(rod ?? null), [catchLog]);
}
