import {useStore} from 'zustand';

import type {LaunchSite} from '../../models/launchSite';
import {useServices} from '../generic/hooks/useServices';

/** The launch site that the angler fishes from at the current water. */
export function useLaunchSite(): LaunchSite | null {
  return useStore(useServices().launchSites.store, state => state.selectedSite);
}
