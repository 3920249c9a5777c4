import {useCallback, useMemo, useSyncExternalStore} from 'react';

import type {MapDepth} from '../../models/depthMap';
import type {Position} from '../../models/position';
import {
  type DepthMapState,
  INITIAL_STATE,
} from '../../services/depthMap/WaterDepthMap';
import {useServices} from '../generic/hooks/useServices';

const NO_WATER_STATE: DepthMapState = {
  ...INITIAL_STATE,
  status: 'ready',
  progress: 1,
};

export interface DepthMapView extends DepthMapState {
  /** Null where the map is unpainted. */
  getDepth(position: Position, levelM?: number): MapDepth | null;
  /** Null also unless today's level is known and differs from the reference level. */
  getTodayDepthM(position: Position): number | null;
  getHardness(position: Position): number | null;
  /** Builds the map again after a failure. */
  retry(): void;
}

/** A water's depth map, kept up to date while the component is mounted. */
export function useDepthMap(waterId: string | null): DepthMapView {
  const {depthMaps, lifecycle} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const handle = waterId === null ? null : depthMaps.acquire(waterId);
      const unsubscribe =
        handle &&
        lifecycle.subscribeInForeground(handle.store.subscribe, onChange);
      return () => {
        unsubscribe?.();
        handle?.release();
      };
    },
    [depthMaps, lifecycle, waterId],
  );
  const state = useSyncExternalStore(subscribe, () =>
    waterId === null ? NO_WATER_STATE : depthMaps.getState(waterId),
  );

  return useMemo(() => {
    const waterMap = waterId === null ? undefined : depthMaps.find(waterId);
    return {
      ...state,
      getDepth: (position, levelM) =>
        waterMap?.getDepth(position, levelM) ?? null,
      getTodayDepthM: position =>
        state.todayLevelM
          ? (waterMap?.getDepth(position, state.todayLevelM)?.depthM ?? null)
          : null,
      getHardness: position => waterMap?.getHardness(position) ?? null,
      retry: () => void waterMap?.reloadScans(),
    };
  }, [depthMaps, state, waterId]);
}
