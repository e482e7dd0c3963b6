import type { DeviceServices } from '@/services/device';

import { appearance } from './appearance';
import { attachmentStore } from './attachment-store';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { documentViewer } from './document-viewer';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { liveSocket } from './live-socket';
import { notifier } from './notifier';
import { photoLibrary } from './photo-library';
import { printer } from './printer';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';

export const previewDeviceServices: DeviceServices = {
  appearance,
  attachmentStore,
  camera,
  connectivity,
  documentViewer,
  filePicker,
  fileStore,
  liveSocket,
  notifier,
  photoLibrary,
  printer,
  secureStore,
  shareSheet,
};
