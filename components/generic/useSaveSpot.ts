import {useCallback} from 'react';

import {type SpotDraft, useOverlayStore} from './overlayStore';

export type {SpotDraft};

/** The returned function opens the sheet that names and saves a spot. */
export function useSaveSpot(): (draft: SpotDraft) => void {
  const store = useOverlayStore();
  return useCallback(spotDraft => store.setState({spotDraft}), [store]);
}
