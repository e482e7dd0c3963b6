import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { LocalFile } from '@/services/device/file-store';
import { submitSamplePhotos } from '@/services/sync/photos';

export const MAX_PHOTO_COUNT = 12;

/** Returns a function that uploads `files` in order, or queues them without a connection. */
export function usePhotoUpload(): (sampleId: string, files: readonly LocalFile[]) => Promise<void> {
  const device = useDeviceServices();
  return (sampleId, files) => submitSamplePhotos(device, sampleId, files);
}
