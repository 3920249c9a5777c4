import {useCallback, useMemo, useSyncExternalStore} from 'react';

import type {BottomQuantity, MapDepth} from '../../models/depthMap';
import type {Position} from '../../models/position';
import {
  type DepthMapState,
  INITIAL_STATE,
} from '../../services/depthMap/depthMapState';
import {useServices} from '../generic/hooks/useServices';

const NO_WATER_STATE: DepthMapState = {
  ...INITIAL_STATE,
  status: 'ready',
  progress: 1,
};

export interface DepthMapView extends DepthMapState {
  waterId: string | null;
  /** Null where the map is unpainted. */
  getDepth(position: Position, levelM?: number): MapDepth | null;
  /** As drawn, which is faster and rounds off a narrow crest. */
  getGridDepth(position: Position): MapDepth | null;
  /** Null also unless today's level is known and differs from the reference level. */
  getTodayDepthM(position: Position): number | null;
  getHardness(position: Position): number | null;
  /** 0 on clean ground; null where no echo says. */
  getWeedHeightM(position: Position): number | null;
  /** Builds the map again after a failure. */
  retry(): void;
}

/** A water's depth map, kept up to date while the component is mounted. Keep the identity of `quantities` between renders. */
export function useDepthMap(
  waterId: string | null,
  quantities?: readonly BottomQuantity[],
): DepthMapView {
  const {depthMaps, lifecycle} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const handle =
        waterId === null ? null : depthMaps.acquire(waterId, quantities);
      const unsubscribe =
        handle &&
        lifecycle.subscribeInForeground(handle.store.subscribe, onChange);
      return () => {
        unsubscribe?.();
        handle?.release();
      };
    },
    [depthMaps, lifecycle, waterId, quantities],
  );
  const state = useSyncExternalStore(subscribe, () =>
    waterId === null ? NO_WATER_STATE : depthMaps.getState(waterId),
  );

  return useMemo(() => {
    const waterMap = waterId === null ? undefined : depthMaps.find(waterId);
    return {
      ...state,
      waterId,
      getDepth: (position, levelM) =>
        waterMap?.getDepth(position, levelM) ?? null,
      getGridDepth: position =>
        waterMap?.getGridDepth(position, state.map?.levelM ?? 0) ?? null,
      getTodayDepthM: position =>
        state.todayLevelM
          ? (waterMap?.getDepth(position, state.todayLevelM)?.depthM ?? null)
          : null,
      getHardness: position => waterMap?.getHardness(position) ?? null,
      getWeedHeightM: position => waterMap?.getWeedHeightM(position) ?? null,
      retry: () => void waterMap?.reloadScans(),
    };
  }, [depthMaps, state, waterId]);
}
