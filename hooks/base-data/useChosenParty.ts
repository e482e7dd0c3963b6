import { useQueuedParties, useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import type { PartyRead } from '@/services/generated';

import { useParty } from './useBaseData';

/** The party that a form names, from the sync queue, the server or the offline copy. */
export function useChosenParty(id: string): PartyRead | undefined {
  const queuedParty = useQueuedParties().find((party) => party.id === id);
  const storedParty = useRecordOrOfflineCopy('parties', id, useParty(queuedParty ? '' : id).data);
  return queuedParty ?? storedParty;
}
