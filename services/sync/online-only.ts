/** The rules for `ONLINE_ONLY_OPERATIONS`, which are sent only at the moment that the user asks. */
import { AxiosError } from 'axios';

import { isOnlineOnly } from '@/lib/queued-operations';
import { useConnectivityStore } from '@/stores/connectivity';
import type { QueuedRecord } from '@/stores/sync-queue';

import { buildLocalError } from '../api-errors';

/** Throws a network error if `operation` is online-only and the server cannot be reached. */
export function assertConnection({ operation }: Pick<QueuedRecord, 'operation'>): void {
  if (isOnlineOnly(operation) && !useConnectivityStore.getState().isOnline) {
    throw new AxiosError(`${operation} requires a connection`, AxiosError.ERR_NETWORK);
  }
}

/** Marks a pending online-only record as rejected, so that it waits for the user's retry. */
export function preventAutomaticReplay(record: QueuedRecord): QueuedRecord {
  if (!isOnlineOnly(record.operation) || record.rejection) return record;
  return { ...record, rejection: buildLocalError('request_unanswered') };
}
