import { File, Paths } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface FileStore {
  /** Writes `content` to the cache directory, replacing an earlier file called `name`. */
  writeCacheFile: (name: string, type: string, content: Uint8Array<ArrayBuffer>) => Promise<LocalFile>;
  appendToFormData: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
}

declare global {
  interface FormData {
    /** React Native reads the part from `uri` when the request is sent. */
    append(name: string, value: LocalFile): void;
  }
}

export const fileStore: FileStore = {
  async writeCacheFile(name, type, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return { uri: file.uri, name, type };
  },
  async appendToFormData(formData, fieldName, { uri, name, type }) {
    formData.append(fieldName, { uri, name, type });
  },
};
