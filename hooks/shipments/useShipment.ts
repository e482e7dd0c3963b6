import { useQuery } from '@tanstack/react-query';

import { getShipmentOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useShipment(id: string) {
  return useQuery(getShipmentOptions({ path: { id } }));
}
