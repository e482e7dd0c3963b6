import type { DeviceServices } from '@/services/device';

import { connectivity } from './connectivity';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';

export const previewDeviceServices: DeviceServices = {
  connectivity,
  filePicker,
  fileStore,
  secureStore,
  shareSheet,
};
