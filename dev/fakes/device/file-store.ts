import type { FileStore, LocalFile } from '@/services/device/file-store';

export class FakeFileStore implements FileStore {
  async writeCacheFile(name: string, type: string): Promise<LocalFile> {
    return { uri: `file:///cache/${name}`, name, type };
  }

  async appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void> {
    formData.append(fieldName, file.uri);
  }
}
