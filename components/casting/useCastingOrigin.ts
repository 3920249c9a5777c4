import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'zustand';

import type {Position} from '../../models/position';
import {useServices} from '../generic/hooks/useServices';
import {useLaunchSite} from '../queries/useLaunchSite';

export interface CastingOrigin {
  kind: 'launchSite' | 'home' | 'phone';
  position: Position;
}

/** The chosen launch site, else the connected boat's Home. */
export function useFixedOrigin(): CastingOrigin | null {
  const launchSite = useLaunchSite();
  const homePosition = useStore(
    useServices().home.store,
    state => state.homePosition,
  );
  if (launchSite) {
    return {kind: 'launchSite', position: launchSite};
  }
  return homePosition && {kind: 'home', position: homePosition};
}

/** Where a cast is measured from: the fixed origin, else the phone. Null while the phone has no fix; it never prompts. */
export function useCastingOrigin(
  isPhonePreferred = false,
): CastingOrigin | null {
  const {location} = useServices();
  const fixedOrigin = useFixedOrigin();
  const isPhone = isPhonePreferred || fixedOrigin === null;
  useFocusEffect(
    useCallback(
      () => (isPhone ? location.acquire() : undefined),
      [isPhone, location],
    ),
  );
  const fix = useStore(location.store, state => (isPhone ? state.fix : null));
  return isPhone ? fix && {kind: 'phone', position: fix} : fixedOrigin;
}
