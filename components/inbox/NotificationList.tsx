/** The parts that the alert centre and the message centre share. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Chip, ChipBar } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { Notice } from '@/components/common/Notice';
import { SectionedList } from '@/components/common/SectionedList';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import type { NotificationFilterState } from '@/hooks/inbox/useNotificationFilters';
import { useNotificationPermission } from '@/hooks/inbox/useNotifications';
import { useApiAction } from '@/hooks/useApiAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { formatTimestampDay } from '@/lib/dates';
import type { NotificationKind, NotificationRead } from '@/services/generated';

import { NotificationRow } from './NotificationRow';

export function MarkAllReadButton({ request }: { request: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const markAllRead = useApiAction(request, { successMessage: t('inbox.markedAllRead') });
  return (
    <IconButton
      icon="check-all"
      label={t('inbox.markAllRead')}
      isLoading={markAllRead.isPending}
      onPress={markAllRead.run}
    />
  );
}

interface NotificationChipsProps {
  filters: NotificationFilterState;
  kinds: NotificationKind[];
  unreadCount: number;
}

export function NotificationChips({ filters, kinds, unreadCount }: NotificationChipsProps) {
  const { t } = useTranslation();
  const isUnreadOnly = filters.query.read === false;
  return (
    <ChipBar>
      <Chip label={t('common.all')} isSelected={!isUnreadOnly} onPress={() => filters.setIsUnreadOnly(false)} />
      <Chip
        label={unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('inbox.unread')}
        isSelected={isUnreadOnly}
        onPress={() => filters.setIsUnreadOnly(true)}
      />
      <FilterChip
        label={t('inbox.kind')}
        options={kinds.map((value) => ({ value, label: t(`inbox.kinds.${value}`) }))}
        value={filters.query.kind ?? null}
        onChange={filters.setKind}
      />
    </ChipBar>
  );
}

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
