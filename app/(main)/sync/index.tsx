import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { BottomBar, Screen } from '@/components/common/Screen';
import { SectionedList } from '@/components/common/SectionedList';
import { Text } from '@/components/common/Text';
import { QueuedRecordRow } from '@/components/sync/QueuedRecordRow';
import { toLoadedQuery } from '@/hooks/list-queries';
import { findBlockingRecord } from '@/services/sync/references';
import { isSendable, replaySyncQueue } from '@/services/sync/replay';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSyncQueueStore } from '@/stores/sync-queue';

export default function SyncScreen() {
  const { t } = useTranslation();
  const { records, isReplaying } = useSyncQueueStore();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const rejectedRecords = records.filter((record) => record.rejection);
  const pendingRecords = records.filter((record) => !record.rejection);
  const hasSendableRecord = records.some((record) => isSendable(record, records));
  return (
    <Screen title={t('sync.title')}>
      <SectionedList
        query={toLoadedQuery([...rejectedRecords, ...pendingRecords])}
        getSectionLabel={(record) =>
          record.rejection
            ? `${t('sync.needsAttention')} · ${rejectedRecords.length}`
            : `${t('sync.pending')} · ${pendingRecords.length}`
        }
        renderItem={(record) => (
          <QueuedRecordRow record={record} blockingRecord={findBlockingRecord(record, records)} />
        )}
        footer={
          hasSendableRecord &&
          !isOnline && (
            <Text variant="secondary" align="center">
              {t('sync.offlineHint')}
            </Text>
          )
        }
        empty={{
          icon: 'cloud-check-outline',
          tone: 'success',
          title: t('sync.emptyTitle'),
          message: t('sync.emptyMessage'),
        }}
      />
      {hasSendableRecord && isOnline && (
        <BottomBar>
          <Button flex icon="sync" label={t('sync.syncNow')} isLoading={isReplaying} onPress={replaySyncQueue} />
        </BottomBar>
      )}
    </Screen>
  );
}
