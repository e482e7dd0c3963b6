import { useDeviceServices } from '@/hooks/useDeviceServices';
import { generateRecordId } from '@/lib/ids';
import type { LocalFile } from '@/services/device/file-store';
import { submitSamplePhoto } from '@/services/sync/submit';

export const MAX_PHOTO_COUNT = 12;

/** Returns a function that uploads `files` in order, or queues them without a connection. */
export function usePhotoUpload(): (sampleId: string, files: readonly LocalFile[]) => Promise<void> {
  const device = useDeviceServices();
  return async (sampleId, files) => {
    for (const file of files) await submitSamplePhoto(device, { id: generateRecordId(), sampleId, file });
  };
}
