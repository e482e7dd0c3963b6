/** Base data queries. A record query is disabled while its `id` is `''`. */
import { useQuery } from '@tanstack/react-query';

import { withholdCachedData } from '@/hooks/fresh-data';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type {
  ListColoursData,
  ListMaterialsData,
  ListPartiesData,
  ListSizesData,
  ListWorkersData,
  ListWorkshopsData,
} from '@/services/generated';
import {
  getMaterialOptions,
  getPartyOptions,
  getWorkerOptions,
  getWorkshopOptions,
  listColoursInfiniteOptions,
  listMaterialsInfiniteOptions,
  listPartiesInfiniteOptions,
  listSizesInfiniteOptions,
  listWorkersInfiniteOptions,
  listWorkshopsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '@/services/offline-records';

export function usePartyList(query: ListPartiesData['query']) {
  return usePagedQuery(listPartiesInfiniteOptions({ query }));
}

export function useParty(id: string) {
  return useQuery({ ...getPartyOptions({ path: { id } }), enabled: id !== '' });
}

export function useMaterialList(query: ListMaterialsData['query']) {
  return usePagedQuery(listMaterialsInfiniteOptions({ query }));
}

export function useMaterial(id: string) {
  return useQuery({ ...getMaterialOptions({ path: { id } }), enabled: id !== '' });
}

/** For the edit form, which must start from the current version. */
export function useFreshMaterial(id: string) {
  return withholdCachedData(useQuery({ ...getMaterialOptions({ path: { id } }), refetchOnMount: 'always' }));
}

export function useSizeList(query?: ListSizesData['query']) {
  return usePagedQuery(listSizesInfiniteOptions({ query: { limit: MAX_PAGE_SIZE, ...query } }));
}

export function useColourList(query?: ListColoursData['query']) {
  return usePagedQuery(listColoursInfiniteOptions({ query: { limit: MAX_PAGE_SIZE, ...query } }));
}

export function useWorkshopList(query: ListWorkshopsData['query']) {
  return usePagedQuery(listWorkshopsInfiniteOptions({ query }));
}

export function useWorkshop(id: string) {
  return useQuery({ ...getWorkshopOptions({ path: { id } }), enabled: id !== '' });
}

export function useWorkerList(query: ListWorkersData['query']) {
  return usePagedQuery(listWorkersInfiniteOptions({ query }));
}

export function useWorker(id: string) {
  return useQuery({ ...getWorkerOptions({ path: { id } }), enabled: id !== '' });
}
