import {useRecordCounts, useRecordQuery} from '../../queries/useRecordQuery';
import type {MapCardProps} from '../MapCard';

/** The map of a whole water with its spots; null while it has no spot, scan or area. */
export function useWaterMap(waterId: string): MapCardProps | null {
  const counts = useRecordCounts(['spots', 'scans', 'mapAreas'], {waterId});
  const {data: spots} = useRecordQuery('spots', ['ofWater', waterId], records =>
    records.spots.list({waterId}),
  );
  return counts.spots || counts.scans || counts.mapAreas
    ? {waterId, spots, isWholeWater: true, target: {waterId}}
    : null;
}
