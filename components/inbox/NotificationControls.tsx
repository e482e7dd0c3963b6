/** The header controls that the alert centre and the message centre share. */
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Chip, ChipBar } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import type { NotificationFilterState } from '@/hooks/inbox/useNotificationFilters';
import { useApiAction } from '@/hooks/useApiAction';
import type { NotificationKind } from '@/services/generated';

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
