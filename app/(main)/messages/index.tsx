import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SearchToggle } from '@/components/common/SearchToggle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ColleagueSheet } from '@/components/inbox/ColleagueSheet';
import { ConversationList } from '@/components/inbox/ConversationList';
import { MarkAllReadButton, NotificationChips } from '@/components/inbox/NotificationControls';
import { NotificationList } from '@/components/inbox/NotificationList';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useNotificationFilters } from '@/hooks/inbox/useNotificationFilters';
import { useMessageList } from '@/hooks/inbox/useNotifications';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import { markAllMessagesRead, type NotificationKind } from '@/services/generated';

const MESSAGE_KINDS: NotificationKind[] = ['message', 'approval', 'task'];
const SEGMENTS = ['inbox', 'colleagues'] as const;

export default function MessageCentreScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('inbox');
  const colleagueSheet = useDisclosure();
  const filters = useNotificationFilters();
  const query = useMessageList(filters.query);
  const unreadCount = query.firstPage?.unreadCount ?? 0;
  const header = useQueuedRecords('sendMessage').length > 0 && <PendingRecords operations={['sendMessage']} />;
  return (
    <Screen
      title={t('inbox.messages')}
      actions={
        <>
          {unreadCount > 0 && <MarkAllReadButton request={() => markAllMessagesRead()} />}
          <SearchToggle search={filters.search} />
        </>
      }
      header={
        <>
          {filters.search.isVisible && <SearchField search={filters.search} autoFocus />}
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`inbox.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          {segment === 'inbox' && (
            <NotificationChips filters={filters} kinds={MESSAGE_KINDS} unreadCount={unreadCount} />
          )}
        </>
      }
    >
      {segment === 'inbox' ? (
        <NotificationList
          query={query}
          filters={filters}
          header={header}
          hasFloatingButton
          empty={{ icon: 'email-outline', title: t('inbox.noMessages'), message: t('inbox.noMessagesMessage') }}
        />
      ) : (
        <ConversationList
          search={filters.search}
          header={header}
          empty={{
            icon: 'forum-outline',
            title: t('inbox.noConversations'),
            message: t('inbox.noConversationsMessage'),
            action: { label: t('inbox.chooseColleague'), onPress: colleagueSheet.open },
          }}
        />
      )}
      <FloatingButton icon="pencil-outline" label={t('inbox.compose')} onPress={colleagueSheet.open} />
      <ColleagueSheet {...colleagueSheet} />
    </Screen>
  );
}
