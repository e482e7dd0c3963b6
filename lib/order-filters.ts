import { addMonths, endOfMonth, parseISO, startOfMonth } from 'date-fns';

import type { ListOrdersData, OrderStage } from '@/services/generated';

import { shiftDate, toIsoDate } from './dates';

export const UNSHIPPED_STAGES: OrderStage[] = ['draft', 'pending_approval', 'confirmed', 'in_production'];
export const FILTER_STAGES: OrderStage[] = [...UNSHIPPED_STAGES, 'shipped', 'closed', 'cancelled'];
export const SHIP_RANGE_PRESETS = ['next30Days', 'thisMonth', 'nextMonth'] as const;

export type StageFilter = OrderStage | 'open' | 'all';
export type ShipRangePreset = (typeof SHIP_RANGE_PRESETS)[number];

export interface ShipDateRange {
  shipDateFrom?: string;
  shipDateTo?: string;
}

/** The route parameters of the order list, so that other screens can link to a filtered list. */
export type OrderFilters = {
  stage?: StageFilter;
  customerId?: string;
  ownerId?: string;
  shipDateFrom?: string;
  shipDateTo?: string;
  atRisk?: 'true';
  sort?: 'earliest' | 'latest';
};

export const CLEARED_FILTERS: Record<keyof OrderFilters, undefined> = {
  stage: undefined,
  customerId: undefined,
  ownerId: undefined,
  shipDateFrom: undefined,
  shipDateTo: undefined,
  atRisk: undefined,
  sort: undefined,
};

/** Until the user chooses a stage, the list shows open orders, but a search or a customer covers every stage. */
export function resolveStageFilter(filters: OrderFilters, search: string): StageFilter {
  return filters.stage ?? (search || filters.customerId ? 'all' : 'open');
}

export function hasNarrowingFilter({ stage, customerId, ownerId, shipDateFrom, shipDateTo, atRisk }: OrderFilters) {
  const hasSingleStage = stage !== undefined && stage !== 'open' && stage !== 'all';
  return hasSingleStage || [customerId, ownerId, shipDateFrom, shipDateTo, atRisk].some(Boolean);
}

export function buildOrderListQuery(filters: OrderFilters, search: string): NonNullable<ListOrdersData['query']> {
  const { customerId, ownerId, shipDateFrom, shipDateTo, atRisk, sort } = filters;
  const stages = getStages(resolveStageFilter(filters, search));
  // Work in hand is most urgent at the earliest date; history is most relevant at the latest.
  const isHistory = !atRisk && !stages?.every((stage) => UNSHIPPED_STAGES.includes(stage));
  const descending = sort ? sort === 'latest' : isHistory;
  return {
    search,
    stage: stages,
    customerId,
    ownerId,
    shipDateFrom,
    shipDateTo,
    atRisk: atRisk === 'true',
    descending,
  };
}

function getStages(filter: StageFilter): OrderStage[] | undefined {
  if (filter === 'all') return undefined;
  return filter === 'open' ? UNSHIPPED_STAGES : [filter];
}

export function getShipDateRange(preset: ShipRangePreset, today: string): ShipDateRange {
  if (preset === 'next30Days') return { shipDateFrom: today, shipDateTo: shiftDate(today, 30) };
  const month = addMonths(parseISO(today), preset === 'nextMonth' ? 1 : 0);
  return { shipDateFrom: toIsoDate(startOfMonth(month)), shipDateTo: toIsoDate(endOfMonth(month)) };
}
