import {useMemo} from 'react';

import type {RecordKind, RecordModels} from '../../models/recordKinds';
import {getTable} from '../../services/database/Records';
import type {RecordFilter} from '../../services/database/RecordTable';
import {useRecordQuery} from './useRecordQuery';

/** Undefined while loading. */
function useLoadedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
): RecordModels[Kind] | null | undefined {
  return useRecordQuery(kind, ['get', id], async records =>
    id === null ? null : getTable(records, kind).get(id),
  ).data;
}

/** Null without an `id`, while loading, and once the record is deleted. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
): RecordModels[Kind] | null {
  return useLoadedRecord(kind, id) ?? null;
}

/** `filter` without a water or spot that has been deleted. */
export function useValidFilter<Filter extends RecordFilter>(
  filter: Filter,
): Filter {
  const {waterId = null, spotId = null} = filter;
  const water = useLoadedRecord('waters', waterId);
  const spot = useLoadedRecord('spots', spotId);
  const isWaterDeleted = waterId !== null && water === null;
  const isSpotDeleted = spotId !== null && spot === null;
  return useMemo(
    () => ({
      ...filter,
      ...(isWaterDeleted && {waterId: undefined}),
      ...(isSpotDeleted && {spotId: undefined}),
    }),
    [filter, isWaterDeleted, isSpotDeleted],
  );
}
