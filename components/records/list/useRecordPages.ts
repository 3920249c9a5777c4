import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';

import type {RecordQuery} from '../../../services/database/RecordTable';
import {useServices} from '../../generic/useServices';
import type {RecordKind} from '../../navigation';
import {type AnyRecord, getTable} from '../recordKinds';

const PAGE_SIZE = 50;

interface RecordPages {
  items: AnyRecord[];
  totalCount: number;
  status: 'pending' | 'error' | 'success';
  loadMore(): void;
  retry(): void;
}

/** Reads a list a page at a time, so that it opens equally fast at any length. */
export function useRecordPages(
  kind: RecordKind,
  query: RecordQuery,
): RecordPages {
  const table = getTable(useServices().records, kind);
  const pages = useInfiniteQuery({
    queryKey: [kind, 'pages', query],
    initialPageParam: 0,
    queryFn: async ({pageParam: offset}) => ({
      items: await table.list({...query, offset, limit: PAGE_SIZE}),
      totalCount: await table.count(query),
    }),
    getNextPageParam: ({totalCount}, _pages, offset) =>
      offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null,
    // The rows stay while a search narrows them, but never stand in for another kind's.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[0] === kind
        ? keepPreviousData(previous)
        : undefined,
  });
  return {
    items: pages.data?.pages.flatMap<AnyRecord>(page => page.items) ?? [],
    totalCount: pages.data?.pages[0].totalCount ?? 0,
    status: pages.status,
    loadMore: () =>
      pages.hasNextPage && !pages.isFetching && pages.fetchNextPage(),
    retry: pages.refetch,
  };
}
