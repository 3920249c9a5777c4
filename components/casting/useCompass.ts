import {useFocusEffect} from '@react-navigation/native';
import {useStore} from 'zustand';

import {normalizeAngleDeg} from '../../models/angle';
import type {CompassState} from '../../services/casting/CompassService';
import {useServices} from '../generic/hooks/useServices';

/** The compass while the screen has focus. `headingDeg` is that of the screen's top edge. */
export function useCompass(): CompassState {
  const {adapters, compass} = useServices();
  useFocusEffect(compass.acquire);
  const {status, headingDeg} = useStore(compass.store);
  const rotationDeg = adapters.compass.useScreenRotationDeg();
  return {
    status,
    headingDeg:
      headingDeg === null ? null : normalizeAngleDeg(headingDeg + rotationDeg),
  };
}
