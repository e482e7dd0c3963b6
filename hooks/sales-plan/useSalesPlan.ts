import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useToday } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getPeriod, getYear } from '@/lib/periods';
import type { PlanGrouping } from '@/services/generated';
import {
  getSalesPlanBreakdownOptions,
  getSalesPlanOptions,
  listSalesPlanOrdersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

/** A customer, a merchandiser or, with neither, the company. */
export interface PlanScope {
  customerId?: string;
  ownerId?: string;
}

/** The scope and the `YYYY-MM` period that the route names; the period defaults to the current month. */
export function usePlanParams(): { scope: PlanScope; period: string; year: number } {
  const currentPeriod = getPeriod(useToday());
  const {
    customerId,
    ownerId,
    period = currentPeriod,
  } = useLocalSearchParams<{ customerId?: string; ownerId?: string; period?: string }>();
  return { scope: { customerId, ownerId }, period, year: getYear(period) };
}

export function useSalesPlan(year: number, scope: PlanScope) {
  return useQuery({ ...getSalesPlanOptions({ query: { year, ...scope } }), placeholderData: keepPreviousData });
}

export function usePlanBreakdown(year: number, groupBy: PlanGrouping) {
  return useQuery(getSalesPlanBreakdownOptions({ query: { year, groupBy } }));
}

export function usePlanOrders(period: string, scope: PlanScope) {
  return usePagedQuery(listSalesPlanOrdersInfiniteOptions({ query: { period, ...scope } }));
}
