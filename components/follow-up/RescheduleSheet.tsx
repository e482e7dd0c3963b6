import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { Column } from '@/components/common/Stack';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useToday } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { shiftDate } from '@/lib/dates';
import { getStepName } from '@/lib/milestones';
import { requiredChoice, requiredLongText } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type MilestoneRead, rescheduleMilestone } from '@/services/generated';

const POSTPONE_DAY_COUNTS = [1, 3, 7];

export function RescheduleSheet({ milestone, close }: { milestone: MilestoneRead; close: () => void }) {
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
