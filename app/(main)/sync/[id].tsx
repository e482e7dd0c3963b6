import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/common/Screen';
import { EmptyListView } from '@/components/common/StateViews';
import { QueuedRecordForm } from '@/components/sync/QueuedRecordForm';
import { useSyncQueueStore } from '@/stores/sync-queue';

export default function QueuedRecordScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useSyncQueueStore((state) => state.records.find((candidate) => candidate.id === id));
  if (record) return <QueuedRecordForm record={record} />;
  return (
    <Screen title={t('sync.title')}>
      <EmptyListView
        icon="cloud-check-outline"
        tone="success"
        title={t('sync.goneTitle')}
        message={t('sync.goneMessage')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
