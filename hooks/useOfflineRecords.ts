/** Lets pickers list, search and name records without a connection, including those in the sync queue. */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { matchesSearch } from '@/lib/text-search';
import { isNetworkError } from '@/services/api-errors';
import { getOfflineRecordsOptions, type OfflineRecords, type OfflineResource } from '@/services/offline-records';
import { listQueuedItems } from '@/services/sync/queued-items';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSyncQueueStore } from '@/stores/sync-queue';

import { prependQueuedItems } from './list-queries';
import type { PagedQuery } from './usePagedQuery';

const SEARCHED_FIELDS = ['name', 'code', 'styleNo', 'styleName', 'orderNo', 'customerName', 'customerPoNo'];

/** `search` matches names and numbers. Any other field must equal the value, or one of the values, unless undefined. */
type Filters = { search: string } & Record<string, unknown>;

function matchesFilters(record: object, { search, ...filters }: Filters): boolean {
  return (
    Object.entries(filters).every(
      ([name, value]) => value === undefined || [value].flat().includes(Reflect.get(record, name)),
    ) && SEARCHED_FIELDS.some((name) => matchesSearch(search, String(Reflect.get(record, name) ?? '')))
  );
}

function useOfflineCopy<Resource extends OfflineResource>(resource: Resource): OfflineRecords[Resource][] | undefined {
  // Disabled, because live updates refresh the copy.
  return useQuery({ ...getOfflineRecordsOptions(resource), enabled: false }).data;
}

function useQueuedItems<Resource extends OfflineResource>(resource: Resource): OfflineRecords[Resource][] {
  const records = useSyncQueueStore((state) => state.records);
  return useMemo(() => listQueuedItems(resource, records), [records, resource]);
}

/** Lists the queued records that match `filters`, then `query`, or without a connection the offline copy. */
export function useOfflineFallback<Resource extends OfflineResource>(
  resource: Resource,
  query: PagedQuery<OfflineRecords[Resource]>,
  filters: Filters,
): PagedQuery<OfflineRecords[Resource]> {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const records = useOfflineCopy(resource);
  const queuedItems = useQueuedItems(resource).filter((item) => matchesFilters(item, filters));
  if (!records || (isOnline && !isNetworkError(query.error))) return prependQueuedItems(query, queuedItems);
  const data = records.filter((record) => matchesFilters(record, filters));
  return prependQueuedItems({ ...query, data, error: null, isLoadingMore: false, loadMore: () => {} }, queuedItems);
}

/** Returns `record` once it is loaded, and until then the record `id` of the sync queue or the offline copy. */
export function useRecordOrOfflineCopy<Resource extends OfflineResource, Loaded>(
  resource: Resource,
  id: string,
  record: Loaded | undefined,
): Loaded | OfflineRecords[Resource] | undefined {
  const records = useOfflineCopy(resource);
  const queuedItems = useQueuedItems(resource);
  const hasId = (candidate: { id: string }) => candidate.id === id;
  return record ?? queuedItems.find(hasId) ?? records?.find(hasId);
}
