import {useCallback} from 'react';

import type {Position} from '../../models/position';
import {createStoreContext} from '../generic/hooks/createStoreContext';

export interface SpotDraft {
  position: Position;
  depthM: number | null;
  /** Where the position came from; the sheet names it. */
  source: 'boat' | 'sonar' | 'phone' | 'map' | 'ping' | 'cast';
  /** The other device's position, which the sheet offers as a choice. */
  alternative?: SpotDraft;
}

export const [SpotDraftProvider, useSpotDraftStore] = createStoreContext<{
  spotDraft: SpotDraft | null;
}>({spotDraft: null});

/** The returned function opens the sheet that names and saves a spot. */
export function useSaveSpot(): (draft: SpotDraft) => void {
  const store = useSpotDraftStore();
  return useCallback(spotDraft => store.setState({spotDraft}), [store]);
}
