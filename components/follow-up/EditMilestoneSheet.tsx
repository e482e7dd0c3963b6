import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UserPickerField } from '@/components/base-data/PickerFields';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { getStepName } from '@/lib/milestones';
import { longText, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type MilestoneRead, updateMilestone } from '@/services/generated';

const schema = z.object({ ownerId: requiredChoice, note: longText });

export function EditMilestoneSheet({ milestone, close }: { milestone: MilestoneRead; close: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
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
