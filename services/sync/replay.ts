/** Replays the sync queue in order, one request at a time. */
import { isOnlineOnly } from '@/lib/queued-operations';
import { useConnectivityStore } from '@/stores/connectivity';
import { type QueuedRecord, useSyncQueueStore } from '@/stores/sync-queue';

import { getAccountScope, subscribeToAccountScope } from '../account-scope';
import { queryClient } from '../query-client';
import { preventAutomaticReplay } from './online-only';
import { getQueuedRecords, loadQueue, removeRecord, updateRecord } from './queue';
import { findBlockingRecord } from './references';
import { sendRecord, type SyncDevice } from './send';

export const MAX_SERVER_ERROR_COUNT = 5;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** On a weak signal a photo can exceed the usual timeout on every attempt, and would block the queue. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function isSendable(record: QueuedRecord, records: QueuedRecord[]): boolean {
  return !record.rejection && !findBlockingRecord(record, records);
}

function findNextRecord(): QueuedRecord | undefined {
  const records = getQueuedRecords();
  return records.find((record) => isSendable(record, records));
}

/** Whether `record` may bypass the queue. It must not overtake one that it refers to, or a waiting one of its kind. */
export function canSendNow(scope: string, record: QueuedRecord): boolean {
  const records = getQueuedRecords();
  return (
    scope === getAccountScope() &&
    useConnectivityStore.getState().isOnline &&
    !findBlockingRecord(record, records) &&
    !records.some((other) => other.operation === record.operation && isSendable(other, records))
  );
}

class QueueReplayer {
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isRunning = false;
  private isStopped = false;

  constructor(private readonly device: SyncDevice) {}

  /** Starts a run unless one is in progress or a retry is scheduled. */
  readonly replayWhenIdle = (): void => {
    if (!this.isRunning && this.retryTimeout === undefined && this.getSendableRecord()) void this.run();
  };

  readonly replayNow = (): void => {
    clearTimeout(this.retryTimeout);
    this.retryTimeout = undefined;
    this.replayWhenIdle();
  };

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
  }

  private getSendableRecord(): QueuedRecord | undefined {
    return !this.isStopped && useConnectivityStore.getState().isOnline ? findNextRecord() : undefined;
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    useSyncQueueStore.setState({ isReplaying: true });
    let hasProgressed = false;
    for (let record = this.getSendableRecord(); record; record = this.getSendableRecord()) {
      // A storage failure leaves the record queued, like a network failure.
      if (!(await this.replayRecord(record).catch(() => false))) {
        this.scheduleRetry();
        break;
      }
      hasProgressed = true;
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    }
    this.isRunning = false;
    useSyncQueueStore.setState({ isReplaying: false });
    if (hasProgressed && !this.isStopped) await queryClient.invalidateQueries();
  }

  /** Returns false if the queue must pause at this record. */
  private async replayRecord({ id }: QueuedRecord): Promise<boolean> {
    const scope = getAccountScope();
    if (!scope) return false;
    await updateRecord(scope, id, () => ({ isUnconfirmed: true }));
    // During that write the user may have edited or discarded the record, or signed out.
    const record = getQueuedRecords().find((queuedRecord) => queuedRecord.id === id);
    if (!record || this.isStopped) return true;

    const result = await sendRecord(record, this.device, UPLOAD_TIMEOUT_MS);
    if (result.outcome === 'accepted') {
      await removeRecord(scope, record, this.device.attachmentStore);
      return true;
    }
    if (result.outcome !== 'rejected' && isOnlineOnly(record.operation)) {
      await updateRecord(scope, id, preventAutomaticReplay);
      return true;
    }
    if (result.outcome === 'deferred') return false;
    const serverErrorCount = record.serverErrorCount + (result.outcome === 'serverError' ? 1 : 0);
    const isRejected = result.outcome === 'rejected' || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    await updateRecord(scope, id, () => ({
      isUnconfirmed: !isRejected,
      serverErrorCount,
      rejection: isRejected ? result.error : null,
    }));
    return isRejected;
  }

  private scheduleRetry(): void {
    if (this.isStopped || !getAccountScope()) return;
    this.retryTimeout = setTimeout(this.replayNow, this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

let activeReplayer: QueueReplayer | undefined;

/** Replays at once instead of after the retry delay. */
export function replaySyncQueue(): void {
  activeReplayer?.replayNow();
}

/** Loads the queue of whoever is signed in and replays it whenever it can. Resolves to a function that stops it. */
export async function startSyncQueue(device: SyncDevice): Promise<() => void> {
  const replayer = new QueueReplayer(device);
  activeReplayer = replayer;
  const unsubscribeFunctions = [
    subscribeToAccountScope((scope) => void loadQueue(scope).then(replayer.replayNow)),
    useConnectivityStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) replayer.replayNow();
    }),
    useSyncQueueStore.subscribe(replayer.replayWhenIdle),
  ];
  await loadQueue(getAccountScope());
  return () => {
    replayer.stop();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
