import type { LocalFile } from '@/services/device/file-store';
import type { PhotoLibrary } from '@/services/device/photo-library';

export class FakePhotoLibrary implements PhotoLibrary {
  isGranted = true;
  photos: LocalFile[] = [{ uri: 'file:///cache/library.jpg', name: 'photo.jpg', type: 'image/jpeg' }];

  requestPermission = async (): Promise<boolean> => this.isGranted;
  pickPhotos = async (maxCount: number): Promise<LocalFile[]> => this.photos.slice(0, maxCount);
}
