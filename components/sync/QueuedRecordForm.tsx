import { setIn } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { FormScreen } from '@/components/form/FormScreen';
import { useDiscardRecord } from '@/hooks/useDiscardRecord';
import { useForm } from '@/hooks/useForm';
import { formatTimestamp } from '@/lib/dates';
import { type EditableField, type FieldGroup, listFieldGroups } from '@/lib/editable-fields';
import { formatDecimalInput } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import { decimal, integer, longText, requiredLongText } from '@/lib/validation';
import { translateErrorDetail } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';
import { editRecord } from '@/services/sync/queue';
import { replaySyncQueue } from '@/services/sync/replay';
import type { QueuedRecord } from '@/stores/sync-queue';

import { describeQueuedRecord } from './describe-record';
import { QueuedField } from './QueuedField';
import { translateRejection } from './rejection';

/** Formik reads a dot as nesting, and the form's values are flat. */
const getInputName = ({ path }: EditableField) => path.replaceAll('.', '_');

function formatInput({ kind, value }: EditableField): string {
  return kind === 'number' && typeof value === 'string' ? formatDecimalInput(value) : String(value ?? '');
}

function buildInputSchema({ name, kind, value }: EditableField): z.ZodType<unknown, string> {
  if (kind === 'number') return typeof value === 'number' ? integer() : decimal({ places: 6 });
  if (kind === 'switch') return z.stringbool();
  return kind === 'longText' && name !== 'text' ? longText : requiredLongText;
}

/** Shows and edits any queued record. It saves to the queue, and the server checks the record again when it syncs. */
export function QueuedRecordForm({ record }: { record: QueuedRecord }) {
  const { t } = useTranslation();
  const discard = useDiscardRecord();
  const fieldErrors = record.rejection?.fields ?? {};
  const [groups] = useState(() => listFieldGroups(record.body, Object.keys(fieldErrors)));
  const fields = groups.flatMap((group) => group.fields);
  const form = useForm({
    schema: z.object(Object.fromEntries(fields.map((field) => [getInputName(field), buildInputSchema(field)]))),
    initialValues: Object.fromEntries(fields.map((field) => [getInputName(field), formatInput(field)])),
    onSubmit: async (values) => {
      if (!record.isUnconfirmed) {
        await editRecord(
          record.id,
          fields.reduce((body, field) => setIn(body, field.path, values[getInputName(field)]), record.body),
        );
        showSnackbar(t('sync.savedForSync'));
      }
      replaySyncQueue();
      goBack();
    },
  });

  function getGroupTitle({ line }: FieldGroup): string | undefined {
    if (!line) return undefined;
    const { colour, size } = line.values;
    return typeof colour === 'string' ? joinDetails(colour, String(size)) : t('sync.line', { number: line.number });
  }

  function renderField(field: EditableField) {
    const input = form.getField(getInputName(field));
    const fieldError = input.value === formatInput(field) ? fieldErrors[field.path] : undefined;
    const error = input.error ?? (fieldError && translateErrorDetail(fieldError));
    return (
      <QueuedField key={field.path} {...input} field={field} error={error} placeholder={record.labels[input.value]} />
    );
  }

  const { kind, title, details } = describeQueuedRecord(record);
  return (
    <FormScreen
      form={{ ...form, isLocked: record.isUnconfirmed }}
      title={kind}
      submitLabel={t(record.rejection ? 'sync.saveAndRetry' : 'common.save')}
      header={<RecordStatus record={record} />}
      footerStart={
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={async () => (await discard(record)) && goBack()}
        />
      }
    >
      {fields.length === 0 && <Card title={joinDetails(title, details)} />}
      {groups.map((group) => (
        <Card key={group.path} title={getGroupTitle(group)}>
          {group.fields.map(renderField)}
        </Card>
      ))}
    </FormScreen>
  );
}

function RecordStatus({ record }: { record: QueuedRecord }) {
  const { t } = useTranslation();
  if (record.rejection)
    return <Notice tone="danger" title={t('sync.rejectedTitle')} message={translateRejection(record.rejection)} />;
  const message = record.isUnconfirmed
    ? t('sync.unconfirmedMessage')
    : t('sync.pendingMessage', { time: formatTimestamp(record.queuedAt) });
  return <Notice tone="warning" icon="cloud-upload-outline" title={t('sync.pending')} message={message} />;
}
