/** Sends one record and classifies the result. */
import { AxiosError } from 'axios';

import type { QueuedRecord } from '@/stores/sync-queue';

import { buildLocalError, getErrorResponse, getErrorStatus } from '../api-errors';
import type { DeviceServices } from '../device';
import * as api from '../generated';
import { uploadFile } from '../upload';

/** `cause` is the error that the request threw. */
export type SendResult =
  | { outcome: 'accepted'; data: object }
  | { outcome: 'rejected' | 'serverError'; error: api.ErrorResponse; cause: unknown }
  /** The request may succeed later unchanged: no answer, an expired token, a rate limit or an unavailable server. */
  | { outcome: 'deferred'; cause: unknown };

export type SyncDevice = Pick<DeviceServices, 'attachmentStore' | 'fileStore'>;

const REJECTION_STATUSES = [400, 403, 404, 409, 413, 422];

async function postRecord({ operation, parentId, body }: QueuedRecord): Promise<unknown> {
  // The body was type-checked against this operation when the form passed it to useCreateRecord.
  const request = api[operation] as (options: object) => Promise<{ data: unknown }>;
  return (await request({ path: parentId && { id: parentId }, body })).data;
}

async function classifyFailure(cause: unknown): Promise<SendResult> {
  const status = getErrorStatus(cause);
  const error = getErrorResponse(cause);
  // A proxy's 413 has no API body but is as final. Any other answer without one did not come from the API.
  if (status === 413) return { outcome: 'rejected', error: error ?? buildLocalError('request_too_large'), cause };
  if (error && status && REJECTION_STATUSES.includes(status)) return { outcome: 'rejected', error, cause };
  if (status === 500 && (await api.probeHealth({ throwOnError: false })).status === 204) {
    return { outcome: 'serverError', error: error ?? buildLocalError('internal_error'), cause };
  }
  return { outcome: 'deferred', cause };
}

/** `uploadTimeoutMs` replaces the usual timeout for a record with an attachment. */
export async function sendRecord(
  record: QueuedRecord,
  device: SyncDevice,
  uploadTimeoutMs?: number,
): Promise<SendResult> {
  const { id, operation, parentId, attachment } = record;
  try {
    let data: unknown;
    if (attachment) {
      const uri = await device.attachmentStore.getUri(id);
      if (!uri) {
        const cause = new Error(`The attachment of record ${id} is missing`);
        return { outcome: 'rejected', error: buildLocalError('attachment_missing'), cause };
      }
      const path = `/samples/${parentId}/photos`;
      data = await uploadFile(device.fileStore, path, { ...attachment, uri }, { id }, uploadTimeoutMs);
    } else {
      data = await postRecord(record);
    }
    // The sign-in page of a captive portal also has status 200, but it is not JSON.
    if (typeof data === 'object' && data !== null) return { outcome: 'accepted', data };
    throw new AxiosError(`The response to ${operation} is not a JSON object`, AxiosError.ERR_BAD_RESPONSE);
  } catch (error) {
    return classifyFailure(error);
  }
}
