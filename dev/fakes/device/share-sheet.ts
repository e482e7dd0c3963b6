import type { LocalFile } from '@/services/device/file-store';
import type { ShareSheet } from '@/services/device/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly files: LocalFile[] = [];
  readonly texts: string[] = [];

  shareFile = async (file: LocalFile): Promise<void> => void this.files.push(file);
  shareText = async (message: string): Promise<void> => void this.texts.push(message);
}
