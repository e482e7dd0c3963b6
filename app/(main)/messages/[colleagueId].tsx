import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar, Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { EmptyListView } from '@/components/common/StateViews';
import { ConversationSkeleton } from '@/components/inbox/ConversationSkeleton';
import { MessageBubble } from '@/components/inbox/MessageBubble';
import { MessageComposer } from '@/components/inbox/MessageComposer';
import { useUser } from '@/hooks/account/useUsers';
import { type ConversationMessage, useConversationMessages } from '@/hooks/inbox/useConversations';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import { formatTimestampDay } from '@/lib/dates';
import { spacing } from '@/lib/tokens';

function getDayLabel(message: ConversationMessage, olderMessage: ConversationMessage | undefined): string | undefined {
  const dayLabel = formatTimestampDay(message.at);
  return olderMessage && formatTimestampDay(olderMessage.at) === dayLabel ? undefined : dayLabel;
}

export default function ConversationScreen() {
  const { t } = useTranslation();
  const { colleagueId } = useLocalSearchParams<{ colleagueId: string }>();
  const colleague = useRecordOrOfflineCopy('users', colleagueId, useUser(colleagueId).data);
  const query = useConversationMessages(colleagueId);

  function renderMessages(messages: ConversationMessage[]) {
    if (messages.length === 0)
      return (
        <EmptyListView icon="message-text-outline" title={t('inbox.noMessages')} message={t('inbox.privacyHint')} />
      );
    return (
      <FlatList
        inverted
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <MessageBubble
            message={item}
            isOwn={item.senderId !== colleagueId}
            dayLabel={getDayLabel(item, messages[index + 1])}
          />
        )}
        onEndReached={query.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
      />
    );
  }

  return (
    <Screen title={colleague?.name ?? t('inbox.messages')}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={styles.fill}>
          {query.data === undefined && !query.error ? (
            <ConversationSkeleton />
          ) : (
            <QueryView query={query}>{renderMessages}</QueryView>
          )}
        </View>
        {colleague?.active === false ? (
          <BottomBar>
            <Column flex>
              <Notice tone="neutral" title={t('inbox.colleagueDeactivated')} />
            </Column>
          </BottomBar>
        ) : (
          <MessageComposer recipientId={colleagueId} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  messages: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
