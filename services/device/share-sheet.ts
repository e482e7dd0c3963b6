import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from './file-store';

/** Both functions also resolve when the user cancels, so a share is never proof of delivery. */
export interface ShareSheet {
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (message: string) => Promise<void>;
}

export const shareSheet: ShareSheet = {
  shareFile: (file) => shareAsync(file.uri, { mimeType: file.type, dialogTitle: file.name }),
  async shareText(message) {
    await Share.share({ message });
  },
};
