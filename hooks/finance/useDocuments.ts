/** The sales orders and purchase orders that an entry can refer to. A record query is disabled while `id` is `''`. */
import { useQuery } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { OrderListItem, OrderRead, PurchaseOrderSummary } from '@/services/generated';
import {
  getOrderOptions,
  getPurchaseOrderOptions,
  listOrdersInfiniteOptions,
  listPurchaseOrdersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

import { mapItems } from './list-queries';

export interface FinanceDocument {
  id: string;
  number: string;
  partyId: string;
  partyName: string;
  currency: string;
  totalAmount: string | null;
  styleNo?: string | null;
}

function describeOrder(order: OrderListItem | OrderRead): FinanceDocument {
  const { id, orderNo, customerId, customerName, currency, totalAmount, styleNo } = order;
  return { id, number: orderNo, partyId: customerId, partyName: customerName, currency, totalAmount, styleNo };
}

function describePurchaseOrder(purchaseOrder: Omit<PurchaseOrderSummary, 'orderIds'>): FinanceDocument {
  const { id, poNo, supplierId, supplierName, currency, totalAmount } = purchaseOrder;
  return { id, number: poNo, partyId: supplierId, partyName: supplierName, currency, totalAmount };
}

export function useOrderDocuments(search: string, customerId?: string): PagedQuery<FinanceDocument> {
  const options = listOrdersInfiniteOptions({ query: { search, customerId, descending: true } });
  return mapItems(usePagedQuery(options), describeOrder);
}

export function usePurchaseOrderDocuments(search: string, supplierId?: string): PagedQuery<FinanceDocument> {
  const options = listPurchaseOrdersInfiniteOptions({ query: { search, supplierId } });
  return mapItems(usePagedQuery(options), describePurchaseOrder);
}

export function useOrderDocument(id: string) {
  return useQuery({ ...getOrderOptions({ path: { id } }), select: describeOrder, enabled: id !== '' });
}

export function usePurchaseOrderDocument(id: string) {
  return useQuery({ ...getPurchaseOrderOptions({ path: { id } }), select: describePurchaseOrder, enabled: id !== '' });
}
