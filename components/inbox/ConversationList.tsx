import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Column } from '@/components/common/Stack';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import { CountBadge } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { useConversationList } from '@/hooks/inbox/useConversations';
import type { Search } from '@/hooks/useSearch';
import { formatTimestamp } from '@/lib/dates';

export function ConversationList({
  search,
  empty,
  header,
}: {
  search: Search;
  empty: EmptyListViewProps;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useConversationList(search.term)}
      layout="rows"
      hasFloatingButton
      header={header}
      empty={empty}
      onClearFilters={search.term !== '' && (() => search.setText(''))}
      renderItem={({ colleague, lastMessage, unreadCount }) => (
        <ListRow
          leading={<Avatar name={colleague.name} size={44} />}
          title={colleague.name}
          subtitle={
            lastMessage.senderId === colleague.id ? lastMessage.text : t('inbox.ownMessage', { text: lastMessage.text })
          }
          trailing={
            <Column gap="xs" align="flex-end">
              <Text variant="caption">{formatTimestamp(lastMessage.at)}</Text>
              <CountBadge count={unreadCount} />
            </Column>
          }
          hasChevron={false}
          onPress={() => router.push(`/messages/${colleague.id}`)}
        />
      )}
    />
  );
}
