import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { FormScreen } from '@/components/form/FormScreen';
import { useDiscardRecord } from '@/hooks/sync/useDiscardRecord';
import { useQueuedRecordForm } from '@/hooks/sync/useQueuedRecordForm';
import { formatTimestamp } from '@/lib/dates';
import { joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { editRecord, retryRecord } from '@/services/sync/queue';
import { replaySyncQueue } from '@/services/sync/replay';
import type { QueuedRecord } from '@/stores/sync-queue';

import { describeQueuedRecord, translateRejection } from './describe-record';
import { QueuedFields } from './QueuedFields';
import { QueuedLineList } from './QueuedLineList';

/** Shows and edits any queued record. It saves to the queue, and the server checks the record again when it syncs. */
export function QueuedRecordForm({ record }: { record: QueuedRecord }) {
  const { t } = useTranslation();
  const discard = useDiscardRecord();
  const form = useQueuedRecordForm(record, async (body) => {
    if (record.isUnconfirmed) {
      await retryRecord(record.id);
    } else {
      await editRecord(record.id, body);
      showSnackbar(t('sync.savedForSync'));
    }
    replaySyncQueue();
    goBack();
  });
  const { kind, title, details } = describeQueuedRecord(record);
  // It scrolls with the fields to leave room for the keyboard, except in a locked form, whose content is dimmed.
  const status = <RecordStatus record={record} />;
  return (
    <FormScreen
      form={form}
      title={kind}
      submitLabel={t(record.rejection ? 'sync.saveAndRetry' : 'common.save')}
      header={form.isLocked && status}
      footerStart={
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={async () => (await discard(record)) && goBack()}
        />
      }
    >
      {!form.isLocked && status}
      {form.group.fields.length === 0 ? (
        <Card title={joinDetails(title, details)} />
      ) : (
        <Card>
          <QueuedFields form={form} record={record} fields={form.group.fields} />
        </Card>
      )}
      {form.group.lists.map((list) => (
        <QueuedLineList key={list.path} form={form} record={record} list={list} />
      ))}
    </FormScreen>
  );
}

function RecordStatus({ record: { rejection, isUnconfirmed, queuedAt } }: { record: QueuedRecord }) {
  const { t } = useTranslation();
  if (rejection) {
    const title = t(isUnconfirmed ? 'sync.rejected' : 'sync.rejectedTitle');
    return <Notice tone="danger" title={title} message={translateRejection(rejection)} />;
  }
  const message = isUnconfirmed
    ? t('sync.unconfirmedMessage')
    : t('sync.pendingMessage', { time: formatTimestamp(queuedAt) });
  return <Notice tone="warning" icon="cloud-upload-outline" title={t('sync.pending')} message={message} />;
}
