import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { NotificationPermission } from '@/services/device/notifier';
import { pushTargetSchema } from '@/services/live-events';

import { openNotification } from './useNotifications';

/** Asks for the notification permission once, and opens the record of each system notification that is tapped. */
export function useSystemNotifications(): void {
  const { notifier } = useDeviceServices();
  useEffect(() => {
    void notifier.getPermission().then(async (permission) => {
      if (permission === 'undetermined') await notifier.requestPermission(t('inbox.channelName'));
    });
    return notifier.subscribeToTaps((data) => {
      const target = pushTargetSchema.safeParse(data).data;
      if (target) openNotification({ ...target, id: target.notificationId, read: false });
    });
  }, [notifier]);
}

/** Re-read when the app returns from the system settings. Undefined until it is known. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useDeviceServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const readPermission = () => void notifier.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifier]);
  return permission;
}
