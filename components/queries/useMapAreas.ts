import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';

import {isAreaActive, type MapArea} from '../../models/mapArea';
import {useServices} from '../generic/hooks/useServices';
import {useRecordQuery} from './useRecordQuery';

/** A single timer to the expiry would be late after the phone has slept. */
const EXPIRY_CHECK_INTERVAL_MS = 10_000;

export const NO_AREAS: readonly MapArea[] = [];

/** All areas of a water, expired ones too. */
export function useMapAreas(waterId: string | null): UseQueryResult<MapArea[]> {
  return useRecordQuery('mapAreas', ['ofWater', waterId], records =>
    records.mapAreas.list({waterId}),
  );
}

/** The areas of a water that limit the boat now. The result changes when one expires. */
export function useActiveAreas(waterId: string | null): readonly MapArea[] {
  const {data = NO_AREAS, dataUpdatedAt} = useMapAreas(waterId);
  const {lifecycle} = useServices();
  const [checkedAtMs, setCheckedAtMs] = useState(Date.now);
  const areas = useMemo(
    () =>
      data.filter(area =>
        isAreaActive(area, Math.max(checkedAtMs, dataUpdatedAt)),
      ),
    [data, checkedAtMs, dataUpdatedAt],
  );
  useEffect(() => {
    if (areas.every(area => area.expiresAt === null)) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (
        lifecycle.isForeground() &&
        !areas.every(area => isAreaActive(area, Date.now()))
      ) {
        setCheckedAtMs(Date.now());
      }
    }, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [areas, lifecycle]);
  return areas;
}
