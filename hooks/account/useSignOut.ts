import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { confirmAction } from '@/services/feedback';
import { endSession } from '@/services/session';
import { useSyncQueueStore } from '@/stores/sync-queue';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { secureStore } = useDeviceServices();
  const unsyncedCount = useSyncQueueStore((state) => state.records.length);
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('account.signOutTitle'),
      message: unsyncedCount > 0 ? t('sync.signOutWarning', { count: unsyncedCount }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await endSession(secureStore, 'signed_out');
  };
}
