import { router } from 'expo-router';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getRecordRoute } from '@/lib/record-routes';
import { type ListAlertsData, markNotificationRead } from '@/services/generated';
import { listAlertsInfiniteOptions, listMessagesInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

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
