import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import type { LocalFile } from '@/services/device/file-store';
import { confirmAction, showSnackbar } from '@/services/feedback';

interface PhotoPicker {
  cameraView: Disclosure;
  openCamera: () => Promise<void>;
  openLibrary: () => Promise<void>;
}

/** A denied camera offers the library, and a denied library offers to continue without a photo. */
export function usePhotoPicker(maxCount: number, onPick: (files: LocalFile[]) => void): PhotoPicker {
  const { t } = useTranslation();
  const { camera, photoLibrary } = useDeviceServices();
  const cameraView = useDisclosure();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('samplePhotos.libraryDeniedTitle'),
      message: t('samplePhotos.libraryDeniedMessage'),
      confirmLabel: t('samplePhotos.openSettings'),
      cancelLabel: t('samplePhotos.continueWithout'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  async function openLibrary(): Promise<void> {
    if (!(await photoLibrary.requestPermission())) return offerSettings();
    try {
      const files = await photoLibrary.pickPhotos(maxCount);
      if (files.length > 0) onPick(files);
    } catch {
      showSnackbar(t('samplePhotos.captureFailed'));
    }
  }

  async function openCamera(): Promise<void> {
    if (await camera.requestPermission()) return cameraView.open();
    const isConfirmed = await confirmAction({
      title: t('samplePhotos.cameraDeniedTitle'),
      message: t('samplePhotos.cameraDeniedMessage'),
      confirmLabel: t('samplePhotos.chooseFromLibrary'),
    });
    if (isConfirmed) await openLibrary();
  }

  return { cameraView, openCamera, openLibrary };
}
