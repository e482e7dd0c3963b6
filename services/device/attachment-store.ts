import { Directory, File, Paths } from 'expo-file-system';

/** Holds the files of queued records by record id, in a directory that the system does not purge. */
export interface AttachmentStore {
  save: (id: string, sourceUri: string) => Promise<void>;
  /** Resolved on each use, because iOS moves the app's container on an update. Null if the file is missing. */
  getUri: (id: string) => Promise<string | null>;
  remove: (id: string) => Promise<void>;
}

const DIRECTORY_NAME = 'sync-attachments';

const getFile = (id: string) => new File(Paths.document, DIRECTORY_NAME, id);

export const attachmentStore: AttachmentStore = {
  async save(id, sourceUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(id), { overwrite: true });
  },
  async getUri(id) {
    const file = getFile(id);
    return file.exists ? file.uri : null;
  },
  async remove(id) {
    const file = getFile(id);
    if (file.exists) file.delete();
  },
};
