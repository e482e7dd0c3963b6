/** Queries of invoices and packing lists. */
import { useQuery } from '@tanstack/react-query';

import { withholdCachedData } from '@/hooks/fresh-data';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListTradeDocsData } from '@/services/generated';
import {
  getInvoiceDraftOptions,
  getTradeDocOptions,
  listTradeDocsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '@/services/offline-records';

export function useTradeDocList(query: ListTradeDocsData['query']) {
  return usePagedQuery(listTradeDocsInfiniteOptions({ query }));
}

export function useOrderTradeDocs(orderId: string) {
  return useTradeDocList({ orderId, limit: MAX_PAGE_SIZE });
}

export function useTradeDoc(id: string) {
  return useQuery(getTradeDocOptions({ path: { id } }));
}

export function useInvoice(id: string) {
  return useQuery({
    ...getTradeDocOptions({ path: { id } }),
    select: (document) => {
      if (document.type !== 'invoice')
        throw new Error(`Trade document ${id} has type ${document.type}, expected invoice`);
      return document;
    },
  });
}

export function useInvoiceDraft(orderId: string, shipmentId?: string) {
  const options = getInvoiceDraftOptions({ path: { id: orderId }, query: { shipmentId } });
  return withholdCachedData(useQuery({ ...options, refetchOnMount: 'always' }));
}

/** Loads the draft of a new invoice in advance, so that its form can open offline. */
export function useInvoiceDraftPrefetch(orderId: string, enabled: boolean): void {
  useQuery({ ...getInvoiceDraftOptions({ path: { id: orderId }, query: {} }), enabled, notifyOnChangeProps: [] });
}
