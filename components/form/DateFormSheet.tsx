import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '@/components/common/Text';
import { useToday } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { requiredChoice } from '@/lib/validation';

import { DateField } from './DateField';
import { FormSheet } from './FormSheet';

const schema = z.object({ date: requiredChoice });

interface DateFormSheetProps {
  title: string;
  /** Says what the action records. */
  message?: string;
  dateLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (date: string) => Promise<unknown>;
  close: () => void;
}

/** Confirms an action that is recorded with a date, today by default. Mount it only while it is open. */
export function DateFormSheet({ title, message, dateLabel, onSubmit, close }: DateFormSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    schema,
    initialValues: { date: today },
    onSubmit: async ({ date }) => {
      await onSubmit(date);
      close();
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel={t('common.confirm')} close={close}>
      {message ? <Text color="secondary">{message}</Text> : null}
      <DateField {...form.getField('date')} label={dateLabel} maxDate={today} />
    </FormSheet>
  );
}
