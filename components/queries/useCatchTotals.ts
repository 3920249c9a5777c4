import type {CatchTotals} from '../../models/catchStatistics';
import type {RecordFilter} from '../../services/database/RecordTable';
import {useRecordQuery} from './useRecordQuery';

/** Undefined until they have been read. */
export function useCatchTotals(filter: RecordFilter): CatchTotals | undefined {
  return useRecordQuery('catches', ['totals', filter], records =>
    records.catches.readTotals(filter),
  ).data;
}
