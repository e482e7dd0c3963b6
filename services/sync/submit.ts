/** Decides whether a new record is sent at once or queued. */
import { QUEUED_OPERATIONS, type QueuedOperation } from '@/lib/queued-operations';
import { useConnectivityStore } from '@/stores/connectivity';

import { getErrorStatus, isNetworkError } from '../api-errors';
import type { LocalFile } from '../device/file-store';
import * as api from '../generated';
import { uploadFile } from '../upload';
import { enqueueRecord, getQueuedRecords, type RecordRequest, requireAccountScope } from './queue';
import { findBlockingRecord, listReferencedIds } from './references';
import { getSamplePhotoPath, type SyncDevice } from './send';

export interface CreateResult<Created> {
  id: string;
  /** Undefined when the record was queued instead of sent. */
  record: Created | undefined;
}

interface Submission<Created> {
  request: RecordRequest;
  send: () => Promise<Created | undefined>;
  /** Whether to queue the record after `error`, a request without an answer. Otherwise `error` is thrown. */
  shouldQueue: (error: unknown) => boolean;
  /** True if an earlier request with this id got no answer. */
  isResend?: boolean;
  beforeEnqueue?: () => Promise<void>;
}

export function findQueuedOperation(requestFunction: unknown): QueuedOperation | undefined {
  return QUEUED_OPERATIONS.find((operation) => api[operation] === requestFunction);
}

/** A record must not overtake one that it refers to, or a waiting one of its own kind. */
function mustWaitInQueue(request: RecordRequest): boolean {
  const records = getQueuedRecords();
  const referencedIds = listReferencedIds(request);
  return records.some(
    (record) =>
      referencedIds.includes(record.id) ||
      (record.operation === request.operation && !record.rejection && !findBlockingRecord(record, records)),
  );
}

export async function submitRecord<Created>(submission: Submission<Created>): Promise<CreateResult<Created>> {
  const { request, send, shouldQueue, isResend = false, beforeEnqueue } = submission;
  const scope = requireAccountScope();

  async function enqueue(isUnconfirmed: boolean): Promise<CreateResult<Created>> {
    await beforeEnqueue?.();
    await enqueueRecord(scope, request, isUnconfirmed);
    return { id: request.id, record: undefined };
  }

  if (!useConnectivityStore.getState().isOnline || mustWaitInQueue(request)) return enqueue(isResend);
  try {
    return { id: request.id, record: await send() };
  } catch (error) {
    if (isNetworkError(error) && shouldQueue(error)) return enqueue(true);
    // The sign-in screen is replacing the form, so its input is kept for this user's next sign-in.
    if (getErrorStatus(error) === 401) await enqueue(isResend);
    throw error;
  }
}

/** Uploads `file` as the photo `id` of a sample, or queues it. The sample itself may still be queued. */
export function submitSamplePhoto(
  device: SyncDevice,
  { id, sampleId, file }: { id: string; sampleId: string; file: LocalFile },
): Promise<CreateResult<api.SampleRead>> {
  const attachment = { name: file.name, type: file.type };
  return submitRecord({
    request: { id, operation: 'uploadSamplePhoto', parentId: sampleId, body: { id }, attachment },
    send: () => uploadFile<api.SampleRead>(device.fileStore, getSamplePhotoPath(sampleId), file, { id }),
    shouldQueue: () => true,
    beforeEnqueue: () => device.attachmentStore.save(id, file.uri),
  });
}
