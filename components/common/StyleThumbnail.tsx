import { Image } from 'expo-image';

import { useColors } from '@/hooks/useColors';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { radius } from '@/lib/tokens';

import { IconTile } from './Icon';

/** A sample's cover photo, or a hanger when it has none. */
export function StyleThumbnail({ photoId, size = 56 }: { photoId: string | null | undefined; size?: number }) {
  const colors = useColors();
  const source = usePhotoSource(photoId, 'thumbnail');
  if (!source) return <IconTile name="hanger" tone="neutral" size={size} />;
  const style = { width: size, height: size, borderRadius: radius.input, backgroundColor: colors.fill };
  return <Image source={source} recyclingKey={photoId} contentFit="cover" accessible={false} alt="" style={style} />;
}
