import type { UseQueryResult } from '@tanstack/react-query';

import type { QueryState } from './usePagedQuery';

/**
 * Withholds cached data until `query` has been refetched, for a form that takes its initial values only once.
 * After a failed refetch the cached data is returned, so that the form opens offline.
 */
export function withholdCachedData<Data>(query: UseQueryResult<Data, unknown>): QueryState<Data> {
  const { data, dataUpdatedAt, error, refetch, isFetchedAfterMount } = query;
  return { data: isFetchedAfterMount ? data : undefined, dataUpdatedAt, error, refetch };
}
