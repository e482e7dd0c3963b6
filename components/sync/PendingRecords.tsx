import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { type PendingFilter, usePendingRecords } from '@/hooks/useQueuedRecords';

import { describeQueuedRecord } from './describe-record';
import { SyncTag } from './SyncTag';

const MAX_ROW_COUNT = 5;

/** A card of the records of a list that have not reached the server, newest first. Renders nothing without any. */
export function PendingRecords(filter: PendingFilter) {
  const { t } = useTranslation();
  const records = usePendingRecords(filter);
  if (records.length === 0) return null;
  return (
    <ListCard>
      {records.slice(0, MAX_ROW_COUNT).map((record) => {
        const { title, details } = describeQueuedRecord(record);
        return (
          <ListRow
            key={record.id}
            title={title}
            subtitle={details}
            trailing={<SyncTag record={record} />}
            hasChevron={false}
            onPress={() => router.push(`/sync/${record.id}`)}
          />
        );
      })}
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
