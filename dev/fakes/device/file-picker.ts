import type { FilePicker } from '@/services/device/file-picker';
import type { LocalFile } from '@/services/device/file-store';

export class FakeFilePicker implements FilePicker {
  nextFile: LocalFile | null = null;

  pickFile = async (): Promise<LocalFile | null> => this.nextFile;
}
