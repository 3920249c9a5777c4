import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'zustand';

import {getDistanceM} from '../../models/geometry';
import {type Position, toPosition} from '../../models/position';
import {WATER_RADIUS_M} from '../../models/water';
import {isConnected} from '../../services/connection/selectors';
import {useBoat} from '../autopilot/useBoat';
import {useServices} from '../generic/hooks/useServices';
import {useLaunchSite} from '../queries/useLaunchSite';
import {useRecord} from '../queries/useRecord';

export interface CastingOrigin {
  kind: 'launchSite' | 'home' | 'phone';
  position: Position;
}

/** The chosen launch site, else Home, unless that is left over from another water. */
export function useFixedOrigin(): CastingOrigin | null {
  const {currentWater, home} = useServices();
  const launchSite = useLaunchSite();
  const homePosition = useStore(home.store, state => state.homePosition);
  const isBoatConnected = useBoat(isConnected);
  const water = useRecord('waters', useStore(currentWater.store).waterId);
  if (launchSite) {
    return {kind: 'launchSite', position: launchSite};
  }
  if (!homePosition) {
    return null;
  }
  const waterPosition = water && toPosition(water);
  const isLeftOver =
    !isBoatConnected &&
    waterPosition &&
    getDistanceM(homePosition, waterPosition) > WATER_RADIUS_M;
  return isLeftOver ? null : {kind: 'home', position: homePosition};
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
