import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { MAX_PHOTO_COUNT } from '@/hooks/samples/usePhotoUpload';
import { useColors } from '@/hooks/useColors';
import type { FieldProps } from '@/hooks/useForm';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';
import type { LocalFile } from '@/services/device/file-store';

import { AddPhotoTile } from './AddPhotoTile';

const TILE_SIZE = 96;

/** The photos of a sample that is not saved yet. */
export function NewPhotosField({ value: files, onChange }: FieldProps<LocalFile[]>) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row wrap>
      {files.map((file, index) => (
        <View key={`${index}:${file.uri}`}>
          <Image
            source={{ uri: file.uri }}
            alt={t('samplePhotos.photo', { number: index + 1, total: files.length })}
            style={styles.photo}
          />
          <Touchable
            aria-label={t('samplePhotos.removeNumber', { number: index + 1 })}
            onPress={() => onChange(files.filter((_, otherIndex) => otherIndex !== index))}
            style={styles.removeTarget}
          >
            <View style={[styles.removeBadge, { backgroundColor: colors.inverse }]}>
              <Icon name="close" size={16} color="onInverse" />
            </View>
          </Touchable>
        </View>
      ))}
      <AddPhotoTile
        size={files.length > 0 ? TILE_SIZE : undefined}
        maxCount={MAX_PHOTO_COUNT - files.length}
        onPick={(picked) => onChange([...files, ...picked])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.input },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: 3, borderRadius: radius.pill },
});
