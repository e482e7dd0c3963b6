import { useQuery } from '@tanstack/react-query';

import { mapItems } from '@/hooks/list-queries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListCostSheetsData } from '@/services/generated';
import {
  getCostSheetOptions,
  getCostSourcesOptions,
  listCostSheetsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useCostSheetList(query: ListCostSheetsData['query']) {
  const sheets = usePagedQuery(listCostSheetsInfiniteOptions({ query }));
  return mapItems(sheets, (sheet) => ({ ...sheet, id: sheet.orderId }));
}

export function useCostSheet(orderId: string) {
  return useQuery(getCostSheetOptions({ path: { orderId } }));
}

export function useCostSources(orderId: string) {
  return useQuery(getCostSourcesOptions({ path: { orderId } }));
}
