import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import type { ImportSubject } from '@/hooks/spreadsheets/useImportPreview';
import { useHasRole } from '@/hooks/useAccount';

/** A header button that opens the import screen. Renders nothing for a role that cannot import `subject`. */
export function ImportButton({ subject }: { subject: ImportSubject }) {
  const { t } = useTranslation();
  if (!useHasRole(subject === 'orders' ? 'sales' : 'admin')) return null;
  return (
    <IconButton
      icon="file-import-outline"
      label={t('spreadsheets.importAction')}
      onPress={() => router.push(`/import?subject=${subject}`)}
    />
  );
}
