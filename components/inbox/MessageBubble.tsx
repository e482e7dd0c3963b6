import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SyncTag } from '@/components/sync/SyncTag';
import type { ConversationMessage } from '@/hooks/inbox/useConversations';
import { useColors } from '@/hooks/useColors';
import { formatClockTime } from '@/lib/dates';
import { spacing } from '@/lib/tokens';

interface MessageBubbleProps {
  message: ConversationMessage;
  isOwn: boolean;
  /** Set on the first message of a day. */
  dayLabel: string | undefined;
}

export function MessageBubble({ message, isOwn, dayLabel }: MessageBubbleProps) {
  const colors = useColors();
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.message}>
      {dayLabel !== undefined && (
        <Text variant="caption" weight="medium" style={styles.dayLabel}>
          {dayLabel}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.receivedBubble,
          { backgroundColor: isOwn ? colors.brand : colors.card },
        ]}
      >
        <Text selectable color={isOwn ? 'onBrand' : 'text'} style={styles.text}>
          {message.text}
        </Text>
      </View>
      {message.queuedRecord ? (
        <Touchable hitSlop={spacing.md} onPress={() => router.push(`/sync/${message.id}`)}>
          <SyncTag record={message.queuedRecord} />
        </Touchable>
      ) : (
        <Text variant="caption">{formatClockTime(message.at)}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.xs },
  dayLabel: { alignSelf: 'center', paddingVertical: spacing.sm },
  bubble: { maxWidth: '82%', paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: 16 },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  receivedBubble: { borderBottomLeftRadius: spacing.xs },
  text: { fontSize: 15, lineHeight: 22 },
});
