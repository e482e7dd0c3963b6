import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSessionStore } from '@/stores/session';

/** The authenticated image source of a sample photo, or null without `photoId`. */
export function usePhotoSource(photoId: string | null | undefined, size: 'thumbnail' | 'full'): ImageSource | null {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(() => {
    if (!photoId) return null;
    return { uri: `${serverUrl}/sample-photos/${photoId}?size=${size}`, headers: { Authorization: `Bearer ${token}` } };
  }, [photoId, serverUrl, size, token]);
}
