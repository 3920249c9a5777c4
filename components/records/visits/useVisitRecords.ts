import type {RecordModels} from '../../../models/recordKinds';
import {getVisitFilter, type Visit} from '../../../models/visit';
import {getTable} from '../../../services/database/Records';
import {useRecordQuery} from '../../queries/useRecordQuery';

/** Newest first; empty while they load. */
export function useVisitRecords<Kind extends 'scans' | 'baitDrops' | 'catches'>(
  kind: Kind,
  visit: Visit,
): RecordModels[Kind][] {
  const filter = getVisitFilter(visit);
  const {data = []} = useRecordQuery(kind, ['list', filter], records =>
    getTable(records, kind).list(filter),
  );
  return data;
}
