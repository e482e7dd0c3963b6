import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from '@/components/common/Stack';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Touchable } from '@/components/common/Touchable';
import { MAX_PHOTO_COUNT, usePhotoUpload } from '@/hooks/samples/usePhotoUpload';
import { useApiAction } from '@/hooks/useApiAction';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { radius, spacing } from '@/lib/tokens';
import type { LocalFile } from '@/services/device/file-store';
import type { SampleRead } from '@/services/generated';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 60;
const TILE_INSET = 4;

/** One large photo above the thumbnails of all of them. */
export function PhotoGallery({ sample }: { sample: SampleRead }) {
  const { t } = useTranslation();
  const colors = useColors();
  const viewer = useDisclosure();
  const uploadPhotos = usePhotoUpload();
  const upload = useApiAction((files: LocalFile[]) => uploadPhotos(sample.id, files), {
    successMessage: t('samplePhotos.added'),
  });
  const { photos } = sample;
  const [selectedId, setSelectedId] = useState<string>();
  const photoId = photos.find((id) => id === selectedId) ?? photos[0];
  const source = usePhotoSource(photoId, 'full');
  const canEdit = sample.allowedActions.includes('edit');
  const addProps = { maxCount: MAX_PHOTO_COUNT - photos.length, onPick: upload.run, isLoading: upload.isPending };

  if (!photoId)
    return canEdit ? (
      <Row>
        <AddPhotoTile {...addProps} />
      </Row>
    ) : null;
  return (
    <>
      <Touchable aria-label={t('samplePhotos.enlarge')} onPress={viewer.open}>
        <Image source={source} alt="" style={[styles.photo, { backgroundColor: colors.fill }]} />
      </Touchable>
      {(photos.length > 1 || canEdit) && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tiles}>
          {photos.map((id, index) => (
            <Touchable
              key={id}
              aria-label={t('samplePhotos.photo', { number: index + 1, total: photos.length })}
              aria-selected={id === photoId}
              onPress={() => setSelectedId(id)}
              style={[styles.tile, { borderColor: id === photoId ? colors.text : colors.transparent }]}
            >
              <StyleThumbnail photoId={id} size={TILE_SIZE - 2 * TILE_INSET} />
            </Touchable>
          ))}
          {canEdit && <AddPhotoTile {...addProps} size={TILE_SIZE - 2 * TILE_INSET} />}
        </ScrollView>
      )}
      {viewer.isOpen && <PhotoViewer sample={sample} photoId={photoId} onSelect={setSelectedId} close={viewer.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.15, borderRadius: radius.input },
  tiles: { alignItems: 'center', gap: spacing.xs },
  tile: { padding: TILE_INSET / 2, borderWidth: TILE_INSET / 2, borderRadius: radius.card },
});
