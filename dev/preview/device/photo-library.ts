import type { PhotoLibrary } from '@/services/device/photo-library';

import { filePicker } from './file-picker';

/** The browser's file chooser, one photo at a time. */
export const photoLibrary: PhotoLibrary = {
  requestPermission: async () => true,
  async pickPhotos() {
    const file = await filePicker.pickFile();
    return file ? [file] : [];
  },
};
