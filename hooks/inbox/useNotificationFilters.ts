import { useState } from 'react';

import { type ToggledSearch, useToggledSearch } from '@/hooks/useToggledSearch';
import type { NotificationKind } from '@/services/generated';

import type { NotificationFilters } from './useNotifications';

export interface NotificationFilterState {
  query: NotificationFilters;
  search: ToggledSearch;
  setKind: (kind: NotificationKind | null) => void;
  setIsUnreadOnly: (isUnreadOnly: boolean) => void;
  /** False while no filter is active. */
  clear: (() => void) | false;
}

export function useNotificationFilters(): NotificationFilterState {
  const search = useToggledSearch();
  const [kind, setKind] = useState<NotificationKind | null>(null);
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);

  function clear(): void {
    search.setText('');
    setKind(null);
    setIsUnreadOnly(false);
  }

  return {
    query: { search: search.term, kind: kind ?? undefined, read: isUnreadOnly ? false : undefined },
    search,
    setKind,
    setIsUnreadOnly,
    clear: (search.term !== '' || kind !== null || isUnreadOnly) && clear,
  };
}
