import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listOrderActivityInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useOrderActivity(orderId: string, commentsOnly: boolean) {
  return usePagedQuery(listOrderActivityInfiniteOptions({ path: { id: orderId }, query: { commentsOnly } }));
}
