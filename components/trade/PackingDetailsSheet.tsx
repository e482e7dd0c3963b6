import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { longText, requiredChoice } from '@/lib/validation';

export const packingDetailsSchema = z.object({ date: requiredChoice, notes: longText });

type PackingDetails = z.output<typeof packingDetailsSchema>;

interface PackingDetailsSheetProps {
  details: PackingDetails;
  onSave: (details: PackingDetails) => void;
  close: () => void;
}

/** Edits the date and remarks of a packing list. */
export function PackingDetailsSheet({ details: { date, notes }, onSave, close }: PackingDetailsSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema: packingDetailsSchema,
    initialValues: { date, notes },
    onSubmit: async (details) => {
      onSave(details);
      close();
    },
  });
  return (
    <FormSheet form={form} close={close} title={t('packing.dateAndRemarks')} submitLabel={t('common.done')}>
      <DateField {...form.getField('date')} label={t('common.date')} />
      <TextField
        {...form.getField('notes')}
        label={t('tradeDocs.remarks')}
        hint={t('tradeDocs.printedInEnglish')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
