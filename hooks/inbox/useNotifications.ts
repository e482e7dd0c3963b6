import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getRecordRoute } from '@/lib/record-routes';
import type { NotificationPermission } from '@/services/device/notifier';
import { type ListAlertsData, markNotificationRead } from '@/services/generated';
import { listAlertsInfiniteOptions, listMessagesInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import { pushTargetSchema } from '@/services/live-events';

export type NotificationFilters = NonNullable<ListAlertsData['query']>;

interface NotificationTarget {
  id: string;
  kind: string;
  refType: string;
  refId: string;
  senderId: string | null;
  read: boolean;
}

export function useAlertList(query: NotificationFilters) {
  return usePagedQuery(listAlertsInfiniteOptions({ query }));
}

export function useMessageList(query: NotificationFilters) {
  return usePagedQuery(listMessagesInfiniteOptions({ query }));
}

function getNotificationRoute({ kind, refType, refId, senderId }: NotificationTarget): string | null {
  if (senderId) return `/messages/${senderId}`;
  return kind === 'milestone_overdue' ? `/orders/${refId}?tab=follow-up` : getRecordRoute(refType, refId);
}

/** Opens the record of a notification. Without a connection it still opens, and the notification stays unread. */
export function openNotification(notification: NotificationTarget): void {
  if (!notification.read) void markNotificationRead({ path: { id: notification.id }, throwOnError: false });
  const route = getNotificationRoute(notification);
  if (route) router.push(route);
}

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
