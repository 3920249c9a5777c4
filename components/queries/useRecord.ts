import type {RecordKind, RecordModels} from '../../models/recordKinds';
import {getTable} from '../../services/database/Records';
import {useRecordQuery} from './useRecordQuery';

/** Null without an `id`, while loading, and once the record is deleted. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
): RecordModels[Kind] | null {
  const {data} = useRecordQuery(kind, ['get', id], async records =>
    id === null ? null : getTable(records, kind).get(id),
  );
  return data ?? null;
}
