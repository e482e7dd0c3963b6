import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListUsersData } from '@/services/generated';
import {
  getUserOptions,
  listInvitesInfiniteOptions,
  listUsersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useUserList(query: ListUsersData['query']) {
  return usePagedQuery(listUsersInfiniteOptions({ query }));
}

export function useUser(id: string) {
  return useQuery({ ...getUserOptions({ path: { id } }), enabled: id !== '' });
}

export function useInviteList() {
  return usePagedQuery(listInvitesInfiniteOptions());
}
