/** Keeps a copy of the records that pickers offer, so that a form works offline even if it was never opened online. */
import { queryOptions } from '@tanstack/react-query';

import * as api from './generated';
import {
  getExchangeRatesOptions,
  listColoursInfiniteOptions,
  listSizesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { queryClient } from './query-client';

export const MAX_PAGE_SIZE = 200;
/** At most one refresh of a copy starts in this period, because `materials` changes with every stock movement. */
const REFRESH_INTERVAL_MS = 20_000;

/** By table name, as live updates report it. */
export interface OfflineRecords {
  materials: api.MaterialRead;
  parties: api.PartyRead;
  sales_orders: api.OrderListItem;
  samples: api.SampleSummary;
  users: api.UserRead;
  workers: api.WorkerRead;
  workshops: api.WorkshopRead;
}

export type OfflineResource = keyof OfflineRecords;

interface PageRequest {
  query: { limit: number; cursor?: string };
  signal: AbortSignal;
}

interface Source<Item> {
  listPage: (request: PageRequest) => Promise<{ data: { items: Item[]; nextCursor: string | null } }>;
  maxPageCount: number;
}

const SOURCES: { [Resource in OfflineResource]: Source<OfflineRecords[Resource]> } = {
  materials: { listPage: api.listMaterials, maxPageCount: 5 },
  parties: { listPage: api.listParties, maxPageCount: 5 },
  sales_orders: {
    listPage: ({ query, signal }) =>
      api.listOrders({ query: { ...query, stage: ['confirmed', 'in_production'] }, signal }),
    maxPageCount: 2,
  },
  samples: { listPage: api.listSamples, maxPageCount: 2 },
  users: { listPage: api.listUsers, maxPageCount: 5 },
  workers: { listPage: api.listWorkers, maxPageCount: 5 },
  workshops: { listPage: api.listWorkshops, maxPageCount: 1 },
};

async function listRecords<Item>({ listPage, maxPageCount }: Source<Item>, signal: AbortSignal): Promise<Item[]> {
  const records: Item[] = [];
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < maxPageCount; pageCount += 1) {
    const { data: page } = await listPage({ query: { limit: MAX_PAGE_SIZE, cursor }, signal });
    records.push(...page.items);
    if (!page.nextCursor) break;
    cursor = page.nextCursor;
  }
  return records;
}

export function getOfflineRecordsOptions<Resource extends OfflineResource>(resource: Resource) {
  return queryOptions({
    queryKey: ['offlineRecords', resource],
    queryFn: ({ signal }) => listRecords<OfflineRecords[Resource]>(SOURCES[resource], signal),
    staleTime: 0,
  });
}

const FIRST_PAGE = { initialPageParam: '', getNextPageParam: () => null, staleTime: 0 };

/** By table name. Sizes, colours and exchange rates are loaded whole by their forms, so those queries are the copy. */
const PREFETCHERS: Partial<Record<string, () => Promise<void>>> = {
  colours: () =>
    queryClient.prefetchInfiniteQuery({
      ...listColoursInfiniteOptions({ query: { limit: MAX_PAGE_SIZE } }),
      ...FIRST_PAGE,
    }),
  materials: () => queryClient.prefetchQuery(getOfflineRecordsOptions('materials')),
  parties: () => queryClient.prefetchQuery(getOfflineRecordsOptions('parties')),
  sales_orders: () => queryClient.prefetchQuery(getOfflineRecordsOptions('sales_orders')),
  samples: () => queryClient.prefetchQuery(getOfflineRecordsOptions('samples')),
  sizes: () =>
    queryClient.prefetchInfiniteQuery({
      ...listSizesInfiniteOptions({ query: { limit: MAX_PAGE_SIZE } }),
      ...FIRST_PAGE,
    }),
  used_exchange_rates: () => queryClient.prefetchQuery({ ...getExchangeRatesOptions(), staleTime: 0 }),
  users: () => queryClient.prefetchQuery(getOfflineRecordsOptions('users')),
  workers: () => queryClient.prefetchQuery(getOfflineRecordsOptions('workers')),
  workshops: () => queryClient.prefetchQuery(getOfflineRecordsOptions('workshops')),
};

export class OfflineRecordsRefresher {
  private readonly intervalTimeouts = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly outdatedResources = new Set<string>();

  refreshAll(): void {
    this.stop();
    Object.keys(PREFETCHERS).forEach((resource) => this.refreshResource(resource));
  }

  /** Refreshes the copy of `resource` now, or when its interval ends. Ignores a table that has no copy. */
  refreshResource(resource: string): void {
    const prefetch = PREFETCHERS[resource];
    if (!prefetch) return;
    if (this.intervalTimeouts.has(resource)) return void this.outdatedResources.add(resource);
    void prefetch();
    const timeout = setTimeout(() => {
      this.intervalTimeouts.delete(resource);
      if (this.outdatedResources.delete(resource)) this.refreshResource(resource);
    }, REFRESH_INTERVAL_MS);
    this.intervalTimeouts.set(resource, timeout);
  }

  stop(): void {
    this.intervalTimeouts.forEach((timeout) => clearTimeout(timeout));
    this.intervalTimeouts.clear();
    this.outdatedResources.clear();
  }
}
