import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { encodePhoto } from '../photo-encoding';
import type { LocalFile } from './file-store';

export interface PhotoLibrary {
  /** Asks the first time, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to at most `maxCount` JPEG files, or to none when the user cancels. */
  pickPhotos: (maxCount: number) => Promise<LocalFile[]>;
}

export const photoLibrary: PhotoLibrary = {
  // Android's picker needs no permission. Up to Android 12, the request is for storage, which the manifest omits.
  requestPermission: async () => Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted,
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const files: LocalFile[] = [];
    // One at a time, because each decoded photo takes tens of megabytes. Some Android pickers ignore selectionLimit.
    for (const asset of assets?.slice(0, maxCount) ?? []) files.push(await encodePhoto(asset.uri));
    return files;
  },
};
