import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { SectionedList } from '@/components/common/SectionedList';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import type { NotificationFilterState } from '@/hooks/inbox/useNotificationFilters';
import { useNotificationPermission } from '@/hooks/inbox/useSystemNotifications';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { formatTimestampDay } from '@/lib/dates';
import type { NotificationRead } from '@/services/generated';

import { NotificationRow } from './NotificationRow';

interface NotificationListProps {
  query: PagedQuery<NotificationRead>;
  filters: NotificationFilterState;
  empty: EmptyListViewProps;
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

export function NotificationList({ query, filters, empty, header, hasFloatingButton }: NotificationListProps) {
  const { t } = useTranslation();
  const { notifier } = useDeviceServices();
  const isDenied = useNotificationPermission() === 'denied';
  return (
    <SectionedList
      query={query}
      getSectionLabel={(notification) => formatTimestampDay(notification.at)}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      onClearFilters={filters.clear}
      empty={empty}
      hasFloatingButton={hasFloatingButton}
      header={
        (isDenied || header) && (
          <>
            {isDenied && (
              <Notice
                tone="info"
                icon="bell-off-outline"
                title={t('inbox.deniedTitle')}
                message={t('inbox.deniedMessage')}
                onPress={notifier.openSettings}
              />
            )}
            {header}
          </>
        )
      }
    />
  );
}
