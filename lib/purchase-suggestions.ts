/** Grouping, filtering and totals of purchase suggestions. */
import Big from 'big.js';

import type { NamedReference, PurchaseSuggestionRead } from '@/services/generated';

import { roundAmount, sumDecimals } from './numbers';
import { matchesSearch } from './text-search';

/** What the buyer changed on a suggestion. */
export interface SuggestionEdit {
  qty: string;
  supplier: NamedReference | null;
}

/** A suggestion with the quantity and supplier that a purchase order would take. */
export type Suggestion = PurchaseSuggestionRead & SuggestionEdit;

export type SuggestionListItem =
  | { type: 'supplier'; id: string; supplier: NamedReference | null; suggestions: Suggestion[] }
  | { type: 'material'; id: string; suggestion: Suggestion; isLast: boolean };

export function applySuggestionEdit(suggestion: PurchaseSuggestionRead, edit?: SuggestionEdit): Suggestion {
  const { supplierId, supplierName, suggestedQty } = suggestion;
  const supplier = supplierId && supplierName ? { id: supplierId, name: supplierName } : null;
  return { ...suggestion, qty: suggestedQty, supplier, ...edit };
}

export function filterSuggestions(suggestions: Suggestion[], search: string): Suggestion[] {
  return suggestions.filter(({ code, name, supplier, orders }) =>
    matchesSearch(search, code, name, supplier?.name, ...orders.map((order) => order.orderNo)),
  );
}

/** Returns a heading per supplier, each followed by its materials, in the order of first appearance. */
export function groupSuggestionsBySupplier(suggestions: Suggestion[]): SuggestionListItem[] {
  const groups = new Map<string, Suggestion[]>();
  for (const suggestion of suggestions) {
    const supplierId = suggestion.supplier?.id ?? '';
    groups.set(supplierId, [...(groups.get(supplierId) ?? []), suggestion]);
  }
  return [...groups].flatMap(([supplierId, group]): SuggestionListItem[] => [
    { type: 'supplier', id: `supplier:${supplierId}`, supplier: group[0]?.supplier ?? null, suggestions: group },
    ...group.map((suggestion, index) => ({
      type: 'material' as const,
      id: suggestion.materialId,
      suggestion,
      isLast: index === group.length - 1,
    })),
  ]);
}

export function countSuppliers(suggestions: Suggestion[]): number {
  return new Set(suggestions.map(({ supplier }) => supplier?.id)).size;
}

export function estimateAmount(suggestions: Suggestion[], currency: string): Big {
  return sumDecimals(suggestions.map(({ qty, price }) => roundAmount(Big(qty).times(price), currency)));
}
