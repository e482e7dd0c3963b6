import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { formatPeriod } from '@/lib/dates';
import { getPeriod, shiftPeriod } from '@/lib/periods';
import { requiredChoice } from '@/lib/validation';
import { createPayrollRun } from '@/services/generated';

const MONTH_OFFSETS = [0, -1, -2, -3, -4, -5];
const schema = z.object({ period: requiredChoice });

export function NewPayrollRunSheet({ close }: { close: () => void }) {
  const { t } = useTranslation();
  const currentPeriod = getPeriod(useToday());
  const create = useCreateRecord(createPayrollRun);
  const form = useForm({
    schema,
    initialValues: { period: shiftPeriod(currentPeriod, -1) },
    onSubmit: async (body) => {
      const { id } = await create({ body });
      close();
      router.push(`/finance/payroll/${id}`);
    },
  });
  const periods = MONTH_OFFSETS.map((offset) => shiftPeriod(currentPeriod, offset));
  return (
    <FormSheet form={form} title={t('payroll.add')} submitLabel={t('payroll.create')} close={close}>
      <ChoiceField
        {...form.getField('period')}
        label={t('payroll.month')}
        hint={t('payroll.monthHint')}
        options={periods.map((period) => ({ value: period, label: formatPeriod(period) }))}
      />
    </FormSheet>
  );
}
