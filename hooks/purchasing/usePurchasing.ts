import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListPurchaseOrdersData } from '@/services/generated';
import {
  getOrderMaterialsOptions,
  getPurchaseOrderOptions,
  listPurchaseOrdersInfiniteOptions,
  listPurchaseSuggestionsOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function usePurchaseSuggestions() {
  return useQuery(listPurchaseSuggestionsOptions());
}

export function usePurchaseOrderList(query: ListPurchaseOrdersData['query']) {
  return usePagedQuery(listPurchaseOrdersInfiniteOptions({ query }));
}

export function usePurchaseOrder(id: string) {
  return useQuery(getPurchaseOrderOptions({ path: { id } }));
}

export function useOrderMaterials(orderId: string) {
  return useQuery(getOrderMaterialsOptions({ path: { id: orderId } }));
}
