import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { GetOrderProfitReportData } from '@/services/generated';
import {
  getAgeingReportOptions,
  getFinanceSummaryOptions,
  getOrderProfitReportInfiniteOptions,
  getSalesByMonthReportOptions,
  getStockValueReportOptions,
  listMonthShipmentsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useFinanceSummary() {
  return useQuery(getFinanceSummaryOptions());
}

export function useAgeingReport() {
  return useQuery(getAgeingReportOptions());
}

export function useSalesByMonthReport(endPeriod: string) {
  return useQuery({ ...getSalesByMonthReportOptions({ query: { endPeriod } }), placeholderData: keepPreviousData });
}

export function useMonthShipments(period: string) {
  return usePagedQuery(listMonthShipmentsInfiniteOptions({ query: { period } }));
}

export function useStockValueReport() {
  return useQuery(getStockValueReportOptions());
}

export function useOrderProfitReport(query: GetOrderProfitReportData['query']) {
  return usePagedQuery(getOrderProfitReportInfiniteOptions({ query }));
}
