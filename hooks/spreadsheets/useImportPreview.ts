import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';
import type { ImportKind } from '@/services/generated';
import { uploadFile } from '@/services/upload';

export type ImportSubject = ImportKind | 'orders';

export interface ImportPreviewState<Preview> {
  file: LocalFile | undefined;
  preview: Preview | undefined;
  error: unknown;
  isReading: boolean;
  chooseFile: () => Promise<void>;
}

/** Lets the user pick a file, and has the server read it without saving anything. */
export function useImportPreview<Preview>(subject: ImportSubject): ImportPreviewState<Preview> {
  const { t } = useTranslation();
  const { filePicker, fileStore } = useDeviceServices();
  const read = useMutation({
    mutationFn: (file: LocalFile) => uploadFile<Preview>(fileStore, `/imports/${subject}/preview`, file),
  });
  return {
    file: read.variables,
    preview: read.data,
    error: read.error,
    isReading: read.isPending,
    chooseFile: async () => {
      try {
        const file = await filePicker.pickFile();
        if (file) read.mutate(file);
      } catch {
        // The picker rejects when it cannot copy the file, such as one that is only in cloud storage.
        showSnackbar(t('spreadsheets.cannotOpenFile'));
      }
    },
  };
}
