import { useQuery } from '@tanstack/react-query';

import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListSamplesData, SampleSummary } from '@/services/generated';
import {
  getSampleOptions,
  listOrdersOptions,
  listSamplesInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

const LATEST_ORDER_COUNT = 10;

export function useSampleList(query: ListSamplesData['query']) {
  return usePagedQuery(listSamplesInfiniteOptions({ query }));
}

/** Disabled while `id` is `''`. */
export function useSample(id: string) {
  return useQuery({ ...getSampleOptions({ path: { id } }), enabled: id !== '' });
}

export function useSampleOrders(sampleId: string) {
  return useQuery(listOrdersOptions({ query: { sampleId, descending: true, limit: LATEST_ORDER_COUNT } }));
}

/** The sample that a form names, from the server or the offline copy. */
export function useChosenSample(id: string): SampleSummary | undefined {
  return useRecordOrOfflineCopy('samples', id, useSample(id).data);
}
