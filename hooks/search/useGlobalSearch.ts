import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchRecordsOptions } from '@/services/generated/@tanstack/react-query.gen';

/** Disabled while `search` is empty. */
export function useGlobalSearch(search: string, limit: number) {
  return useQuery({
    ...searchRecordsOptions({ query: { search, limit } }),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
}
