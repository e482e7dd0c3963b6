import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { mapItems, prependQueuedItems } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import {
  type ConversationRead,
  markConversationRead,
  type MessageCreate,
  type MessageRead,
} from '@/services/generated';
import {
  listConversationMessagesInfiniteOptions,
  listConversationsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { QueuedRecord } from '@/stores/sync-queue';

export type ConversationMessage = MessageRead & { queuedRecord?: QueuedRecord<MessageCreate> };

export function useConversationList(search: string): PagedQuery<ConversationRead & { id: string }> {
  const query = usePagedQuery(listConversationsInfiniteOptions({ query: { search } }));
  return mapItems(query, (conversation) => ({ ...conversation, id: conversation.colleague.id }));
}

/** The messages exchanged with `colleagueId`, newest first, including queued ones. Those shown are marked read. */
export function useConversationMessages(colleagueId: string): PagedQuery<ConversationMessage> {
  const { user } = useAccount();
  const isFocused = useIsFocused();
  const query = usePagedQuery(listConversationMessagesInfiniteOptions({ path: { id: colleagueId }, query: {} }));
  const lastReceivedId = query.data?.find((message) => message.senderId === colleagueId)?.id;
  useEffect(() => {
    if (isFocused && lastReceivedId) void markConversationRead({ path: { id: colleagueId }, throwOnError: false });
  }, [colleagueId, isFocused, lastReceivedId]);

  const queuedMessages = useQueuedRecords('sendMessage')
    .filter(({ body }) => body.recipientId === colleagueId)
    .map((queuedRecord) => ({
      ...queuedRecord.body,
      id: queuedRecord.id,
      senderId: user.id,
      at: queuedRecord.queuedAt,
      queuedRecord,
    }));
  return prependQueuedItems<ConversationMessage>(query, queuedMessages.reverse());
}
