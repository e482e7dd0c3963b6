import { useQuery } from '@tanstack/react-query';

import { getOrderOpenItemsOptions } from '@/services/generated/@tanstack/react-query.gen';

/** Always refetched, because the user is about to end the order on the strength of it. */
export function useOrderOpenItems(id: string) {
  return useQuery({ ...getOrderOpenItemsOptions({ path: { id } }), staleTime: 0 });
}
