import {useRecordQuery} from '../../generic/useRecordQuery';
import type {MapCardProps} from '../MapCard';
import {useWaterCounts} from './useWaterCounts';

/** The map of a whole water with its spots; null while it has neither a spot nor a scan. */
export function useWaterMap(waterId: string): MapCardProps | null {
  const counts = useWaterCounts(waterId);
  const {data: spots} = useRecordQuery('spots', ['ofWater', waterId], records =>
    records.spots.list({waterId}),
  );
  return counts.spots + counts.scans > 0
    ? {waterId, spots, isWholeWater: true, target: {waterId}}
    : null;
}
