import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useDiscardRecord } from '@/hooks/sync/useDiscardRecord';
import { formatTimestamp } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import { translateError } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';
import { editRecord, retryRecord } from '@/services/sync/queue';
import type { QueuedRecord } from '@/stores/sync-queue';

import { describeQueuedRecord, translateRejection } from './describe-record';

interface QueuedRecordRowProps {
  record: QueuedRecord;
  /** The queued record that must sync before this one. */
  blockingRecord: QueuedRecord | undefined;
}

const showError = (error: unknown) => showSnackbar(translateError(error));

export function QueuedRecordRow({ record, blockingRecord }: QueuedRecordRowProps) {
  const { t } = useTranslation();
  const discard = useDiscardRecord();
  const { icon, kind, title, details } = describeQueuedRecord(record);
  const openRecord = () => router.push(`/sync/${record.id}`);
  // An unchanged retry of this rejection always fails, so the row offers to confirm the excess instead.
  const isExcessOutput = record.rejection?.code === 'output_exceeds_tolerance';
  const waitText =
    blockingRecord?.rejection && t('sync.waitsFor', { title: describeQueuedRecord(blockingRecord).title });
  return (
    <>
      <ListRow
        leading={<IconTile name={icon} tone={record.rejection ? 'danger' : 'warning'} />}
        title={title}
        subtitle={joinDetails(kind, waitText ?? details)}
        trailing={<Text variant="caption">{formatTimestamp(record.queuedAt)}</Text>}
        hasChevron={false}
        onPress={openRecord}
      />
      {record.rejection && (
        <Column style={{ paddingBottom: spacing.lg }}>
          <Notice tone="danger" title={translateRejection(record.rejection)} />
          {isExcessOutput && (
            <Button
              compact
              variant="outline"
              label={t('production.recordAnyway')}
              onPress={() => editRecord(record.id, { ...record.body, allowExcess: true }).catch(showError)}
            />
          )}
          <Row>
            <Button compact flex variant="outline" label={t('common.discard')} onPress={() => void discard(record)} />
            {!isExcessOutput && (
              <Button
                compact
                flex
                variant="outline"
                label={t('sync.retry')}
                onPress={() => retryRecord(record.id).catch(showError)}
              />
            )}
            {!record.attachment && !record.isUnconfirmed && (
              <Button compact flex label={t('common.edit')} onPress={openRecord} />
            )}
          </Row>
        </Column>
      )}
    </>
  );
}
