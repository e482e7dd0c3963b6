import type { DeviceServices } from '@/services/device';

import { FakeAppearance } from './appearance';
import { FakeAttachmentStore } from './attachment-store';
import { FakeCamera } from './camera';
import { FakeConnectivity } from './connectivity';
import { FakeDocumentViewer } from './document-viewer';
import { FakeFilePicker } from './file-picker';
import { FakeFileStore } from './file-store';
import { FakeLiveSocket } from './live-socket';
import { FakeNotifier } from './notifier';
import { FakePhotoLibrary } from './photo-library';
import { FakePrinter } from './printer';
import { FakeSecureStore } from './secure-store';
import { FakeShareSheet } from './share-sheet';

export class FakeDeviceServices implements DeviceServices {
  readonly appearance = new FakeAppearance();
  readonly attachmentStore = new FakeAttachmentStore();
  readonly camera = new FakeCamera();
  readonly connectivity = new FakeConnectivity();
  readonly documentViewer = new FakeDocumentViewer();
  readonly filePicker = new FakeFilePicker();
  readonly fileStore = new FakeFileStore();
  readonly liveSocket = new FakeLiveSocket();
  readonly notifier = new FakeNotifier();
  readonly photoLibrary = new FakePhotoLibrary();
  readonly printer = new FakePrinter();
  readonly secureStore = new FakeSecureStore();
  readonly shareSheet = new FakeShareSheet();
}
