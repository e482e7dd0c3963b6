import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { confirmAction } from '@/services/feedback';
import { endSession } from '@/services/session';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { secureStore } = useDeviceServices();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await endSession(secureStore, 'signed_out');
  };
}
