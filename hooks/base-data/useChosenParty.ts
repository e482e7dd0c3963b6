import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import type { PartyRead } from '@/services/generated';

import { useParty } from './useBaseData';

/** The party that a form names, from the server, the sync queue or the offline copy. */
export function useChosenParty(id: string): PartyRead | undefined {
  return useRecordOrOfflineCopy('parties', id, useParty(id).data);
}
