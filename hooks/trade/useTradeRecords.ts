/** Queries of invoices, packing lists, letters of credit and customs contracts. */
import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListCustomsContractsData, ListLettersOfCreditData, ListTradeDocsData } from '@/services/generated';
import {
  getCustomsContractOptions,
  getInvoiceDraftOptions,
  getLetterOfCreditOptions,
  getTradeDocOptions,
  listCustomsContractsInfiniteOptions,
  listCustomsEntriesInfiniteOptions,
  listLettersOfCreditInfiniteOptions,
  listTradeDocsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

const MAX_PAGE_SIZE = 200;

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

/** Withholds a cached draft until it is refetched, because a form takes its initial values only once. */
export function useInvoiceDraft(orderId: string, shipmentId?: string) {
  const query = useQuery({
    ...getInvoiceDraftOptions({ path: { id: orderId }, query: { shipmentId } }),
    refetchOnMount: 'always',
  });
  const { data, dataUpdatedAt, error, refetch, isFetchedAfterMount } = query;
  return { data: isFetchedAfterMount ? data : undefined, dataUpdatedAt, error, refetch };
}

export function useLetterOfCreditList(query: ListLettersOfCreditData['query']) {
  return usePagedQuery(listLettersOfCreditInfiniteOptions({ query }));
}

export function useLetterOfCredit(id: string) {
  return useQuery(getLetterOfCreditOptions({ path: { id } }));
}

export function useCustomsContractList(query: ListCustomsContractsData['query']) {
  return usePagedQuery(listCustomsContractsInfiniteOptions({ query }));
}

export function useCustomsContract(id: string) {
  return useQuery(getCustomsContractOptions({ path: { id } }));
}

export function useCustomsEntryList(contractId: string) {
  return usePagedQuery(listCustomsEntriesInfiniteOptions({ path: { id: contractId } }));
}
