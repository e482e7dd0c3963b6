import { useMemo, useState } from 'react';

import type { QueuedOperation } from '@/lib/queued-operations';
import type * as api from '@/services/generated';
import { type QueuedRecord, useSyncQueueStore } from '@/stores/sync-queue';

type QueuedBody<Operation extends QueuedOperation> = Parameters<(typeof api)[Operation]>[0]['body'];

/** The pending and rejected records of `operation`, oldest first, with their request bodies. */
export function useQueuedRecords<Operation extends QueuedOperation>(
  operation: Operation,
): QueuedRecord<QueuedBody<Operation>>[] {
  const records = useSyncQueueStore((state) => state.records);
  return useMemo(
    () => records.filter((record) => record.operation === operation) as QueuedRecord<QueuedBody<Operation>>[],
    [operation, records],
  );
}

/** The bodies of the `operation` records that will reach the server and name `referencedId`, when the form opened. */
export function usePendingBodies<Operation extends QueuedOperation>(
  operation: Operation,
  referencedId: string,
): QueuedBody<Operation>[] {
  const records = useQueuedRecords(operation);
  const [bodies] = useState(() =>
    records
      .filter((record) => !record.rejection && record.referencedIds.includes(referencedId))
      .map(({ body }) => body),
  );
  return bodies;
}

export interface PendingFilter {
  operations: QueuedOperation[];
  /** Only records that name this one, such as the comments of one order. */
  referencedId?: string;
  /** Only records whose request body has these values, such as `{ type: 'customer' }`. */
  where?: Record<string, unknown>;
}

/** The pending and rejected records that match the filter, newest first. */
export function usePendingRecords({ operations, referencedId, where = {} }: PendingFilter): QueuedRecord[] {
  function isMatch({ operation, referencedIds, body }: QueuedRecord): boolean {
    return (
      operations.some((name) => name === operation) &&
      (!referencedId || referencedIds.includes(referencedId)) &&
      Object.entries(where).every(([name, value]) => [value].flat().includes(body[name]))
    );
  }

  return useSyncQueueStore((state) => state.records)
    .filter(isMatch)
    .reverse();
}

export function useSyncCounts(): { pendingCount: number; rejectedCount: number } {
  const totalCount = useSyncQueueStore((state) => state.records.length);
  const rejectedCount = useSyncQueueStore((state) => state.records.filter((record) => record.rejection).length);
  return { pendingCount: totalCount - rejectedCount, rejectedCount };
}
