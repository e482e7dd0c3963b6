/** Uploads sample photos. Each is stored as a file and a record before the first request. */
import { generateRecordId } from '@/lib/ids';
import type { QueuedRecord, RecordBody } from '@/stores/sync-queue';

import { requireAccountScope } from '../account-scope';
import { StorageWriteError } from '../api-errors';
import { buildQueuedRecord, enqueueRecords, holdRecords, removeHeldRecords } from './queue';
import { canSendNow } from './replay';
import { sendRecord, type SyncDevice } from './send';
import type { LocalFile } from '../device/file-store';

/** Copies `files` to the attachment store and returns their records. `sampleBody` is that of a new sample. */
export async function preparePhotos(
  { attachmentStore }: SyncDevice,
  files: readonly LocalFile[],
  sampleId: string,
  sampleBody?: RecordBody,
): Promise<QueuedRecord[]> {
  const photos: QueuedRecord[] = [];
  try {
    for (const { uri, name, type } of files) {
      const id = generateRecordId();
      const request = { id, parentId: sampleId, body: { id }, attachment: { name, type } };
      photos.push(buildQueuedRecord({ ...request, operation: 'uploadSamplePhoto' }, sampleBody));
      await attachmentStore.save(id, uri);
    }
    return photos;
  } catch (cause) {
    for (const { id } of photos) await attachmentStore.remove(id);
    throw new StorageWriteError(`Could not store the photos of sample ${sampleId}`, { cause });
  }
}

/**
 * Uploads held `photos` in order and queues those that get no answer. No form keeps a photo, so a refused one stays as
 * a rejected record. The first refusal is thrown after the last photo.
 */
export async function uploadHeldPhotos(device: SyncDevice, scope: string, photos: QueuedRecord[]): Promise<void> {
  const refusals: unknown[] = [];
  for (const photo of photos) {
    const result = canSendNow(scope, photo) ? await sendRecord(photo, device) : undefined;
    if (result?.outcome === 'accepted') {
      await removeHeldRecords(scope, [photo], device.attachmentStore);
    } else if (result?.outcome === 'rejected') {
      await enqueueRecords(scope, [{ ...photo, rejection: result.error }]);
      refusals.push(result.cause);
    } else {
      await enqueueRecords(scope, [{ ...photo, isUnconfirmed: result !== undefined }]);
    }
  }
  if (refusals.length > 0) throw refusals[0];
}

/** Adds `files` to a sample that already exists. */
export async function submitSamplePhotos(device: SyncDevice, sampleId: string, files: readonly LocalFile[]) {
  const scope = requireAccountScope();
  const photos = await preparePhotos(device, files, sampleId);
  await holdRecords(scope, photos);
  await uploadHeldPhotos(device, scope, photos);
}
