import {
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {TableName} from '../../services/database/Database';
import type {Records} from '../../services/database/Records';
import {useServices} from './useServices';

/** Results stay valid until their table changes, and need no network. */
export function createRecordQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/**
 * Reads records, and reads again when `tableName` changes. `key` must identify the query within the table.
 * @example useRecordQuery('spots', ['get', id], records => records.spots.get(id))
 */
export function useRecordQuery<Result>(
  tableName: TableName,
  key: readonly unknown[],
  read: (records: Records) => Promise<Result>,
): UseQueryResult<Result> {
  const {records} = useServices();
  return useQuery({
    queryKey: [tableName, ...key],
    queryFn: () => read(records),
  });
}
