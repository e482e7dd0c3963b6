import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import type { QueryState } from '@/hooks/usePagedQuery';
import type { PartyRead } from '@/services/generated';

import { useParty } from './useBaseData';

/** The party `id` from the server, and until it has loaded from the sync queue or the offline copy. */
export function usePartyOrOfflineCopy(id: string): QueryState<PartyRead> {
  const { data: loadedParty, dataUpdatedAt, error, refetch } = useParty(id);
  const data = useRecordOrOfflineCopy('parties', id, loadedParty);
  const isCopy = data !== loadedParty;
  return { data, dataUpdatedAt, error: isCopy ? null : error, refetch };
}
