import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListLettersOfCreditData } from '@/services/generated';
import {
  getLetterOfCreditOptions,
  listLettersOfCreditInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

export function useLetterOfCreditList(query: ListLettersOfCreditData['query']) {
  return usePagedQuery(listLettersOfCreditInfiniteOptions({ query }));
}

export function useLetterOfCredit(id: string) {
  return useQuery(getLetterOfCreditOptions({ path: { id } }));
}
