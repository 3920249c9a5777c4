import {useCallback, useSyncExternalStore} from 'react';

import type {MissionBlocker, MissionKind} from '../../models/mission';
import {useServices} from '../generic/hooks/useServices';

/** Why a mission of `kind` cannot start now; null when it can. */
export function useMissionBlocker(kind: MissionKind): MissionBlocker | null {
  const {autopilot, connections, home, missions} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [autopilot, connections, home].map(service =>
        service.store.subscribe(onChange),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [autopilot, connections, home],
  );
  return useSyncExternalStore(subscribe, () => missions.getBlocker(kind));
}
