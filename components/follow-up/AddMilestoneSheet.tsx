import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UserPickerField } from '@/components/base-data/PickerFields';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { longText, requiredChoice, requiredText } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type OrderRead, createMilestone } from '@/services/generated';

const schema = z.object({
  name: requiredText,
  plannedDate: requiredChoice,
  isCritical: z.boolean(),
  ownerId: requiredChoice,
  note: longText,
});

export function AddMilestoneSheet({ order, close }: { order: OrderRead; close: () => void }) {
  const { t } = useTranslation();
  const create = useCreateRecord(createMilestone);
  const form = useForm({
    schema,
    initialValues: { name: '', plannedDate: '', ownerId: order.ownerId, isCritical: false, note: '' },
    onSubmit: async ({ ownerId, ...fields }) => {
      const { record } = await create({
        body: { ...fields, orderId: order.id, ownerId: ownerId === order.ownerId ? null : ownerId },
      });
      showSnackbar(t(record ? 'followUp.addedMessage' : 'sync.queued'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('followUp.addStep')} close={close}>
      <TextField {...form.getField('name')} label={t('followUp.stepName')} />
      <DateField {...form.getField('plannedDate')} label={t('followUp.plannedDate')} />
      <UserPickerField {...form.getField('ownerId')} label={t('followUp.owner')} />
      <SwitchField {...form.getField('isCritical')} label={t('followUp.critical')} hint={t('followUp.criticalHint')} />
      <TextField {...form.getField('note')} label={t('common.notes')} isOptional />
    </FormSheet>
  );
}
