import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListSamplesData } from '@/services/generated';
import {
  getSampleOptions,
  listOrdersOptions,
  listSamplesInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

const LATEST_ORDER_COUNT = 10;

export function useSampleList(query: ListSamplesData['query']) {
  return usePagedQuery(listSamplesInfiniteOptions({ query }));
}

/** Disabled while `id` is `''`. */
export function useSample(id: string) {
  return useQuery({ ...getSampleOptions({ path: { id } }), enabled: id !== '' });
}

export function useSampleOrders(sampleId: string) {
  return useQuery(listOrdersOptions({ query: { sampleId, descending: true, limit: LATEST_ORDER_COUNT } }));
}
