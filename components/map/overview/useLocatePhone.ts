import {useMutation} from '@tanstack/react-query';

import {useRequestPosition} from '../../generic/useRequestPosition';
import type {MapViewport} from '../view/MapViewport';

/** `locate` centres the map on the phone, asking for the permission if needed. */
export function useLocatePhone(viewport: MapViewport): {
  locate(): void;
  isLocating: boolean;
} {
  const requestPosition = useRequestPosition();
  const {mutate, isPending} = useMutation({
    mutationFn: requestPosition,
    onSuccess: position => position && viewport.centreOn(position),
  });
  return {locate: () => mutate(), isLocating: isPending};
}
