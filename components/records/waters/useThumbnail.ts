import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';

import {
  createThumbnail,
  type Thumbnail,
} from '../../../services/depthMap/createThumbnail';
import {useServices} from '../../generic/hooks/useServices';
import {useMapAreas} from '../../queries/useMapAreas';
import {useRecordQuery} from '../../queries/useRecordQuery';

/** Undefined until it is drawn, and null when there is nothing to draw or the map fails. It holds no depth map in memory. */
export function useThumbnail(waterId: string): Thumbnail | null | undefined {
  const {depthMaps} = useServices();
  const {data: scanIds} = useRecordQuery(
    'scans',
    ['finishedIds', waterId],
    async records =>
      (await records.scans.list({waterId}))
        .filter(scan => scan.endedAt !== null)
        .map(scan => scan.id),
  );
  const {data: spots} = useRecordQuery(
    'spots',
    ['positions', waterId],
    async records =>
      (await records.spots.list({waterId})).map(({lat, lon}) => ({lat, lon})),
  );
  const {data: areas} = useMapAreas(waterId);
  const {data, isError} = useQuery({
    queryKey: ['thumbnail', waterId, scanIds, spots, areas],
    queryFn:
      scanIds && spots && areas
        ? async ({signal}) =>
            createThumbnail(
              scanIds.length > 0
                ? await depthMaps.loadQueued(waterId, signal)
                : null,
              areas,
              spots,
            )
        : skipToken,
    placeholderData: keepPreviousData,
  });
  return isError ? null : data;
}
