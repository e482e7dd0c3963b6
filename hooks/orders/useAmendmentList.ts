import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listAmendmentsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useAmendmentList(orderId: string) {
  return usePagedQuery(listAmendmentsInfiniteOptions({ path: { id: orderId } }));
}
