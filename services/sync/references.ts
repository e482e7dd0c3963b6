/** Finds the records that a request refers to, and their names. */
import { type QueuedRecord, type RecordBody, useSyncQueueStore } from '@/stores/sync-queue';

import { queryClient } from '../query-client';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** In order of preference: an order has a style number too, and a sample has a name too. */
const LABEL_FIELDS = ['entryNo', 'poNo', 'contractNo', 'docNo', 'orderNo', 'styleNo', 'name'];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return isObject(value) ? Object.values(value).flatMap(listStrings) : [];
}

export function listReferencedIds({ id, parentId, body }: Pick<QueuedRecord, 'id' | 'parentId' | 'body'>): string[] {
  return [...new Set(listStrings([parentId, body]))].filter((value) => value !== id && UUID_PATTERN.test(value));
}

/** Looks `ids` up in `otherBody`, the queue and the cached responses, which hold every record that a form offers. */
export function findRecordLabels(ids: string[], otherBody?: RecordBody): Record<string, string> {
  const labels: Record<string, string> = {};
  const missingIds = new Set(ids);

  function collectLabels(value: unknown): void {
    if (missingIds.size === 0 || !isObject(value)) return;
    const { id } = value;
    if (typeof id === 'string' && missingIds.has(id)) {
      const label = LABEL_FIELDS.map((field) => value[field]).find((text) => typeof text === 'string');
      if (label) {
        labels[id] = label;
        missingIds.delete(id);
      }
    }
    Object.values(value).forEach(collectLabels);
  }

  collectLabels(otherBody);
  collectLabels(queryClient.getQueriesData({}).map(([, data]) => data));
  collectLabels(useSyncQueueStore.getState().records.map(({ body }) => body));
  return labels;
}

/** Returns the first of `records` that `record` refers to. It must reach the server before `record` can. */
export function findBlockingRecord(record: QueuedRecord, records: QueuedRecord[]): QueuedRecord | undefined {
  return records.find(({ id }) => record.referencedIds.includes(id));
}
