import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** The part of a query's state that the state views read. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends QueryState<Item[]> {
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Runs a generated `…InfiniteOptions` query. `data` is the items of all loaded pages. */
export function usePagedQuery<TPage extends Page, TError, TKey extends QueryKey, TPageParam>(
  options: Omit<
    UseInfiniteQueryOptions<TPage, TError, InfiniteData<TPage>, TKey, string | TPageParam>,
    'initialPageParam' | 'getNextPageParam' | 'select'
  >,
): PagedQuery<TPage['items'][number]> & { firstPage: TPage | undefined } {
  const query = useInfiniteQuery({
    ...options,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    data: items,
    firstPage: query.data?.pages[0],
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
