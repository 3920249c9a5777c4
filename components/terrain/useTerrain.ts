import {useIsFocused} from '@react-navigation/native';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import {Task} from '../../services/common/Task';
import {buildTerrain, type Terrain} from '../../services/terrain/buildTerrain';
import {useServices} from '../generic/hooks/useServices';
import type {DepthMapView} from '../queries/useDepthMap';

/** A recording changes the map every second. */
const REFRESH_INTERVAL_MS = 3000;

/** A water's terrain, which follows its depth map while the screen is in view. It stays pending until the map is ready. */
export function useTerrain(
  waterId: string,
  {map, status}: DepthMapView,
): UseQueryResult<Terrain> {
  const {depthMaps, lifecycle} = useServices();
  const query = useQuery({
    queryKey: ['terrain', waterId],
    queryFn:
      map && status === 'ready'
        ? ({signal}) =>
            buildTerrain(
              map,
              depthMaps.find(waterId)?.listDrawnTiles() ?? [],
              Task.fromSignal(signal),
            )
        : skipToken,
    structuralSharing: false,
    gcTime: 0,
  });
  const {data, refetch} = query;
  const isOutdated =
    useIsFocused() &&
    status === 'ready' &&
    map !== null &&
    data !== undefined &&
    data.map !== map;
  useEffect(() => {
    if (!isOutdated) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (lifecycle.isForeground()) {
        void refetch({cancelRefetch: false});
      }
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOutdated, lifecycle, refetch]);
  return query;
}
