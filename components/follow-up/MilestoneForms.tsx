import { Chip, ChipGroup } from '@/components/common/Chip';
import { Column } from '@/components/common/Stack';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import {
  type MilestoneRead,
  type OrderRead,
  createMilestone,
  rescheduleMilestone,
  updateMilestone,
} from '@/services/generated';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { UserPickerField } from '@/components/base-data/PickerFields';
import { getStepName } from '@/lib/milestones';
import { longText, requiredChoice, requiredLongText, requiredText } from '@/lib/validation';
import { shiftDate } from '@/lib/dates';
import { showSnackbar } from '@/services/feedback';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useAccount';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const POSTPONE_DAY_COUNTS = [1, 3, 7];
const editSchema = z.object({ ownerId: requiredChoice, note: longText });
const addSchema = editSchema.extend({ name: requiredText, plannedDate: requiredChoice, isCritical: z.boolean() });

interface MilestoneFormProps {
  milestone: MilestoneRead;
  close: () => void;
}

export function RescheduleSheet({ milestone, close }: MilestoneFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const startDate = milestone.plannedDate > today ? milestone.plannedDate : today;
  const form = useForm({
    schema: z.object({
      plannedDate: requiredChoice.refine((date) => date !== milestone.plannedDate, t('followUp.chooseAnotherDate')),
      reason: requiredLongText,
    }),
    initialValues: { plannedDate: startDate, reason: '' },
    onSubmit: async (body) => {
      await rescheduleMilestone({ path: { id: milestone.id }, body });
      showSnackbar(t('followUp.rescheduledMessage', { date: body.plannedDate }));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('followUp.rescheduleTitle', { name: getStepName(milestone) })} close={close}>
      <Column gap="xs">
        <DateField
          {...form.getField('plannedDate')}
          label={t('followUp.newDate')}
          hint={milestone.isCritical ? t('followUp.criticalHint') : undefined}
        />
        <ChipGroup>
          {POSTPONE_DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('followUp.addDays', { count })}
              isSelected={form.values.plannedDate === shiftDate(startDate, count)}
              onPress={() => form.setValues({ plannedDate: shiftDate(startDate, count) })}
            />
          ))}
        </ChipGroup>
      </Column>
      <TextField {...form.getField('reason')} label={t('common.reason')} multiline />
    </FormSheet>
  );
}

export function EditMilestoneSheet({ milestone, close }: MilestoneFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema: editSchema,
    initialValues: { ownerId: milestone.owner.id, note: milestone.note },
    onSubmit: async ({ ownerId, note }) => {
      // An owner that is not sent keeps following the order's owner.
      const changedOwnerId = ownerId === milestone.owner.id ? undefined : ownerId;
      await updateMilestone({
        path: { id: milestone.id },
        body: { version: milestone.version, ownerId: changedOwnerId, note },
      });
      showSnackbar(t('common.saved'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={getStepName(milestone)} close={close}>
      <UserPickerField {...form.getField('ownerId')} label={t('followUp.owner')} />
      <TextField {...form.getField('note')} label={t('common.notes')} multiline isOptional />
    </FormSheet>
  );
}

export function AddMilestoneSheet({ order, close }: { order: OrderRead; close: () => void }) {
  const { t } = useTranslation();
  const create = useCreateRecord(createMilestone);
  const form = useForm({
    schema: addSchema,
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
