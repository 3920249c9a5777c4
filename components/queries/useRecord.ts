import type {Route} from '../../models/route';
import type {Scan} from '../../models/scan';
import type {Water} from '../../models/water';
import {useRecordQuery} from './useRecordQuery';

interface Models {
  routes: Route;
  scans: Scan;
  waters: Water;
}

/** Null without an `id`, while loading, and once the record is deleted. */
export function useRecord<Name extends keyof Models>(
  tableName: Name,
  id: string | null,
): Models[Name] | null {
  const {data} = useRecordQuery(tableName, ['get', id], async records =>
    id === null ? null : records[tableName].get(id),
  );
  return (data ?? null) as Models[Name] | null;
}
