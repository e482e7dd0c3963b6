import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListCustomsContractsData } from '@/services/generated';
import {
  getCustomsContractOptions,
  listCustomsContractsInfiniteOptions,
  listCustomsEntriesInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useCustomsContractList(query: ListCustomsContractsData['query']) {
  return usePagedQuery(listCustomsContractsInfiniteOptions({ query }));
}

export function useCustomsContract(id: string) {
  return useQuery(getCustomsContractOptions({ path: { id } }));
}

export function useCustomsEntryList(contractId: string) {
  return usePagedQuery(listCustomsEntriesInfiniteOptions({ path: { id: contractId } }));
}
