import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { confirmAction, showSnackbar } from '@/services/feedback';
import { discardRecord, getQueuedRecords } from '@/services/sync/queue';
import type { QueuedRecord } from '@/stores/sync-queue';

/** Returns a function that asks for confirmation, discards a queued record and resolves to whether it did. */
export function useDiscardRecord(): (record: QueuedRecord) => Promise<boolean> {
  const { t } = useTranslation();
  const { attachmentStore } = useDeviceServices();
  return async ({ id, isUnconfirmed }) => {
    const dependentCount = getQueuedRecords().filter(({ referencedIds }) => referencedIds.includes(id)).length;
    const warnings = [
      t(isUnconfirmed ? 'sync.discardUnconfirmed' : 'sync.discardMessage'),
      ...(dependentCount > 0 ? [t('sync.discardDependents', { count: dependentCount })] : []),
    ];
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      message: warnings.join('\n'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await discardRecord(id, attachmentStore);
    showSnackbar(t('sync.discarded'));
    return true;
  };
}
