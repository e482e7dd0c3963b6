/** The sales order or purchase order that a payment refers to. A record query is disabled while `id` is `''`. */
import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListPurchaseOrdersData } from '@/services/generated';
import {
  getOrderOptions,
  getPurchaseOrderOptions,
  listPurchaseOrdersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export interface FinanceDocument {
  id: string;
  partyId: string;
  currency: string;
}

export function toFinanceDocument(
  document: { id: string; currency: string } & ({ customerId: string } | { supplierId: string }),
): FinanceDocument {
  const partyId = 'customerId' in document ? document.customerId : document.supplierId;
  return { id: document.id, partyId, currency: document.currency };
}

export function useOrderDocument(id: string) {
  return useQuery({ ...getOrderOptions({ path: { id } }), enabled: id !== '' });
}

export function usePurchaseOrderDocument(id: string) {
  return useQuery({ ...getPurchaseOrderOptions({ path: { id } }), enabled: id !== '' });
}

export function usePurchaseOrderChoices(query: ListPurchaseOrdersData['query']) {
  return usePagedQuery(listPurchaseOrdersInfiniteOptions({ query }));
}
