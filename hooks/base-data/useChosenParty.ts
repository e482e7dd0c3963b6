import type { PartyRead } from '@/services/generated';

import { usePartyOrOfflineCopy } from './usePartyOrOfflineCopy';

/** The party that a form names, from the server, the sync queue or the offline copy. */
export function useChosenParty(id: string): PartyRead | undefined {
  return usePartyOrOfflineCopy(id).data;
}
