import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { describeActivity } from '@/lib/activity-text';
import { formatTimestamp } from '@/lib/dates';
import { getRecordRoute } from '@/lib/record-routes';
import { hasRole } from '@/lib/roles';
import { radius, spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { ActivityEntryRead, RecordType, Role } from '@/services/generated';

const MARKER_SIZE = 32;
const ICONS_BY_CODE: [RegExp, IconName][] = [
  [/^stage_/, 'flag-outline'],
  [/^milestone_/, 'calendar-check-outline'],
  [/^amendment_/, 'file-edit-outline'],
  [/^(shipment|balance)_/, 'ferry'],
  [/^purchase_/, 'cart-outline'],
  [/^material_/, 'package-variant'],
  [/^output_/, 'factory'],
  [/^(invoice|packing_list|trade_doc|lc)_/, 'file-document-outline'],
  [/^(payment|deposit|receivable|write_off|cost_item)_/, 'cash'],
];
const READER_ROLES: Partial<Record<RecordType, Role[]>> = {
  ledger_entry: ['finance'],
  trade_doc: ['sales', 'finance'],
  letter_of_credit: ['sales', 'finance'],
};

/** Null when the entry refers to no record, or to one that `role` cannot open. */
function getEntryRoute({ refType, refId, orderId }: ActivityEntryRead, role: Role): string | null {
  if (refType === 'amendment') return `/orders/${orderId}/amendments`;
  const readerRoles = refType && READER_ROLES[refType];
  return readerRoles && !hasRole(role, readerRoles) ? null : getRecordRoute(refType, refId);
}

export function ActivityRow({ entry }: { entry: ActivityEntryRead }) {
  return entry.code === 'comment' ? <CommentRow entry={entry} /> : <ChangeRow entry={entry} />;
}

function CommentRow({ entry }: { entry: ActivityEntryRead }) {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Avatar name={entry.createdByName} size={MARKER_SIZE} />
      <Column gap="xs" align="flex-start" flex>
        <View style={[styles.bubble, { backgroundColor: useColors().brandTint }]}>
          <Text selectable>{String(entry.params.text)}</Text>
        </View>
        <Byline entry={entry} />
      </Column>
    </Row>
  );
}

function ChangeRow({ entry }: { entry: ActivityEntryRead }) {
  const { t } = useTranslation();
  const colors = useColors();
  const route = getEntryRoute(entry, useAccount().user.role);
  const { sentence, quote } = describeActivity(entry);
  const icon = ICONS_BY_CODE.find(([pattern]) => pattern.test(entry.code))?.[1] ?? 'clipboard-text-outline';
  const content = (
    <Row gap="md" align="flex-start" style={styles.row}>
      <View style={[styles.marker, { backgroundColor: colors.fill }]}>
        <Icon name={icon} size={17} color="secondary" />
      </View>
      <Column gap="none" flex>
        <Text>{sentence}</Text>
        {quote ? <Text variant="secondary">{t('activity.quote', { text: quote })}</Text> : null}
        <Byline entry={entry} />
      </Column>
      {route ? <Icon name="chevron-right" size={20} color="secondary" /> : null}
    </Row>
  );
  return route ? <Touchable onPress={() => router.push(route)}>{content}</Touchable> : content;
}

function Byline({ entry }: { entry: ActivityEntryRead }) {
  return <Text variant="caption">{joinDetails(entry.createdByName, formatTimestamp(entry.createdAt))}</Text>;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
  },
});
