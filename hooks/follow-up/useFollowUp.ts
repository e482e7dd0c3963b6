import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListMilestonesData } from '@/services/generated';
import {
  getFollowUpTemplateOptions,
  listMilestonesInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useWorklist(query: ListMilestonesData['query']) {
  return usePagedQuery(listMilestonesInfiniteOptions({ query }));
}

export function useFollowUpTemplate() {
  return useQuery(getFollowUpTemplateOptions());
}
