/** Stock queries. A record query is disabled while its id is `''`. */
import { useQuery } from '@tanstack/react-query';

import { useMaterial } from '@/hooks/base-data/useBaseData';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { GetStockReportData, ListStockData } from '@/services/generated';
import {
  getOrderStockOptions,
  getStockItemOptions,
  getStockReportInfiniteOptions,
  getStockSummaryOptions,
  listStockInfiniteOptions,
  listStockMovementsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useStockList(query: ListStockData['query']) {
  return usePagedQuery(listStockInfiniteOptions({ query }));
}

export function useStockSummary() {
  return useQuery(getStockSummaryOptions());
}

export function useStockItem(materialId: string) {
  return useQuery({ ...getStockItemOptions({ path: { materialId } }), enabled: materialId !== '' });
}

/** The material that a stock form shows, from the offline copy while it cannot be loaded. */
export function useFormMaterial(materialId: string) {
  return useRecordOrOfflineCopy('materials', materialId, useMaterial(materialId).data);
}

export function useStockMovements(materialId: string) {
  return usePagedQuery(listStockMovementsInfiniteOptions({ query: { materialId } }));
}

/** Always refetched on mount, because forms prefill quantities from it. */
export function useOrderStock(id: string) {
  return useQuery({ ...getOrderStockOptions({ path: { id } }), enabled: id !== '', staleTime: 0 });
}

export function useStockReport(query: GetStockReportData['query']) {
  return usePagedQuery(getStockReportInfiniteOptions({ query }));
}
