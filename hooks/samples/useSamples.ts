import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListSamplesData } from '@/services/generated';
import { getSampleOptions, listSamplesInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useSampleList(query: ListSamplesData['query']) {
  return usePagedQuery(listSamplesInfiniteOptions({ query }));
}

/** Disabled while `id` is `''`. */
export function useSample(id: string) {
  return useQuery({ ...getSampleOptions({ path: { id } }), enabled: id !== '' });
}
