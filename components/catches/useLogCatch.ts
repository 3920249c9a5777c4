import {useCallback} from 'react';

import type {Rod} from '../../models/rod';
import {useServices} from '../generic/hooks/useServices';

/** The returned function opens the prefilled sheet that saves a fish. */
export function useLogCatch(): (rod?: Rod) => void {
  const {catchLog} = useServices();
  return useCallback(rod => void catchLog.openDraft(rod ?? null), [catchLog]);
}
