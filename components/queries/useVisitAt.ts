import type {Visit} from '../../models/visit';
import {useRecordQuery} from './useRecordQuery';

/** The visit that a record with this water and time belongs to. */
export function useVisitAt(waterId: string | null, time: string): Visit | null {
  const {data: visit} = useRecordQuery('visits', ['at', time], records =>
    records.visits.findAt(time),
  );
  return visit?.waterId === waterId ? visit : null;
}
