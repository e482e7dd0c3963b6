/** Adapts queries to `PagedList`, which needs paging state and an `id` on each item. */
import type { PagedQuery, QueryState } from '@/hooks/usePagedQuery';

export function mapItems<Item, Mapped>(query: PagedQuery<Item>, mapItem: (item: Item) => Mapped): PagedQuery<Mapped> {
  return { ...query, data: query.data?.map(mapItem) };
}

/** For a response that holds all of its rows. */
export function toSinglePage<Data, Item>(query: QueryState<Data>, getItems: (data: Data) => Item[]): PagedQuery<Item> {
  return {
    data: query.data && getItems(query.data),
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
    isLoadingMore: false,
    loadMore: () => {},
  };
}

/** For items that are held on the device and need no request. */
export function toLoadedQuery<Item>(items: Item[]): PagedQuery<Item> {
  return toSinglePage({ data: items, dataUpdatedAt: 0, error: null, refetch: async () => {} }, (data) => data);
}
