import {useStore} from 'zustand';

import {isOnMission} from '../../models/missionState';
import {useServices} from '../generic/hooks/useServices';

/** True while the autopilot bar is shown. */
export function useHasMission(): boolean {
  const {autopilot} = useServices();
  return useStore(autopilot.store, ({states}) => states.some(isOnMission));
}
