import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';
import type { ViewfinderHandle } from '@/services/device/camera';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';

import { FullScreenModal } from './FullScreenModal';

interface CameraModalProps {
  onCapture: (file: LocalFile) => void;
  onOpenLibrary: () => void;
  close: () => void;
}

export function CameraModal({ onCapture, onOpenLibrary, close }: CameraModalProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { Viewfinder } = useDeviceServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isBusy, setIsBusy] = useState(true);
  const markReady = useCallback(() => setIsBusy(false), []);

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    setIsBusy(true);
    try {
      onCapture(await viewfinderRef.current.takePhoto());
      close();
    } catch {
      showSnackbar(t('samplePhotos.captureFailed'));
      setIsBusy(false);
    }
  }

  function switchToLibrary(): void {
    close();
    onOpenLibrary();
  }

  function reportUnavailable(): void {
    close();
    showSnackbar(t('samplePhotos.cameraUnavailable'), { label: t('common.open'), onPress: onOpenLibrary });
  }

  return (
    <FullScreenModal title={t('samplePhotos.title')} close={close}>
      <View style={styles.viewfinder}>
        <Viewfinder ref={viewfinderRef} onReady={markReady} onError={reportUnavailable} />
      </View>
      <Row justify="space-around" style={styles.controls}>
        <IconButton
          icon="image-multiple-outline"
          color="onInverse"
          label={t('samplePhotos.chooseFromLibrary')}
          onPress={switchToLibrary}
        />
        <Touchable
          aria-label={t('samplePhotos.takePhoto')}
          disabled={isBusy}
          onPress={takePhoto}
          style={[styles.shutter, { borderColor: colors.onInverse }]}
        >
          <View style={[styles.shutterCentre, { backgroundColor: colors.brand }]}>
            {isBusy && <ActivityIndicator color={colors.onBrand} />}
          </View>
        </Touchable>
        <View style={styles.spacer} />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  controls: { paddingVertical: spacing.xl },
  shutter: { width: 76, height: 76, padding: spacing.xs, borderRadius: 38, borderWidth: 4 },
  shutterCentre: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 30 },
  spacer: { width: MIN_TOUCH_SIZE },
});
