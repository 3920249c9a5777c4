import type {Water} from '../../models/water';
import {useRecordQuery} from './useRecordQuery';

/** All waters by name; empty while they load. */
export function useWaters(): Water[] {
  return (
    useRecordQuery('waters', ['all'], records =>
      records.waters.list({sort: 'name'}),
    ).data ?? []
  );
}

export function useWaterName(
  waterId: string | null | undefined,
): string | null {
  return useWaters().find(water => water.id === waterId)?.name ?? null;
}
