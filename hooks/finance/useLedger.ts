import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListCashBookData, ListLedgerEntriesData, ListPartyBalancesData } from '@/services/generated';
import {
  getLedgerEntryOptions,
  listCashBalancesOptions,
  listCashBookInfiniteOptions,
  listLedgerEntriesInfiniteOptions,
  listLedgerEntriesOptions,
  listPartyBalancesOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '@/services/offline-records';

export function useLedgerEntryList(query: ListLedgerEntriesData['query']) {
  return usePagedQuery(listLedgerEntriesInfiniteOptions({ query }));
}

export function useLedgerEntry(id: string) {
  return useQuery(getLedgerEntryOptions({ path: { id } }));
}

/** The open entries that a payment can settle, earliest due date first. */
export function useOpenEntries(query: NonNullable<ListLedgerEntriesData['query']>, enabled = true) {
  return useQuery({
    ...listLedgerEntriesOptions({ query: { ...query, status: 'open', limit: MAX_PAGE_SIZE } }),
    // Without a partyId filter the server lists every party, and a payment without a party settles none of those.
    select: (page) => page.items.filter((entry) => entry.partyId === (query.partyId ?? null)),
    enabled,
  });
}

export function useDocumentEntries(query: { orderId?: string; purchaseOrderId?: string }) {
  return useQuery(listLedgerEntriesOptions({ query: { ...query, limit: MAX_PAGE_SIZE } }));
}

export function usePartyBalances(query: ListPartyBalancesData['query']) {
  return useQuery({ ...listPartyBalancesOptions({ query }), placeholderData: keepPreviousData });
}

export function useCashBook(query: ListCashBookData['query']) {
  return usePagedQuery(listCashBookInfiniteOptions({ query }));
}

export function useCashBalances() {
  return useQuery(listCashBalancesOptions());
}
