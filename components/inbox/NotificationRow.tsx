import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { type IconName, IconTile } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openNotification } from '@/hooks/inbox/useNotifications';
import { useColors } from '@/hooks/useColors';
import { formatClockTime } from '@/lib/dates';
import { spacing, type Tone } from '@/lib/tokens';
import type { NotificationKind, NotificationRead } from '@/services/generated';

const KIND_TILES: Record<Exclude<NotificationKind, 'message'>, { name: IconName; tone: Tone }> = {
  low_stock: { name: 'package-variant', tone: 'warning' },
  ship_date: { name: 'ferry', tone: 'info' },
  milestone_overdue: { name: 'clock-alert-outline', tone: 'danger' },
  lc_expiry: { name: 'bank-outline', tone: 'brand' },
  customs_expiry: { name: 'file-certificate-outline', tone: 'brand' },
  approval: { name: 'stamper', tone: 'info' },
  task: { name: 'checkbox-marked-circle-outline', tone: 'success' },
};

export function NotificationRow({ notification }: { notification: NotificationRead }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { kind, title, text, read, at } = notification;
  return (
    <Touchable onPress={() => openNotification(notification)} style={styles.row}>
      {kind === 'message' ? <Avatar name={title} /> : <IconTile {...KIND_TILES[kind]} />}
      <Column gap="none" flex>
        <Row align="flex-start">
          <Text weight={read ? 'medium' : 'semibold'} color={read ? 'secondary' : 'text'} numberOfLines={2} flex>
            {title}
          </Text>
          <Text variant="caption" tabular style={styles.time}>
            {formatClockTime(at)}
          </Text>
          {!read && (
            <View
              role="img"
              aria-label={t('inbox.unread')}
              style={[styles.unreadDot, { backgroundColor: colors.danger }]}
            />
          )}
        </Row>
        <Text
          variant="secondary"
          color={read ? 'secondary' : 'text'}
          numberOfLines={kind === 'message' ? 2 : 4}
          style={styles.text}
        >
          {text}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  unreadDot: { width: 8, height: 8, borderRadius: 4, marginTop: 6 },
  time: { marginTop: 1 },
  text: { marginTop: 2 },
});
