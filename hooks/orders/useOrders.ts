import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListOrdersData } from '@/services/generated';
import {
  getOrderOpenItemsOptions,
  getOrderOptions,
  getOrderTrackingOptions,
  listAmendmentsInfiniteOptions,
  listOrdersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

/** The query is disabled while `id` is `''`. */
export function useOrder(id: string) {
  return useQuery({ ...getOrderOptions({ path: { id } }), enabled: id !== '' });
}

export function useOrderList(query: ListOrdersData['query']) {
  return usePagedQuery(listOrdersInfiniteOptions({ query }));
}

export function useOrderTracking(id: string) {
  return useQuery(getOrderTrackingOptions({ path: { id } }));
}

/** Always refetched, because the user is about to end the order on the strength of it. */
export function useOrderOpenItems(id: string) {
  return useQuery({ ...getOrderOpenItemsOptions({ path: { id } }), staleTime: 0 });
}

export function useAmendmentList(orderId: string) {
  return usePagedQuery(listAmendmentsInfiniteOptions({ path: { id: orderId } }));
}
