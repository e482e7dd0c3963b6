import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListApprovalsData } from '@/services/generated';
import { getApprovalOptions, listApprovalsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useApprovalList(query: ListApprovalsData['query']) {
  return usePagedQuery(listApprovalsInfiniteOptions({ query }));
}

export function useApproval(id: string) {
  return useQuery(getApprovalOptions({ path: { id } }));
}
