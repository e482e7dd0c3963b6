import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { ChoiceField } from '@/components/form/ChoiceField';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { optional, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { createCostItem } from '@/services/generated';

import { moneyFields, validateMoney } from './form-schemas';

const CATEGORIES = ['freight', 'subcontracting', 'commission', 'testing', 'other'] as const;
const fieldsSchema = z.object({
  ...moneyFields,
  orderId: requiredChoice,
  category: z.enum(CATEGORIES),
  supplierId: optional(requiredChoice),
});

export function CostItemForm({ orderId = '' }: { orderId?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { baseCurrency } = useAccount().company;
  const create = useCreateRecord(createCostItem);
  const form = useForm({
    schema: fieldsSchema.superRefine(validateMoney(baseCurrency)),
    initialValues: {
      orderId,
      category: 'freight',
      amount: '',
      currency: baseCurrency,
      exchangeRate: '',
      supplierId: '',
      date: today,
      note: '',
    },
    onSubmit: async (body) => {
      const { record } = await create({ body });
      showSnackbar(t(record ? 'costs.added' : 'sync.queued'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('costs.add')}>
      <Card>
        <OrderPickerField {...form.getField('orderId')} label={t('finance.order')} />
        <ChoiceField
          {...form.getField('category')}
          label={t('finance.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`costs.categories.${value}`) }))}
        />
        <DecimalField {...form.getField('amount')} label={t('finance.amount')} suffix={form.values.currency} />
        <CurrencyFields currency={form.getField('currency')} exchangeRate={form.getField('exchangeRate')} />
      </Card>
      <Card>
        <PartyPickerField
          {...form.getField('supplierId')}
          type="supplier"
          label={t('finance.supplier')}
          hint={t('costs.supplierHint')}
          isOptional
        />
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField {...form.getField('note')} label={t('common.notes')} isOptional />
      </Card>
    </FormScreen>
  );
}
