import type { DeviceServices } from '@/services/device';

import { FakeConnectivity } from './connectivity';
import { FakeFilePicker } from './file-picker';
import { FakeFileStore } from './file-store';
import { FakeSecureStore } from './secure-store';
import { FakeShareSheet } from './share-sheet';

export class FakeDeviceServices implements DeviceServices {
  readonly connectivity = new FakeConnectivity();
  readonly filePicker = new FakeFilePicker();
  readonly fileStore = new FakeFileStore();
  readonly secureStore = new FakeSecureStore();
  readonly shareSheet = new FakeShareSheet();
}
