import {useEffect} from 'react';

import {useOpenTab} from '../generic/hooks/useOpenTab';
import {useTripStore} from './tripStore';
import {useBoatAnnouncements} from './useBoatAnnouncements';

/** Opens the Map for a trip's preview, which the dock can request from outside the navigator. */
export function BoatOverlay(): null {
  const tripStore = useTripStore();
  const openTab = useOpenTab();
  useBoatAnnouncements();
  useEffect(
    () =>
      tripStore.subscribe(({pendingRequest}) => {
        if (pendingRequest) {
          openTab('MapTab');
        }
      }),
    [openTab, tripStore],
  );
  return null;
}
