import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { QueuedRecord } from '@/stores/sync-queue';

export function SyncTag({ record }: { record: Pick<QueuedRecord, 'rejection'> }) {
  const { t } = useTranslation();
  if (record.rejection) return <StatusTag tone="danger" icon="alert-circle-outline" label={t('sync.rejected')} />;
  return <StatusTag tone="warning" icon="cloud-upload-outline" label={t('sync.pending')} />;
}
