import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './file-store';

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<LocalFile | null>;
}

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: chat apps save spreadsheets with arbitrary MIME types, which a filter would hide.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' } : null;
  },
};
