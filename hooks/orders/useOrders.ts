import { useQuery } from '@tanstack/react-query';

import { getOrderOptions } from '@/services/generated/@tanstack/react-query.gen';

/** The query is disabled while `id` is `''`. */
export function useOrder(id: string) {
  return useQuery({ ...getOrderOptions({ path: { id } }), enabled: id !== '' });
}
