import {useMutation} from '@tanstack/react-query';

import {useRequestPosition} from '../../generic/hooks/useRequestPosition';
import type {MapViewport} from '../../map/view/MapViewport';

/** `locatePhone` centres the map on the phone, asking for the permission if needed. */
export function useLocatePhone(viewport: MapViewport): {
  locatePhone(): void;
  isLocating: boolean;
} {
  const requestPosition = useRequestPosition();
  const {mutate, isPending} = useMutation({
    mutationFn: requestPosition,
    onSuccess: position => position && viewport.centreOn(position),
  });
  return {locatePhone: () => mutate(), isLocating: isPending};
}
