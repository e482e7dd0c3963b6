import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { useApiAction } from '@/hooks/useApiAction';
import { spacing } from '@/lib/tokens';
import { confirmAction } from '@/services/feedback';
import { removeSamplePhoto, type SampleRead, setSampleCoverPhoto } from '@/services/generated';

import { FullScreenModal } from './FullScreenModal';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  sample: SampleRead;
  photoId: string;
  onSelect: (photoId: string | undefined) => void;
  close: () => void;
}

export function PhotoViewer({ sample, photoId, onSelect, close }: PhotoViewerProps) {
  const { t } = useTranslation();
  const path = { id: photoId };
  const setCover = useApiAction(() => setSampleCoverPhoto({ path }), {
    successMessage: t('samplePhotos.coverChanged'),
  });
  const remove = useApiAction(() => removeSamplePhoto({ path }), {
    successMessage: t('samplePhotos.removed'),
    onSuccess: close,
  });
  const { photos } = sample;
  const index = photos.indexOf(photoId);
  const title = t('samplePhotos.photo', { number: index + 1, total: photos.length });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('samplePhotos.removeTitle'),
      message: t('samplePhotos.removeMessage'),
      confirmLabel: t('samplePhotos.confirmRemove'),
      isDestructive: true,
    });
    if (isConfirmed) remove.run();
  }

  return (
    <FullScreenModal title={title} close={close}>
      <PhotoPager photoIds={photos} index={index} onIndexChange={(pageIndex) => onSelect(photos[pageIndex])} />
      <Column style={styles.controls}>
        {photos.length > 1 && (
          <Row justify="space-between">
            <IconButton
              icon="chevron-left"
              color="onInverse"
              label={t('samplePhotos.previous')}
              onPress={() => onSelect(photos.at(index - 1))}
            />
            <IconButton
              icon="chevron-right"
              color="onInverse"
              label={t('samplePhotos.next')}
              onPress={() => onSelect(photos[(index + 1) % photos.length])}
            />
          </Row>
        )}
        {sample.allowedActions.includes('edit') && (
          <Row gap="md">
            <Button
              flex
              variant="danger"
              label={t('samplePhotos.remove')}
              isLoading={remove.isPending}
              onPress={confirmRemoval}
            />
            {index > 0 && (
              <Button flex label={t('samplePhotos.setCover')} isLoading={setCover.isPending} onPress={setCover.run} />
            )}
          </Row>
        )}
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ controls: { padding: spacing.lg } });
