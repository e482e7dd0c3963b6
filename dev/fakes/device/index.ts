import type { DeviceServices } from '@/services/device';

import { FakeConnectivity } from './connectivity';
import { FakeDocumentViewer } from './document-viewer';
import { FakeFilePicker } from './file-picker';
import { FakeFileStore } from './file-store';
import { FakePrinter } from './printer';
import { FakeSecureStore } from './secure-store';
import { FakeShareSheet } from './share-sheet';

export class FakeDeviceServices implements DeviceServices {
  readonly connectivity = new FakeConnectivity();
  readonly documentViewer = new FakeDocumentViewer();
  readonly filePicker = new FakeFilePicker();
  readonly fileStore = new FakeFileStore();
  readonly printer = new FakePrinter();
  readonly secureStore = new FakeSecureStore();
  readonly shareSheet = new FakeShareSheet();
}
