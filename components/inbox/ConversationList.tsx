import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { PagedList } from '@/components/common/PagedList';
import { Column, Row } from '@/components/common/Stack';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import { CountBadge } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useConversationList } from '@/hooks/inbox/useConversations';
import type { Search } from '@/hooks/useSearch';
import { formatTimestamp } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import type { ConversationRead } from '@/services/generated';

function ConversationRow({
  conversation: { colleague, lastMessage, unreadCount },
}: {
  conversation: ConversationRead;
}) {
  const { t } = useTranslation();
  const { senderId, text, at } = lastMessage;
  return (
    <Touchable onPress={() => router.push(`/messages/${colleague.id}`)} style={styles.row}>
      <Avatar name={colleague.name} size={44} />
      <Column gap="none" flex>
        <Row>
          <Text weight="semibold" numberOfLines={1} flex>
            {colleague.name}
          </Text>
          <Text variant="caption">{formatTimestamp(at)}</Text>
        </Row>
        <Row>
          <Text variant="secondary" numberOfLines={2} flex>
            {senderId === colleague.id ? text : t('inbox.ownMessage', { text })}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

export function ConversationList({
  search,
  empty,
  header,
}: {
  search: Search;
  empty: EmptyListViewProps;
  header: ReactNode;
}) {
  return (
    <PagedList
      query={useConversationList(search.term)}
      layout="rows"
      hasFloatingButton
      header={header}
      empty={empty}
      onClearFilters={search.term !== '' && (() => search.setText(''))}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
