import { useQuery } from '@tanstack/react-query';

import { withholdCachedData } from '@/hooks/fresh-data';
import { prependQueuedItems } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import { matchesSearch } from '@/lib/text-search';
import type { CompareWorkLogsData, WorkLogCreate, WorkLogRead } from '@/services/generated';
import {
  compareWorkLogsOptions,
  getWorkLogOptions,
  listWorkLogsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { QueuedRecord } from '@/stores/sync-queue';

export type WorkLogListItem = Omit<WorkLogRead, 'version'> & { queuedRecord?: QueuedRecord<WorkLogCreate> };

/** The entries of `userId`, or of everyone, newest first, including those in the sync queue. */
export function useWorkLogList(userId: string | undefined, search: string): PagedQuery<WorkLogListItem> {
  const { user } = useAccount();
  const serverQuery = usePagedQuery(listWorkLogsInfiniteOptions({ query: { userId, search } }));
  const queuedLogs = useQueuedRecords('createWorkLog')
    .filter(({ body }) => matchesSearch(search, body.text))
    .map((queuedRecord) => ({
      ...queuedRecord.body,
      id: queuedRecord.id,
      userId: user.id,
      userName: user.name,
      queuedRecord,
    }));
  const query = prependQueuedItems<WorkLogListItem>(serverQuery, queuedLogs);
  return {
    ...query,
    data: query.data && [...query.data].sort((first, second) => second.date.localeCompare(first.date)),
  };
}

/** For the edit form, which must start from the current version. */
export function useFreshWorkLog(id: string) {
  return withholdCachedData(useQuery({ ...getWorkLogOptions({ path: { id } }), refetchOnMount: 'always' }));
}

export function useWorkLogComparison(query: CompareWorkLogsData['query']) {
  return useQuery(compareWorkLogsOptions({ query }));
}

/** The screen on which the author changes `log`. */
export function getWorkLogRoute(log: WorkLogListItem): string {
  return log.queuedRecord ? `/sync/${log.id}` : `/work-logs/${log.id}`;
}
