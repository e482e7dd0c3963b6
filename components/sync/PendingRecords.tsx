import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { type PendingFilter, usePendingRecords } from '@/hooks/useQueuedRecords';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { QueuedRecord } from '@/stores/sync-queue';

import { describeQueuedRecord } from './describe-record';
import { SyncTag } from './SyncTag';

const MAX_ROW_COUNT = 5;

/** `contextId` is the record whose screen this is, which the row need not name. */
function PendingRow({ record, contextId }: { record: QueuedRecord; contextId: string | undefined }) {
  const referencedIds = record.referencedIds.filter((id) => id !== contextId);
  const { kind, title, details } = describeQueuedRecord({ ...record, referencedIds });
  return (
    <Touchable onPress={() => router.push(`/sync/${record.id}`)} style={styles.row}>
      <Row>
        <Text weight="semibold" numberOfLines={2} flex>
          {title}
        </Text>
        <SyncTag record={record} />
      </Row>
      <Text variant="caption" numberOfLines={2}>
        {joinDetails(title !== kind && kind, details)}
      </Text>
    </Touchable>
  );
}

/** A card of the records of a list that have not reached the server, newest first. Renders nothing without any. */
export function PendingRecords(filter: PendingFilter) {
  const { t } = useTranslation();
  const records = usePendingRecords(filter);
  if (records.length === 0) return null;
  return (
    <ListCard>
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <PendingRow key={record.id} record={record} contextId={filter.referencedId} />
      ))}
      {records.length > MAX_ROW_COUNT && (
        <ListRow
          icon="cloud-upload-outline"
          title={t('sync.moreRecords', { count: records.length - MAX_ROW_COUNT })}
          onPress={() => router.push('/sync')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: spacing.md } });
