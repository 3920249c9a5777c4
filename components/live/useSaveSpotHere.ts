import {useCallback} from 'react';

import type {DeviceKind} from '../../models/device';
import {readDeviceSpots} from '../../services/boat/readDeviceSpots';
import {useRequestPosition} from '../generic/hooks/useRequestPosition';
import {useServices} from '../generic/hooks/useServices';
import {useSaveSpot} from '../saveSpot/useSaveSpot';

/** The returned function takes position and depth at once, and falls back to the phone's position. */
export function useSaveSpotHere(preferredKind: DeviceKind): () => void {
  const {connections, sonar} = useServices();
  const saveSpot = useSaveSpot();
  const requestPosition = useRequestPosition();
  return useCallback(async () => {
    const [deviceSpot, alternative] = readDeviceSpots(
      {connections, sonar},
      preferredKind,
    );
    if (deviceSpot) {
      saveSpot({...deviceSpot, alternative});
      return;
    }
    const position = await requestPosition();
    if (position) {
      saveSpot({position, depthM: null, source: 'phone'});
    }
  }, [connections, preferredKind, requestPosition, saveSpot, sonar]);
}
