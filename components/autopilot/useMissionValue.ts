import {useCallback, useSyncExternalStore} from 'react';

import type {MissionService} from '../../services/boat/MissionService';
import {useServices} from '../generic/hooks/useServices';

/** Selects a primitive value from `MissionService`, and renders when it changes. */
export function useMissionValue<Value extends string | number | boolean | null>(
  selector: (missions: MissionService) => Value,
): Value {
  const {autopilot, charts, connections, home, missions, range} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [autopilot, charts, connections, home, range].map(
        service => service.store.subscribe(onChange),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [autopilot, charts, connections, home, range],
  );
  return useSyncExternalStore(subscribe, () => selector(missions));
}
