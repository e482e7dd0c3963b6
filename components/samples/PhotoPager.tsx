import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';

const MAX_ZOOM_SCALE = 4;
const SCROLL_INTERVAL_MS = 16;

interface PhotoPagerProps {
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Photos as wide as the screen, which the user swipes between. Only the photo at `index` and its neighbours load. */
export function PhotoPager({ photoIds, index, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndex = useRef(index);

  // Follows a change of index that did not come from a swipe.
  useEffect(() => {
    if (index !== visibleIndex.current) scrollRef.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function selectVisiblePage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (pageIndex === visibleIndex.current || photoIds[pageIndex] === undefined) return;
    visibleIndex.current = pageIndex;
    onIndexChange(pageIndex);
  }

  return (
    <ScrollView
      ref={scrollRef}
      aria-label={t('samplePhotos.title')}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_INTERVAL_MS}
      onScroll={selectVisiblePage}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: index * width, animated: false })}
    >
      {photoIds.map((photoId, pageIndex) => (
        <View key={photoId} style={[styles.page, { width }]}>
          {Math.abs(pageIndex - index) <= 1 && (
            <ZoomablePhoto
              photoId={photoId}
              label={t('samplePhotos.photo', { number: pageIndex + 1, total: photoIds.length })}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

function ZoomablePhoto({ photoId, label }: { photoId: string; label: string }) {
  const source = usePhotoSource(photoId, 'full');
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
      <Image source={source} alt={label} contentFit="contain" style={styles.fill} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { height: '100%' }, fill: { flex: 1 } });
