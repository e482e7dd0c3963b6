import Big from 'big.js';
import { t } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { DetailRow } from '@/components/common/ListRow';
import { goBack } from '@/components/common/Screen';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { calculateExchangeGain, getMinimum, sumTypedAmounts } from '@/lib/allocations';
import { formatDecimalInput, formatMoney, formatNumber, parseDecimalInput } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import { decimal, optional } from '@/lib/validation';
import { createLedgerEntry, type LedgerEntryRead } from '@/services/generated';

import { isPaymentKind, SETTLING_KINDS } from './entry-kinds';
import { getEntryTitle } from './entry-title';
import { ExchangeGainRow } from './ExchangeGainRow';
import { addFieldIssue, moneyFields, validateMoney } from './form-schemas';
import { showPaymentSaved } from './payment-form';

function buildSchema(entry: LedgerEntryRead, baseCurrency: string) {
  return z
    .object({ ...moneyFields, bankCharge: optional(decimal()) })
    .superRefine(validateMoney(baseCurrency))
    .superRefine(({ amount }, context) => {
      if (isPaymentKind(entry.kind) && Big(amount).gt(entry.openAmount)) {
        addFieldIssue(context, 'amount', t('payments.aboveOpen', { amount: formatNumber(entry.openAmount) }));
      }
    });
}

/** Pays one receivable or payable, or refunds one deposit. */
export function SettlementForm(props: { entry: LedgerEntryRead }) {
  const { t } = useTranslation();
  // The entry as the form opened, so that a retry sends the same allocation.
  const [entry] = useState(props.entry);
  const today = useToday();
  const { baseCurrency } = useAccount().company;
  const getLastExchangeRate = useLastExchangeRate();
  const create = useCreateRecord(createLedgerEntry);
  const { currency } = entry;
  const kind = SETTLING_KINDS[entry.kind];
  const openAmount = Big(entry.openAmount);
  const form = useForm({
    schema: buildSchema(entry, baseCurrency),
    initialValues: {
      amount: formatDecimalInput(openAmount),
      currency,
      exchangeRate: getLastExchangeRate(currency) || formatDecimalInput(entry.exchangeRate),
      bankCharge: '',
      date: today,
      note: '',
    },
    onSubmit: async ({ bankCharge, ...fields }) => {
      const amount = getMinimum(sumTypedAmounts([fields.amount, bankCharge ?? '']), openAmount).toFixed();
      const { record } = await create({
        body: {
          ...fields,
          kind,
          partyId: entry.partyId,
          // A supplier's refund belongs to no document.
          ...(entry.kind !== 'cash_out' && { orderId: entry.orderId, purchaseOrderId: entry.purchaseOrderId }),
          bankCharge: bankCharge ?? undefined,
          allocations: [{ entryId: entry.id, amount }],
        },
      });
      showPaymentSaved(kind, record?.id);
      goBack();
    },
  });
  const total = sumTypedAmounts([form.values.amount, form.values.bankCharge]);
  const settledAmount = getMinimum(total, openAmount);
  const bookedRate = Big(entry.exchangeRate);
  const paymentRate = parseDecimalInput(form.values.exchangeRate) ?? bookedRate;

  return (
    <FormScreen form={form} title={isPaymentKind(entry.kind) ? t('ledger.refund') : t(`ledger.${entry.kind}.pay`)}>
      <Card>
        <HeadlineFigure
          label={joinDetails(entry.entryNo, getEntryTitle(entry))}
          value={openAmount}
          currency={currency}
        />
        <DetailRow label={t('payments.remaining')} value={formatMoney(openAmount.minus(settledAmount), currency)} />
        {total.gt(openAmount) && (
          <DetailRow label={t('ledger.unallocated')} value={formatMoney(total.minus(openAmount), currency)} />
        )}
        <ExchangeGainRow gain={calculateExchangeGain(kind, settledAmount, { paymentRate, bookedRate }, baseCurrency)} />
      </Card>
      <Card>
        <DecimalField {...form.getField('amount')} label={t(`payments.${kind}.amount`)} suffix={currency} />
        {entry.kind === 'receivable' && (
          <DecimalField
            {...form.getField('bankCharge')}
            label={t('ledger.bankCharge')}
            hint={t('ledger.bankChargeHint')}
            suffix={currency}
            isOptional
          />
        )}
        {currency !== baseCurrency && (
          <CurrencyFields
            currency={form.getField('currency')}
            exchangeRate={form.getField('exchangeRate')}
            isCurrencyFixed
          />
        )}
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField {...form.getField('note')} label={t('common.notes')} isOptional />
      </Card>
    </FormScreen>
  );
}
