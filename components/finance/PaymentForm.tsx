import { router } from 'expo-router';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { DecimalField, TextField } from '@/components/form/TextField';
import type { FinanceDocument } from '@/hooks/finance/useDocuments';
import { useOpenEntries } from '@/hooks/finance/useLedger';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { type Form, useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { type AllocationLine, sumTypedAmounts } from '@/lib/allocations';
import { decimal, optional } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type CashCategory, createLedgerEntry } from '@/services/generated';

import { AllocationCard } from './AllocationCard';
import { DocumentPickerField } from './DocumentPickerField';
import { CASH_CATEGORIES, PARTY_TYPES, type PaymentKind, SETTLED_KINDS } from './entry-kinds';
import { allocationLines, moneyFields, toAllocations, validateAllocatedTotal, validateMoney } from './form-schemas';

// Wages are paid from a payroll run, and a refund from the payment that it returns.
const CATEGORIES = {
  cash_in: ['customer_payment', 'tax_rebate', 'currency_exchange', 'opening_balance', 'other'],
  cash_out: ['supplier_payment', 'rent', 'utilities', 'tax', 'currency_exchange', 'other'],
} as const;

interface PaymentValues {
  category: CashCategory;
  partyId: string;
  documentId: string;
  amount: string;
  currency: string;
  exchangeRate: string;
  bankCharge: string;
  date: string;
  note: string;
  lines: AllocationLine[] | null;
}

function isTradeCategory(category: CashCategory): boolean {
  return category === 'customer_payment' || category === 'supplier_payment';
}

function buildSchema(baseCurrency: string) {
  return z
    .object({
      ...moneyFields,
      category: z.enum(CASH_CATEGORIES),
      partyId: z.string(),
      documentId: z.string(),
      bankCharge: optional(decimal()),
      lines: allocationLines.nullable(),
    })
    .superRefine(validateMoney(baseCurrency))
    .superRefine(({ amount, bankCharge, lines }, context) => {
      if (lines) validateAllocatedTotal(lines, sumTypedAmounts([amount, bankCharge ?? '']), context);
    })
    .refine(({ category, partyId }) => !isTradeCategory(category) || partyId !== '', {
      path: ['partyId'],
      error: () => t('validation.required'),
      when: () => true,
    });
}

function getDocumentFields(kind: PaymentKind, documentId: string) {
  return { [kind === 'cash_in' ? 'orderId' : 'purchaseOrderId']: documentId || undefined };
}

export function showPaymentSaved(kind: PaymentKind, paymentId: string | undefined): void {
  if (!paymentId) return showSnackbar(t('sync.queued'));
  const openPayment = () => router.push(`/finance/entries/${paymentId}`);
  showSnackbar(t(`payments.${kind}.saved`), { label: t('common.open'), onPress: openPayment });
}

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
    schema: buildSchema(baseCurrency),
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
              hint={t(`payments.${kind}.documentHint`)}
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
      {isTrade && values.partyId !== '' && <PaymentAllocation kind={kind} form={form} />}
      <Card>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField {...form.getField('note')} label={t('common.notes')} isOptional />
      </Card>
    </FormScreen>
  );
}

function PaymentAllocation({ kind, form }: { kind: PaymentKind; form: Form<PaymentValues> }) {
  const { t } = useTranslation();
  const { partyId, documentId, currency, amount, bankCharge } = form.values;
  const query = useOpenEntries({
    kind: SETTLED_KINDS[kind],
    partyId,
    currency,
    ...getDocumentFields(kind, documentId),
  });
  if (!query.data) {
    return query.error ? (
      <Notice tone="warning" icon="refresh" title={t('payments.entriesUnavailable')} onPress={query.refetch} />
    ) : (
      <Skeleton isInline cardCount={1} />
    );
  }
  return (
    <AllocationCard
      form={form}
      entries={query.data}
      total={sumTypedAmounts([amount, bankCharge])}
      currency={currency}
      remainderLabel={t(documentId ? 'payments.deposit' : 'ledger.unallocated')}
    />
  );
}
