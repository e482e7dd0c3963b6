import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/common/ActionMenu';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePhotoPicker } from '@/hooks/samples/usePhotoPicker';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius, spacing } from '@/lib/tokens';
import type { LocalFile } from '@/services/device/file-store';

import { CameraModal } from './CameraModal';

interface AddPhotoTileProps {
  /** How many more photos the sample accepts. */
  maxCount: number;
  onPick: (files: LocalFile[]) => void;
  /** The side of a square tile. Without it, the tile takes the full width and shows its label. */
  size?: number;
  isLoading?: boolean;
}

/** Adds photos from the camera or the library. Renders nothing when `maxCount` is zero. */
export function AddPhotoTile({ maxCount, onPick, size, isLoading }: AddPhotoTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const sourceSheet = useDisclosure();
  const { cameraView, openCamera, openLibrary } = usePhotoPicker(maxCount, onPick);
  if (maxCount <= 0) return null;
  return (
    <>
      <Touchable
        aria-label={t('samplePhotos.add')}
        aria-busy={isLoading}
        disabled={isLoading}
        onPress={sourceSheet.open}
        style={[styles.tile, { borderColor: colors.border }, size ? { width: size, height: size } : styles.wideTile]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.brandText} />
        ) : (
          <Icon name="camera-plus-outline" size={26} color="brandText" />
        )}
        {!size && (
          <Text weight="semibold" color="brandText">
            {t('samplePhotos.add')}
          </Text>
        )}
      </Touchable>
      <ActionSheet
        {...sourceSheet}
        title={t('samplePhotos.add')}
        actions={[
          { icon: 'camera-outline', label: t('samplePhotos.takePhoto'), onPress: openCamera },
          { icon: 'image-multiple-outline', label: t('samplePhotos.chooseFromLibrary'), onPress: openLibrary },
        ]}
      />
      {cameraView.isOpen && (
        <CameraModal onCapture={(file) => onPick([file])} onOpenLibrary={openLibrary} close={cameraView.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  wideTile: { flex: 1, minHeight: 96 },
});
