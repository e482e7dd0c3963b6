import type { DeviceServices } from '@/services/device';

import { connectivity } from './connectivity';
import { documentViewer } from './document-viewer';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { printer } from './printer';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';

export const previewDeviceServices: DeviceServices = {
  connectivity,
  documentViewer,
  filePicker,
  fileStore,
  printer,
  secureStore,
  shareSheet,
};
