import { useTranslation } from 'react-i18next';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { FillChip } from '@/components/form/FillChip';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useOpenEntries } from '@/hooks/finance/useLedger';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { type Form, useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import type { QueryState } from '@/hooks/usePagedQuery';
import { sumTypedAmounts } from '@/lib/allocations';
import { formatDecimalInput, formatMoney, sumDecimals } from '@/lib/numbers';
import { type CashCategory, createLedgerEntry, type LedgerEntryRow } from '@/services/generated';

import { AllocationCard } from './AllocationCard';
import { DocumentPickerField } from './DocumentPickerField';
import { PARTY_TYPES, type PaymentKind, SETTLED_KINDS } from './entry-kinds';
import { type FinanceDocument, getDocumentFields } from './finance-document';
import { toAllocations } from './form-schemas';
import { buildPaymentSchema, isTradeCategory, type PaymentValues, showPaymentSaved } from './payment-form';

// Wages are paid from a payroll run, and a refund from the payment that it returns.
const CATEGORIES = {
  cash_in: ['customer_payment', 'tax_rebate', 'currency_exchange', 'opening_balance', 'other'],
  cash_out: ['supplier_payment', 'rent', 'utilities', 'tax', 'currency_exchange', 'other'],
} as const;

interface PaymentFormProps {
  kind: PaymentKind;
  category?: CashCategory;
  currency?: string;
  document?: FinanceDocument;
}

export function PaymentForm({ kind, category, currency, document }: PaymentFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { baseCurrency } = useAccount().company;
  const getLastExchangeRate = useLastExchangeRate();
  const create = useCreateRecord(createLedgerEntry);
  const initialCurrency = document?.currency ?? currency ?? baseCurrency;
  const initialValues: PaymentValues = {
    category: category ?? CATEGORIES[kind][0],
    partyId: document?.partyId ?? '',
    documentId: document?.id ?? '',
    amount: '',
    currency: initialCurrency,
    exchangeRate: getLastExchangeRate(initialCurrency),
    bankCharge: '',
    date: today,
    note: '',
    lines: null,
  };
  const form = useForm({
    schema: buildPaymentSchema(baseCurrency),
    initialValues,
    onSubmit: async ({ partyId, documentId, bankCharge, lines, ...fields }) => {
      const tradeFields = {
        partyId,
        ...getDocumentFields(kind, documentId),
        bankCharge: bankCharge ?? undefined,
        // Left out for the default, so that the server applies it to the entries that are open when it arrives.
        allocations: lines ? toAllocations(lines) : undefined,
      };
      const { record } = await create({
        body: { kind, ...fields, ...(isTradeCategory(fields.category) && tradeFields) },
      });
      showPaymentSaved(kind, record?.id);
      goBack();
    },
  });
  const { values } = form;
  const isTrade = isTradeCategory(values.category);
  const hasParty = isTrade && values.partyId !== '';
  const entriesQuery = useOpenEntries(
    {
      kind: SETTLED_KINDS[kind],
      partyId: values.partyId,
      currency: values.currency,
      ...getDocumentFields(kind, values.documentId),
    },
    hasParty,
  );
  const openAmount = sumDecimals(entriesQuery.data?.map((entry) => entry.openAmount) ?? []);

  function setCounterparty(changes: Pick<PaymentValues, 'partyId' | 'documentId' | 'currency'>): void {
    const exchangeRate =
      changes.currency === values.currency ? values.exchangeRate : getLastExchangeRate(changes.currency);
    form.setValues({ ...changes, exchangeRate, lines: null });
  }

  return (
    <FormScreen form={form} title={t(`ledger.kinds.${kind}`)}>
      <Card>
        <PickerField
          {...form.getField('category')}
          label={t('finance.category')}
          options={CATEGORIES[kind].map((value) => ({ value, label: t(`ledger.categories.${value}`) }))}
          onChange={(value) => form.setValues({ category: value, bankCharge: '', lines: null })}
        />
        {isTrade && (
          <>
            <PartyPickerField
              {...form.getField('partyId')}
              type={PARTY_TYPES[kind]}
              label={t(`finance.${PARTY_TYPES[kind]}`)}
              onSelect={(party) => setCounterparty({ partyId: party.id, documentId: '', currency: party.currency })}
            />
            <DocumentPickerField
              {...form.getField('documentId')}
              kind={kind}
              partyId={values.partyId}
              label={t(kind === 'cash_in' ? 'finance.order' : 'finance.purchaseOrder')}
              hint={values.documentId ? undefined : t(`payments.${kind}.documentHint`)}
              isOptional
              onChange={(documentId) => form.setValues({ documentId, lines: null })}
              onSelect={(item) =>
                setCounterparty({ partyId: item.partyId, documentId: item.id, currency: item.currency })
              }
            />
          </>
        )}
      </Card>
      <Card>
        <DecimalField {...form.getField('amount')} label={t(`payments.${kind}.amount`)} suffix={values.currency} />
        {hasParty && values.amount === '' && openAmount.gt(0) && (
          <FillChip
            label={t('payments.openAmount', { amount: formatMoney(openAmount, values.currency) })}
            onPress={() => form.setValues({ amount: formatDecimalInput(openAmount) })}
          />
        )}
        <CurrencyFields
          currency={{
            ...form.getField('currency'),
            onChange: (value) => form.setValues({ currency: value, lines: null }),
          }}
          exchangeRate={form.getField('exchangeRate')}
          isCurrencyFixed={isTrade && values.documentId !== ''}
        />
        {isTrade && kind === 'cash_in' && (
          <DecimalField
            {...form.getField('bankCharge')}
            label={t('ledger.bankCharge')}
            hint={t('ledger.bankChargeHint')}
            suffix={values.currency}
            isOptional
          />
        )}
      </Card>
      {hasParty && <PaymentAllocation form={form} query={entriesQuery} />}
      <Card>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField {...form.getField('note')} label={t('common.notes')} isOptional />
      </Card>
    </FormScreen>
  );
}

function PaymentAllocation({ form, query }: { form: Form<PaymentValues>; query: QueryState<LedgerEntryRow[]> }) {
  const { t } = useTranslation();
  const { documentId, currency, amount, bankCharge } = form.values;
  if (!query.data) {
    return query.error ? (
      <Notice tone="warning" icon="refresh" title={t('payments.entriesUnavailable')} onPress={query.refetch} />
    ) : (
      <Skeleton layout="card" />
    );
  }
  return (
    <AllocationCard
      form={form}
      entries={query.data}
      total={sumTypedAmounts([amount, bankCharge])}
      currency={currency}
      isDeposit={documentId !== ''}
    />
  );
}
