import {
  MutationCache,
  QueryCache,
  QueryClient,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {logEvent} from '../../models/log';
import type {RecordCounts, RecordKind} from '../../models/recordKinds';
import type {Records} from '../../services/database/Records';
import type {RecordFilter} from '../../services/database/RecordTable';
import {useServices} from '../generic/hooks/useServices';

/** Results stay valid until their table changes, and need no network. */
export function createRecordQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: error => logEvent('A query failed', error),
    }),
    mutationCache: new MutationCache({
      onError: error => logEvent('An action failed', error),
    }),
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export async function invalidateTable(
  queryClient: QueryClient,
  tableName: string,
): Promise<void> {
  const filters = {queryKey: [tableName]};
  // Invalidation alone keeps a first read that is in flight, which may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/**
 * Reads records, and reads again when the table of `kind` changes. `key` must identify the query within the table.
 * @example useRecordQuery('spots', ['get', id], records => records.spots.get(id))
 */
export function useRecordQuery<Result>(
  kind: RecordKind,
  key: readonly unknown[],
  read: (records: Records) => Promise<Result>,
): UseQueryResult<Result> {
  const {records} = useServices();
  return useQuery({
    queryKey: [kind, ...key],
    queryFn: () => read(records),
  });
}

/** A kind's count is undefined until it has been read. */
export function useRecordCounts(
  kinds: readonly RecordKind[],
  filter: RecordFilter = {},
): RecordCounts {
  const {records} = useServices();
  const results = useQueries({
    queries: kinds.map(kind => ({
      queryKey: [kind, 'count', filter],
      queryFn: () => records[kind].count(filter),
    })),
  });
  return Object.fromEntries(
    kinds.map((kind, index) => [kind, results[index].data]),
  );
}
