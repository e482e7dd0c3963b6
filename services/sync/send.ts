/** Sends one queued record and classifies the result. */
import type { QueuedOperation } from '@/lib/queued-operations';
import type { QueuedRecord } from '@/stores/sync-queue';

import { getErrorResponse, getErrorStatus } from '../api-errors';
import type { DeviceServices } from '../device';
import * as api from '../generated';
import { uploadFile } from '../upload';

export type SendResult =
  | { outcome: 'accepted' }
  | { outcome: 'rejected' | 'serverError'; error: api.ErrorResponse }
  /** The request may succeed later unchanged: no answer, an expired token, a rate limit or an unavailable server. */
  | { outcome: 'deferred' };

export type SyncDevice = Pick<DeviceServices, 'attachmentStore' | 'fileStore'>;

const REJECTION_STATUSES = [400, 403, 404, 409, 413, 422];

function buildLocalError(code: string): api.ErrorResponse {
  return { code, message: code, params: {}, fields: {} };
}

async function postRecord(operation: QueuedOperation, { parentId, body }: QueuedRecord): Promise<unknown> {
  // The body was type-checked against this operation when the form passed it to useCreateRecord.
  const request = api[operation] as (options: object) => Promise<{ data: unknown }>;
  return (await request({ path: parentId && { id: parentId }, body })).data;
}

export function getSamplePhotoPath(sampleId: string | undefined): string {
  return `/samples/${sampleId}/photos`;
}

async function classifyFailure(error: unknown): Promise<SendResult> {
  const status = getErrorStatus(error);
  const response = getErrorResponse(error);
  // A proxy's 413 has no API body but is as final. Any other answer without one did not come from the API.
  if (status === 413) return { outcome: 'rejected', error: response ?? buildLocalError('request_too_large') };
  if (response && status && REJECTION_STATUSES.includes(status)) return { outcome: 'rejected', error: response };
  if (status === 500 && (await api.probeHealth({ throwOnError: false })).status === 204) {
    return { outcome: 'serverError', error: response ?? buildLocalError('internal_error') };
  }
  return { outcome: 'deferred' };
}

export async function sendRecord(record: QueuedRecord, device: SyncDevice): Promise<SendResult> {
  const { id, operation, parentId, attachment } = record;
  try {
    let data: unknown;
    if (attachment) {
      const uri = await device.attachmentStore.getUri(id);
      if (!uri) return { outcome: 'rejected', error: buildLocalError('attachment_missing') };
      data = await uploadFile(device.fileStore, getSamplePhotoPath(parentId), { ...attachment, uri }, { id });
    } else {
      data = await postRecord(operation, record);
    }
    // The sign-in page of a captive portal also has status 200, but it is not a record.
    return { outcome: typeof data === 'object' && data !== null && 'id' in data ? 'accepted' : 'deferred' };
  } catch (error) {
    return classifyFailure(error);
  }
}
