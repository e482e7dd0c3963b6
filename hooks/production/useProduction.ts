import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { toSinglePage } from '@/hooks/list-queries';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListDailyOutputData, ProgressGrouping, ProgressItem } from '@/services/generated';
import {
  getOrderProductionOptions,
  listDailyOutputOptions,
  listProductionProgressOptions,
  listProductionRecordsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export type OutputFilter = NonNullable<ListDailyOutputData['query']>;

/** The server returns every group at once, so the list has one page. */
export function useProductionProgress(groupBy: ProgressGrouping, filter: OutputFilter): PagedQuery<ProgressItem> {
  const query = useQuery(listProductionProgressOptions({ query: { groupBy, ...filter } }));
  return toSinglePage(query, ({ items }) => items);
}

export function useDailyOutput(query: OutputFilter) {
  return useQuery({ ...listDailyOutputOptions({ query }), placeholderData: keepPreviousData });
}

export function useProductionRecords(query: OutputFilter) {
  return usePagedQuery(listProductionRecordsInfiniteOptions({ query }));
}

/** The query is disabled while `id` is `''`. */
export function useOrderProduction(id: string) {
  return useQuery({ ...getOrderProductionOptions({ path: { id } }), enabled: id !== '' });
}
