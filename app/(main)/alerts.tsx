import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SearchToggle } from '@/components/common/SearchToggle';
import { MarkAllReadButton, NotificationChips } from '@/components/inbox/NotificationControls';
import { NotificationList } from '@/components/inbox/NotificationList';
import { useNotificationFilters } from '@/hooks/inbox/useNotificationFilters';
import { useAlertList } from '@/hooks/inbox/useNotifications';
import { markAllAlertsRead, type NotificationKind } from '@/services/generated';

const ALERT_KINDS: NotificationKind[] = ['low_stock', 'ship_date', 'milestone_overdue', 'lc_expiry', 'customs_expiry'];

export default function AlertCentreScreen() {
  const { t } = useTranslation();
  const filters = useNotificationFilters();
  const query = useAlertList(filters.query);
  const unreadCount = query.firstPage?.unreadCount ?? 0;
  return (
    <Screen
      title={t('inbox.alerts')}
      actions={
        <>
          {unreadCount > 0 && <MarkAllReadButton request={() => markAllAlertsRead()} />}
          <SearchToggle search={filters.search} />
        </>
      }
      header={
        <>
          {filters.search.isVisible && <SearchField search={filters.search} autoFocus />}
          <NotificationChips filters={filters} kinds={ALERT_KINDS} unreadCount={unreadCount} />
        </>
      }
    >
      <NotificationList
        query={query}
        filters={filters}
        empty={{ icon: 'bell-check-outline', title: t('inbox.noAlerts'), message: t('inbox.noAlertsMessage') }}
      />
    </Screen>
  );
}
