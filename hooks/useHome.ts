import { useQuery } from '@tanstack/react-query';

import { getHomeOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useHome() {
  return useQuery(getHomeOptions());
}
