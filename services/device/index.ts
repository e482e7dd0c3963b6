import { connectivity } from './connectivity';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';

export const deviceServices = {
  connectivity,
  filePicker,
  fileStore,
  secureStore,
  shareSheet,
};

export type DeviceServices = typeof deviceServices;
