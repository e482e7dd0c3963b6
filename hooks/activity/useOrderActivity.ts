import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ActivityScope } from '@/services/generated';
import { listOrderActivityInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useOrderActivity(orderId: string, scope: ActivityScope) {
  return usePagedQuery(listOrderActivityInfiniteOptions({ path: { id: orderId }, query: { scope } }));
}
