/** Changes the sync queue. Each record has its own AsyncStorage key, written before the store is updated. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { type QueuedRecord, type RecordBody, useSyncQueueStore } from '@/stores/sync-queue';

import { getAccountScope, requireAccountScope } from '../account-scope';
import { StorageWriteError } from '../api-errors';
import type { AttachmentStore } from '../device/attachment-store';
import { readStoredJson } from '../stored-json';
import { assertConnection, preventAutomaticReplay } from './online-only';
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

/** Replaces the records `ids` in the store with `replacements`, unless another user has signed in meanwhile. */
function publishRecords(scope: string, ids: string[], replacements: QueuedRecord[]): void {
  useSyncQueueStore.setState(({ records, heldIds }) => ({
    heldIds: heldIds.filter((id) => !ids.includes(id)),
    records:
      scope === getAccountScope()
        ? [...records.filter(({ id }) => !ids.includes(id)), ...replacements].sort(compareSequence)
        : records,
  }));
}

async function storeRecords(scope: string, records: QueuedRecord[]): Promise<void> {
  try {
    await AsyncStorage.multiSet(records.map((record) => [getKeyPrefix(scope) + record.id, JSON.stringify(record)]));
  } catch (cause) {
    throw new StorageWriteError(`Could not store records ${listIds(records).join(', ')}`, { cause });
  }
}

function listIds(records: QueuedRecord[]): string[] {
  return records.map(({ id }) => id);
}

export function getQueuedRecords(): QueuedRecord[] {
  return useSyncQueueStore.getState().records;
}

export async function loadQueue(scope: string | null): Promise<void> {
  useSyncQueueStore.setState({ records: [] });
  if (!scope) return;
  await runSerially(async () => {
    const { heldIds } = useSyncQueueStore.getState();
    const records = (await readStoredJson<QueuedRecord>(getKeyPrefix(scope)))
      .map(({ value }) => preventAutomaticReplay(value))
      .filter(({ id }) => !heldIds.includes(id));
    lastSequence = records.reduce((max, { sequence }) => Math.max(max, sequence), lastSequence);
    publishRecords(scope, listIds(records), records);
  });
}

/** `parentBody` is the body of the record `request.parentId`, when that record is not stored yet either. */
export function buildQueuedRecord(request: RecordRequest, parentBody?: RecordBody): QueuedRecord {
  const referencedIds = listReferencedIds(request);
  return {
    ...request,
    referencedIds,
    labels: findRecordLabels(referencedIds, parentBody),
    sequence: ++lastSequence,
    queuedAt: new Date().toISOString(),
    isUnconfirmed: false,
    serverErrorCount: 0,
    rejection: null,
  };
}

/** Stores `records` and hands them to replay. Throws `StorageWriteError`, so that the form keeps the user's input. */
export function enqueueRecords(scope: string, records: QueuedRecord[]): Promise<void> {
  return runSerially(async () => {
    await storeRecords(scope, records);
    publishRecords(scope, listIds(records), records);
  });
}

/**
 * Stores `records` while their caller sends them, and resolves to whether that succeeded. They are neither listed nor
 * replayed until they are enqueued or the app restarts.
 */
export function holdRecords(scope: string, records: QueuedRecord[]): Promise<boolean> {
  return runSerially(async () => {
    await storeRecords(scope, records);
    useSyncQueueStore.setState(({ heldIds }) => ({ heldIds: [...heldIds, ...listIds(records)] }));
  }).then(
    () => true,
    () => false,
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
    if (!json) return publishRecords(scope, [id], []);
    const storedRecord: QueuedRecord = JSON.parse(json);
    const record = { ...storedRecord, ...getChanges(storedRecord) };
    await storeRecords(scope, [record]);
    publishRecords(scope, [id], [record]);
  });
}

export async function removeRecord(scope: string, record: QueuedRecord, attachmentStore: AttachmentStore) {
  await runSerially(async () => {
    await AsyncStorage.removeItem(getKeyPrefix(scope) + record.id);
    publishRecords(scope, [record.id], []);
  });
  if (record.attachment) await attachmentStore.remove(record.id);
}

/** Removes held `records` that the server has answered. If that fails, they are resent under their ids on restart. */
export async function removeHeldRecords(scope: string, records: QueuedRecord[], attachmentStore: AttachmentStore) {
  for (const record of records) await removeRecord(scope, record, attachmentStore).catch(() => undefined);
}

/** Makes a rejected record pending again. */
export function retryRecord(id: string): Promise<void> {
  return updateRecord(requireAccountScope(), id, (record) => {
    assertConnection(record);
    return { rejection: null, serverErrorCount: 0 };
  });
}

/** Replaces the body of a record and makes it pending. It keeps its id and position, so references to it hold. */
export function editRecord(id: string, body: RecordBody): Promise<void> {
  return updateRecord(requireAccountScope(), id, (record) => {
    if (record.isUnconfirmed) throw new Error(`Record ${id} has been sent and cannot be edited`);
    assertConnection(record);
    const referencedIds = listReferencedIds({ ...record, body });
    const labels = { ...record.labels, ...findRecordLabels(referencedIds) };
    return { body, referencedIds, labels, rejection: null, serverErrorCount: 0 };
  });
}

/** Removes a record and the records that were added to it, such as the photos of a sample. */
export async function discardRecord(id: string, attachmentStore: AttachmentStore): Promise<void> {
  const scope = requireAccountScope();
  const records = getQueuedRecords().filter((record) => record.id === id || record.parentId === id);
  // Children first: removing the parent would unblock them.
  for (const record of records.reverse()) await removeRecord(scope, record, attachmentStore);
}
