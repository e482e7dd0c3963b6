import { create } from 'zustand';

import type { Operation } from '@/lib/queued-operations';
import type { ErrorResponse } from '@/services/generated';

export type RecordBody = Record<string, unknown>;

/** A create request that the server has not confirmed yet. */
export interface QueuedRecord<Body = RecordBody> {
  /** The client id, which makes every replay idempotent. */
  id: string;
  sequence: number;
  queuedAt: string;
  operation: Operation;
  /** The id in the request path, for a record that is added to a document. */
  parentId?: string;
  body: Body;
  /** The file to upload, which the attachment store holds under `id`. */
  attachment?: { name: string; type: string };
  /** The ids of the other records that the request names. */
  referencedIds: string[];
  /** The names of `referencedIds` when the record was queued, so that it stays readable without the query cache. */
  labels: Record<string, string>;
  /** True from sending until an answer arrives. The server may hold the record then, so it cannot be edited. */
  isUnconfirmed: boolean;
  serverErrorCount: number;
  rejection: ErrorResponse | null;
}

interface SyncQueueState {
  /** The records of the signed-in user on the current server, in sequence order. */
  records: QueuedRecord[];
  /** The stored records that a form is sending. They are absent from `records`. */
  heldIds: string[];
  isReplaying: boolean;
}

export const useSyncQueueStore = create<SyncQueueState>(() => ({ records: [], heldIds: [], isReplaying: false }));
