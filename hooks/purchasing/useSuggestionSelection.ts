import { useState } from 'react';

import { applySuggestionEdit, type Suggestion, type SuggestionEdit } from '@/lib/purchase-suggestions';
import type { PurchaseSuggestionRead } from '@/services/generated';

export interface SuggestionSelection {
  /** Every suggestion, with the buyer's edits applied. */
  suggestions: Suggestion[];
  selectedSuggestions: Suggestion[];
  isSelected: (suggestion: Suggestion) => boolean;
  /** Selects all of `suggestions`, or deselects them if all are already selected. */
  toggle: (suggestions: Suggestion[]) => void;
  /** Stores `edit` and selects the material. */
  edit: (materialId: string, edit: SuggestionEdit) => void;
  clear: () => void;
}

export function useSuggestionSelection(items: PurchaseSuggestionRead[]): SuggestionSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [edits, setEdits] = useState<Record<string, SuggestionEdit>>({});
  const suggestions = items.map((item) => applySuggestionEdit(item, edits[item.materialId]));
  const isSelected = (suggestion: Suggestion) => selectedIds.has(suggestion.materialId);
  return {
    suggestions,
    selectedSuggestions: suggestions.filter(isSelected),
    isSelected,
    toggle: (group) => {
      const groupIds = group.map(({ materialId }) => materialId);
      const otherIds = [...selectedIds].filter((materialId) => !groupIds.includes(materialId));
      setSelectedIds(new Set(group.every(isSelected) ? otherIds : [...otherIds, ...groupIds]));
    },
    edit: (materialId, edit) => {
      setEdits({ ...edits, [materialId]: edit });
      setSelectedIds(new Set([...selectedIds, materialId]));
    },
    clear: () => {
      setSelectedIds(new Set());
      setEdits({});
    },
  };
}
