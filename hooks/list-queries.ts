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

/** Adds `queuedItems` to a list, even one that could not load. An item that the server already lists is skipped. */
export function prependQueuedItems<Item extends { id: string }>(
  query: PagedQuery<Item>,
  queuedItems: Item[],
): PagedQuery<Item> {
  if (queuedItems.length === 0) return query;
  const items = query.data ?? [];
  const listedIds = new Set(items.map(({ id }) => id));
  return {
    ...query,
    error: query.data && query.error,
    data: [...queuedItems.filter(({ id }) => !listedIds.has(id)), ...items],
  };
}
