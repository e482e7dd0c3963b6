import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UserPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { getCreatorSegment } from '@/hooks/tasks/useTasks';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { shiftDate } from '@/lib/dates';
import { longText, optional, requiredChoice, requiredText } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { createTask, type TaskRead, updateTask } from '@/services/generated';

const schema = z.object({
  title: requiredText,
  assigneeId: requiredChoice,
  dueDate: requiredChoice,
  orderId: optional(requiredChoice),
  notes: longText,
});

/** `orderId` prefills the linked order of a new task, whose form then returns to that order. */
export function TaskForm({ task, orderId }: { task?: TaskRead; orderId?: string }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const today = useToday();
  const create = useCreateRecord(createTask);
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(task);
  const form = useForm({
    schema,
    initialValues: {
      title: task?.title ?? '',
      assigneeId: task?.assigneeId ?? user.id,
      dueDate: task?.dueDate ?? today,
      orderId: task?.orderId ?? orderId ?? '',
      notes: task?.notes ?? '',
    },
    onSubmit: async (fields) => {
      if (original) {
        await updateTask({ path: { id: original.id }, body: { ...fields, version: original.version } });
        showSnackbar(t('common.saved'));
        return goBack();
      }
      const { record } = await create({ body: fields });
      if (!record) showSnackbar(t('sync.queued'));
      else
        showSnackbar(
          record.assigneeId === user.id ? t('tasks.added') : t('tasks.assigned', { name: record.assigneeName }),
        );
      if (orderId) goBack();
      else router.dismissTo(`/tasks?segment=${getCreatorSegment(fields.assigneeId, user.id)}`);
    },
  });
  const dateShortcuts = [
    { label: t('common.today'), date: today },
    { label: t('tasks.tomorrow'), date: shiftDate(today, 1) },
    { label: t('tasks.inOneWeek'), date: shiftDate(today, 7) },
  ];
  return (
    <FormScreen form={form} title={t(task ? 'tasks.edit' : 'tasks.add')}>
      <Card>
        <TextField
          {...form.getField('title')}
          label={t('tasks.titleField')}
          placeholder={t('tasks.titlePlaceholder')}
          autoFocus={!task}
        />
        <UserPickerField {...form.getField('assigneeId')} label={t('tasks.assignee')} />
        <DateField {...form.getField('dueDate')} label={t('tasks.dueDate')} shortcuts={dateShortcuts} />
      </Card>
      <Card>
        <OrderPickerField {...form.getField('orderId')} label={t('tasks.order')} isOptional />
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
    </FormScreen>
  );
}
