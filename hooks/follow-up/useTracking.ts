import type { ListMilestonesData, ListOrdersData } from '@/services/generated';
import {
  getFollowUpTemplateOptions,
  getOrderTrackingOptions,
  listMilestonesInfiniteOptions,
  listOrdersInfiniteOptions,
  searchRecordsOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export function useOrderList(query: ListOrdersData['query']) {
  return usePagedQuery(listOrdersInfiniteOptions({ query }));
}

export function useOrderTracking(id: string) {
  return useQuery(getOrderTrackingOptions({ path: { id } }));
}

export function useWorklist(query: ListMilestonesData['query']) {
  return usePagedQuery(listMilestonesInfiniteOptions({ query }));
}

export function useFollowUpTemplate() {
  return useQuery(getFollowUpTemplateOptions());
}

/** Disabled while `search` is empty. */
export function useGlobalSearch(search: string, limit: number) {
  return useQuery({
    ...searchRecordsOptions({ query: { search, limit } }),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
}
