import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListPayrollRecordsData, ListPayrollRunsData } from '@/services/generated';
import {
  getPayrollRunOptions,
  listPayrollRecordsInfiniteOptions,
  listPayrollRunsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function usePayrollRunList(query: ListPayrollRunsData['query']) {
  return usePagedQuery(listPayrollRunsInfiniteOptions({ query }));
}

export function usePayrollRun(id: string) {
  return useQuery(getPayrollRunOptions({ path: { id } }));
}

export function usePayrollRecords(id: string, query: ListPayrollRecordsData['query']) {
  return usePagedQuery(listPayrollRecordsInfiniteOptions({ path: { id }, query }));
}
