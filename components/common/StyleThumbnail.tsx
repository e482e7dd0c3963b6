import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';
import { radius } from '@/lib/tokens';

import { IconTile } from './Icon';

/** A sample's cover photo over a hanger, which shows while the photo is missing, loading or unavailable offline. */
export function StyleThumbnail({ photoId, size = 56 }: { photoId: string | null | undefined; size?: number }) {
  const source = usePhotoSource(photoId, 'thumbnail');
  return (
    <View style={{ width: size, height: size }}>
      <IconTile name="hanger" tone="neutral" size={size} />
      {source && (
        <Image
          source={source}
          recyclingKey={photoId}
          contentFit="cover"
          accessible={false}
          alt=""
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.input },
});
