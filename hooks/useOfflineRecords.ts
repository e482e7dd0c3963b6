/** Lets pickers list, search and name records without a connection. */
import { useQuery } from '@tanstack/react-query';

import { isNetworkError } from '@/services/api-errors';
import type { PartyCreate, PartyRead } from '@/services/generated';
import { getOfflineRecordsOptions, type OfflineRecords, type OfflineResource } from '@/services/offline-records';
import { useConnectivityStore } from '@/stores/connectivity';
import type { QueuedRecord } from '@/stores/sync-queue';

import type { PagedQuery } from './usePagedQuery';
import { useQueuedRecords } from './useQueuedRecords';

/** The version of a record that the server has not stored. */
export const QUEUED_VERSION = 0;
const SEARCHED_FIELDS = ['name', 'code', 'styleNo', 'styleName', 'orderNo', 'customerName', 'customerPoNo'];

/** `search` matches names and numbers. Any other field must equal the value, or one of the values, unless undefined. */
type Filters = { search: string } & Record<string, unknown>;

function matchesFilters(record: object, { search, ...filters }: Filters): boolean {
  return (
    Object.entries(filters).every(
      ([name, value]) => value === undefined || [value].flat().includes(Reflect.get(record, name)),
    ) &&
    SEARCHED_FIELDS.some((name) =>
      String(Reflect.get(record, name) ?? '')
        .toLowerCase()
        .includes(search.toLowerCase()),
    )
  );
}

function useOfflineCopy<Resource extends OfflineResource>(resource: Resource): OfflineRecords[Resource][] | undefined {
  // Disabled, because live updates refresh the copy.
  return useQuery({ ...getOfflineRecordsOptions(resource), enabled: false }).data;
}

/** Returns `query` while the server answers, otherwise the records of the offline copy that match `filters`. */
export function useOfflineFallback<Resource extends OfflineResource>(
  resource: Resource,
  query: PagedQuery<OfflineRecords[Resource]>,
  filters: Filters,
): PagedQuery<OfflineRecords[Resource]> {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const records = useOfflineCopy(resource);
  if (!records || (isOnline && !isNetworkError(query.error))) return query;
  const data = records.filter((record) => matchesFilters(record, filters));
  return { ...query, data, error: null, isLoadingMore: false, loadMore: () => undefined };
}

/** Returns `record` once it is loaded, and until then the record `id` of the offline copy. */
export function useRecordOrOfflineCopy<Resource extends OfflineResource, Loaded>(
  resource: Resource,
  id: string,
  record: Loaded | undefined,
): Loaded | OfflineRecords[Resource] | undefined {
  const records = useOfflineCopy(resource);
  return record ?? records?.find((candidate) => candidate.id === id);
}

function buildQueuedParty({ id, body }: QueuedRecord<PartyCreate>): PartyRead {
  const {
    type,
    name,
    country = '',
    currency,
    paymentTermsDays = 0,
    contactName = '',
    email = null,
    phone = '',
    address = '',
  } = body;
  return {
    id,
    type,
    name,
    country,
    currency,
    paymentTermsDays,
    contactName,
    email,
    phone,
    address,
    archived: false,
    version: QUEUED_VERSION,
  };
}

/** The customers and suppliers that exist only in the sync queue. */
export function useQueuedParties(): PartyRead[] {
  return useQueuedRecords('createParty').map(buildQueuedParty);
}

/** Lists the queued parties that match `filters` before those of `query`. */
export function useWithQueuedParties(query: PagedQuery<PartyRead>, filters: Filters): PagedQuery<PartyRead> {
  return prependQueuedItems(
    query,
    useQueuedParties().filter((party) => matchesFilters(party, filters)),
  );
}

/** Adds `queuedItems` to a list, even one that could not load. An item that the server already lists is skipped. */
export function prependQueuedItems<Item extends { id: string }>(
  query: PagedQuery<Item>,
  queuedItems: Item[],
): PagedQuery<Item> {
  if (queuedItems.length === 0) return query;
  const items = query.data ?? [];
  const listedIds = new Set(items.map(({ id }) => id));
  return {
    ...query,
    error: query.data && query.error,
    data: [...queuedItems.filter(({ id }) => !listedIds.has(id)), ...items],
  };
}
