import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {selectShownDrops} from '../../../models/baitDrop';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {useRecordQuery} from '../../queries/useRecordQuery';
import type {MapMarker} from './mapMarker';

const MAX_DROP_COUNT = 100;

/** Where bait has recently fallen in the current water, each captioned with its time, or its date if not today's. */
export function useBaitMarkers(): MapMarker[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {waterId} = useStore(useServices().currentWater.store);
  const today = new Date().toDateString();
  const {data: drops} = useRecordQuery(
    'baitDrops',
    ['shown', waterId, today],
    async records =>
      selectShownDrops(
        await records.baitDrops.list({waterId, limit: MAX_DROP_COUNT}),
        Date.now(),
      ),
  );
  return useMemo(
    () =>
      (drops ?? []).map(({id, lat, lon, releasedAt}) => ({
        id: `bait/${id}`,
        kind: 'baitDrop',
        position: {lat, lon},
        caption:
          new Date(releasedAt).toDateString() === today
            ? formatter.formatTime(releasedAt)
            : formatter.formatDate(releasedAt),
        accessibilityLabel: t('map.markers.baitDrop', {
          time: formatter.formatDateTime(releasedAt),
        }),
      })),
    [drops, formatter, t, today],
  );
}
