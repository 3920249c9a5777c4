import {useInfiniteQuery} from '@tanstack/react-query';

import type {RecordKind, RecordModels} from '../../../models/recordKinds';
import {getTable} from '../../../services/database/Records';
import type {
  RecordPage,
  RecordQuery,
} from '../../../services/database/RecordTable';
import {useServices} from '../../generic/hooks/useServices';

interface RecordPages<Model> {
  items: Model[];
  totalCount: number;
  status: 'pending' | 'error' | 'success';
  loadMore(): void;
  retry(): void;
}

export function useRecordPages<Kind extends RecordKind>(
  kind: Kind,
  query: RecordQuery,
): RecordPages<RecordModels[Kind]> {
  const table = getTable(useServices().records, kind);
  const pages = useInfiniteQuery({
    queryKey: [kind, 'pages', query],
    initialPageParam: 0,
    queryFn: ({pageParam: offset}): Promise<RecordPage<RecordModels[Kind]>> =>
      table.readPage(query, offset),
    getNextPageParam: page => page.nextOffset,
    // The rows stay while a search narrows them, but never serve as another kind's placeholder.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[0] === kind ? previous : undefined,
  });
  return {
    items: pages.data?.pages.flatMap(page => page.items) ?? [],
    totalCount: pages.data?.pages[0].totalCount ?? 0,
    status: pages.status,
    loadMore: () =>
      pages.hasNextPage && !pages.isFetching && pages.fetchNextPage(),
    retry: pages.refetch,
  };
}
