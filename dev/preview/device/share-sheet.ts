import type { ShareSheet } from '@/services/device/share-sheet';

/** Downloads a shared file and copies shared text. */
export const shareSheet: ShareSheet = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  shareText: (message) => navigator.clipboard.writeText(message),
};
