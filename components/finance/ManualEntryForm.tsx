import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { finishCreate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { ACTIVE_STAGES } from '@/lib/order-stages';
import { optional, requiredChoice } from '@/lib/validation';
import { createLedgerEntry } from '@/services/generated';

import { type OwedKind, PARTY_TYPES } from './entry-kinds';
import { moneyFields, validateMoney } from './form-schemas';

const fieldsSchema = z.object({
  ...moneyFields,
  partyId: requiredChoice,
  orderId: optional(requiredChoice),
  dueDate: optional(requiredChoice),
});

export function ManualEntryForm({ kind }: { kind: OwedKind }) {
  const { t } = useTranslation();
  const today = useToday();
  const { baseCurrency } = useAccount().company;
  const getLastExchangeRate = useLastExchangeRate();
  const create = useCreateRecord(createLedgerEntry);
  const form = useForm({
    schema: fieldsSchema.superRefine(validateMoney(baseCurrency)),
    initialValues: {
      partyId: '',
      orderId: '',
      amount: '',
      currency: baseCurrency,
      exchangeRate: '',
      date: today,
      dueDate: '',
      note: '',
    },
    onSubmit: async (body) => {
      const { record } = await create({ body: { ...body, kind } });
      finishCreate(record && `/finance/entries/${record.id}`);
    },
  });

  function setCounterparty(partyId: string, orderId: string, currency: string): void {
    const exchangeRate = currency === form.values.currency ? form.values.exchangeRate : getLastExchangeRate(currency);
    form.setValues({ partyId, orderId, currency, exchangeRate });
  }

  return (
    <FormScreen form={form} title={t(`ledger.${kind}.add`)}>
      <Card>
        <PartyPickerField
          {...form.getField('partyId')}
          type={PARTY_TYPES[kind]}
          label={t(`finance.${PARTY_TYPES[kind]}`)}
          onSelect={(party) => setCounterparty(party.id, '', party.currency)}
        />
        {kind === 'receivable' && (
          <OrderPickerField
            {...form.getField('orderId')}
            stages={ACTIVE_STAGES}
            customerId={form.values.partyId}
            label={t('finance.order')}
            isOptional
            onSelect={(order) => setCounterparty(order.customerId, order.id, order.currency)}
          />
        )}
        <DecimalField {...form.getField('amount')} label={t('finance.amount')} suffix={form.values.currency} />
        <CurrencyFields
          currency={form.getField('currency')}
          exchangeRate={form.getField('exchangeRate')}
          isCurrencyFixed={form.values.orderId !== ''}
        />
      </Card>
      <Card>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <DateField
          {...form.getField('dueDate')}
          label={t('ledger.dueDate')}
          hint={t('ledger.dueDateHint')}
          isOptional
        />
        <TextField {...form.getField('note')} label={t('common.notes')} isOptional />
      </Card>
    </FormScreen>
  );
}
