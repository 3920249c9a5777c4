import {useRecordQuery} from '../../generic/useRecordQuery';
import type {MapCardProps} from '../MapCard';

/** The map of a whole water with its spots; null while it has neither a spot nor a scan. */
export function useWaterMap(waterId: string | null): MapCardProps | null {
  const {data: spots} = useRecordQuery(
    'spots',
    ['ofWater', waterId],
    async records => (waterId === null ? [] : records.spots.list({waterId})),
  );
  const {data: scanCount} = useRecordQuery(
    'scans',
    ['count', waterId],
    records => records.scans.count({waterId}),
  );
  return waterId !== null && (spots?.length || scanCount)
    ? {waterId, spots, isWholeWater: true, target: {waterId}}
    : null;
}
