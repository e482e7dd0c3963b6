/** Changes the sync queue. Each record has its own AsyncStorage key, written before the store is updated. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { type QueuedRecord, type RecordBody, useSyncQueueStore } from '@/stores/sync-queue';

import { getAccountScope } from '../account-scope';
import type { AttachmentStore } from '../device/attachment-store';
import { readStoredJson } from '../stored-json';
import { findRecordLabels, listReferencedIds } from './references';

export type RecordRequest = Pick<QueuedRecord, 'id' | 'operation' | 'parentId' | 'body' | 'attachment'>;

const getKeyPrefix = (scope: string) => `sync-queue|${scope}|`;
const compareSequence = (first: QueuedRecord, second: QueuedRecord) => first.sequence - second.sequence;

let lastSequence = 0;
let lastStorageTask: Promise<unknown> = Promise.resolve();

/** Runs storage tasks one at a time, so that loading the queue never overwrites a concurrent change. */
function runSerially(task: () => Promise<void>): Promise<void> {
  const result = lastStorageTask.then(task);
  lastStorageTask = result.catch(() => undefined);
  return result;
}

/** Replaces the store's records, unless another user has signed in since the change began. */
function publishRecords(scope: string, change: (records: QueuedRecord[]) => QueuedRecord[]): void {
  if (scope === getAccountScope()) useSyncQueueStore.setState(({ records }) => ({ records: change(records) }));
}

async function writeRecord(scope: string, record: QueuedRecord): Promise<void> {
  await AsyncStorage.setItem(getKeyPrefix(scope) + record.id, JSON.stringify(record));
  publishRecords(scope, (records) => [...records.filter(({ id }) => id !== record.id), record].sort(compareSequence));
}

export function getQueuedRecords(): QueuedRecord[] {
  return useSyncQueueStore.getState().records;
}

export async function loadQueue(scope: string | null): Promise<void> {
  useSyncQueueStore.setState({ records: [] });
  if (!scope) return;
  await runSerially(async () => {
    const records = (await readStoredJson<QueuedRecord>(getKeyPrefix(scope))).map(({ value }) => value);
    lastSequence = records.reduce((max, { sequence }) => Math.max(max, sequence), lastSequence);
    publishRecords(scope, () => records.sort(compareSequence));
  });
}

function describeReferences(request: RecordRequest): Pick<QueuedRecord, 'referencedIds' | 'labels'> {
  const referencedIds = listReferencedIds(request);
  return { referencedIds, labels: findRecordLabels(referencedIds) };
}

/** Resolves once the record is stored. Rejects if storage is full, so that the form keeps the user's input. */
export function enqueueRecord(scope: string, request: RecordRequest, isUnconfirmed: boolean): Promise<void> {
  return runSerially(() =>
    writeRecord(scope, {
      ...request,
      ...describeReferences(request),
      sequence: ++lastSequence,
      queuedAt: new Date().toISOString(),
      isUnconfirmed,
      serverErrorCount: 0,
      rejection: null,
    }),
  );
}

/** Applies the changes that `getChanges` returns. Does nothing if the record has left the queue. */
export function updateRecord(
  scope: string,
  id: string,
  getChanges: (record: QueuedRecord) => Partial<QueuedRecord>,
): Promise<void> {
  return runSerially(async () => {
    const json = await AsyncStorage.getItem(getKeyPrefix(scope) + id);
    if (!json) return publishRecords(scope, (records) => records.filter((record) => record.id !== id));
    const record: QueuedRecord = JSON.parse(json);
    await writeRecord(scope, { ...record, ...getChanges(record) });
  });
}

export async function removeRecord(scope: string, record: QueuedRecord, attachmentStore: AttachmentStore) {
  await runSerially(async () => {
    await AsyncStorage.removeItem(getKeyPrefix(scope) + record.id);
    publishRecords(scope, (records) => records.filter(({ id }) => id !== record.id));
  });
  if (record.attachment) await attachmentStore.remove(record.id);
}

export function requireAccountScope(): string {
  const scope = getAccountScope();
  if (!scope) throw new Error('The sync queue requires a signed-in session');
  return scope;
}

/** Makes a rejected record pending again. */
export function retryRecord(id: string): Promise<void> {
  return updateRecord(requireAccountScope(), id, () => ({ rejection: null, serverErrorCount: 0 }));
}

/** Replaces the body of a record and makes it pending. It keeps its id and position, so references to it hold. */
export function editRecord(id: string, body: RecordBody): Promise<void> {
  return updateRecord(requireAccountScope(), id, (record) => {
    if (record.isUnconfirmed) throw new Error(`Record ${id} has been sent and cannot be edited`);
    const { referencedIds, labels } = describeReferences({ ...record, body });
    return { body, referencedIds, labels: { ...record.labels, ...labels }, rejection: null, serverErrorCount: 0 };
  });
}

/** Removes a record and the records that were added to it, such as the photos of a sample. */
export async function discardRecord(id: string, attachmentStore: AttachmentStore): Promise<void> {
  const scope = requireAccountScope();
  const records = getQueuedRecords().filter((record) => record.id === id || record.parentId === id);
  // Children first: removing the parent would unblock them.
  for (const record of records.reverse()) await removeRecord(scope, record, attachmentStore);
}
