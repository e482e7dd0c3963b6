import { useQuery } from '@tanstack/react-query';

import { withholdCachedData } from '@/hooks/fresh-data';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listOutstandingPurchases, OPEN_STATUSES } from '@/lib/purchase-orders';
import type { ListPurchaseOrdersData } from '@/services/generated';
import {
  getOrderMaterialsOptions,
  getPurchaseOrderOptions,
  listPurchaseOrdersInfiniteOptions,
  listPurchaseOrdersOptions,
  listPurchaseSuggestionsOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function usePurchaseSuggestions() {
  return useQuery(listPurchaseSuggestionsOptions());
}

export function usePurchaseOrderList(query: ListPurchaseOrdersData['query']) {
  return usePagedQuery(listPurchaseOrdersInfiniteOptions({ query }));
}

/** The query is disabled while `id` is `''`. */
export function usePurchaseOrder(id: string) {
  return useQuery({ ...getPurchaseOrderOptions({ path: { id } }), enabled: id !== '' });
}

/** For the receipt form, which takes the outstanding quantities once and must not take them from an outdated copy. */
export function useFreshPurchaseOrder(id: string) {
  return withholdCachedData(useQuery({ ...getPurchaseOrderOptions({ path: { id } }), refetchOnMount: 'always' }));
}

export function useOrderMaterials(orderId: string) {
  return useQuery(getOrderMaterialsOptions({ path: { id: orderId } }));
}

/** The purchase orders that still owe some of a material, drafts included. Disabled while `materialId` is `''`. */
export function useOutstandingPurchases(materialId: string) {
  return useQuery({
    ...listPurchaseOrdersOptions({ query: { materialId, status: OPEN_STATUSES } }),
    select: (page) => listOutstandingPurchases(page.items, materialId),
    enabled: materialId !== '',
  });
}
