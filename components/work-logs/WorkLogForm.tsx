import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { getWorkLogRoute, useWorkLogList } from '@/hooks/work-logs/useWorkLogs';
import { formatFullDate } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import { requiredChoice, requiredLongText } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { createWorkLog, updateWorkLog, type WorkLogRead } from '@/services/generated';

const TEXT_STYLE = { minHeight: 220, paddingVertical: spacing.md, lineHeight: 22, textAlignVertical: 'top' } as const;

export function WorkLogForm({ log }: { log?: WorkLogRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(createWorkLog);
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(log);
  const ownLogs = useWorkLogList(useAccount().user.id, '').data;
  const findOtherLog = (date: string) => (original ? undefined : ownLogs?.find((ownLog) => ownLog.date === date));
  const form = useForm({
    // Checked here too, so that a duplicate is not queued offline only to be rejected later.
    schema: z.object({
      date: requiredChoice.refine((date) => !findOtherLog(date), t('errors.work_log_exists')),
      text: requiredLongText,
    }),
    initialValues: { date: log?.date ?? today, text: log?.text ?? '' },
    onSubmit: async ({ date, text }) => {
      if (original) await updateWorkLog({ path: { id: original.id }, body: { text, version: original.version } });
      const isQueued = !original && !(await create({ body: { date, text } })).record;
      showSnackbar(t(isQueued ? 'sync.queued' : 'common.saved'));
      goBack();
    },
  });
  const otherLog = form.isSubmitting ? undefined : findOtherLog(form.values.date);
  return (
    <FormScreen form={form} title={t(log ? 'workLogs.edit' : 'workLogs.add')}>
      {otherLog && (
        <Notice
          tone="info"
          title={t('workLogs.existsTitle')}
          message={t('workLogs.existsMessage')}
          onPress={() => router.replace(getWorkLogRoute(otherLog))}
        />
      )}
      <Card>
        {log ? (
          <DetailRow label={t('common.date')} value={formatFullDate(log.date)} />
        ) : (
          <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        )}
        <TextField
          {...form.getField('text')}
          label={t('workLogs.text')}
          placeholder={t('workLogs.textPlaceholder')}
          hint={t('workLogs.textHint')}
          multiline
          autoFocus={!log && !otherLog}
          style={TEXT_STYLE}
        />
      </Card>
    </FormScreen>
  );
}
