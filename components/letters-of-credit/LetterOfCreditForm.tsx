import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { CurrencyPickerField } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { finishCreate, finishUpdate } from '@/components/form/finish-save';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, IntegerField, TextField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { shiftDate } from '@/lib/dates';
import { formatDecimalInput } from '@/lib/numbers';
import { UNSHIPPED_STAGES } from '@/lib/order-filters';
import { decimal, integer, longText, requiredChoice, requiredText, text } from '@/lib/validation';
import {
  createLetterOfCredit,
  type LetterOfCreditRead,
  type OrderRead,
  type OrderStage,
  updateLetterOfCredit,
} from '@/services/generated';

const DEFAULT_PRESENTATION_DAYS = 21;
const WRITABLE_STAGES: OrderStage[] = [...UNSHIPPED_STAGES, 'shipped'];

const schema = z.object({
  orderId: requiredChoice,
  lcNo: requiredText,
  amount: decimal({ positive: true }),
  currency: requiredChoice,
  tolerancePct: decimal({ max: 100 }),
  latestShipDate: requiredChoice,
  expiry: requiredChoice,
  presentationDays: integer({ positive: true, max: 365 }),
  issuingBank: text,
  receivedDate: requiredChoice,
  notes: longText,
});

type CreditOrder = Pick<OrderRead, 'id' | 'currency' | 'totalAmount' | 'shipDate'>;

/** The terms that a credit for `order` usually has. The user corrects them from the bank's advice. */
function buildOrderTerms(order: CreditOrder | undefined) {
  return {
    orderId: order?.id ?? '',
    amount: formatDecimalInput(order?.totalAmount),
    currency: order?.currency ?? '',
    latestShipDate: order?.shipDate ?? '',
    expiry: order ? shiftDate(order.shipDate, DEFAULT_PRESENTATION_DAYS) : '',
  };
}

/** Edits `credit`, or records a new one that is prefilled from `order`. */
export function LetterOfCreditForm({ credit, order }: { credit?: LetterOfCreditRead; order?: CreditOrder }) {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(createLetterOfCredit);
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(credit);
  const form = useForm({
    schema: schema.refine(({ latestShipDate, expiry }) => expiry >= latestShipDate, {
      path: ['expiry'],
      message: t('errors.lc_expiry_before_shipment'),
    }),
    initialValues: {
      ...(original
        ? {
            orderId: original.orderId,
            amount: formatDecimalInput(original.amount),
            currency: original.currency,
            latestShipDate: original.latestShipDate,
            expiry: original.expiry,
          }
        : buildOrderTerms(order)),
      lcNo: original?.lcNo ?? '',
      tolerancePct: formatDecimalInput(original?.tolerancePct ?? 0),
      presentationDays: String(original?.presentationDays ?? DEFAULT_PRESENTATION_DAYS),
      issuingBank: original?.issuingBank ?? '',
      receivedDate: original?.receivedDate ?? today,
      notes: original?.notes ?? '',
    },
    onSubmit: async (fields) => {
      if (original) {
        await updateLetterOfCredit({ path: { id: original.id }, body: { ...fields, version: original.version } });
        return finishUpdate();
      }
      const { record } = await create({ body: fields });
      finishCreate(record && `/letters-of-credit/${record.id}`);
    },
  });
  return (
    <FormScreen form={form} title={t(original ? 'credits.edit' : 'credits.add')}>
      <Card>
        <OrderPickerField
          {...form.getField('orderId')}
          label={t('tradeDocs.order')}
          stages={WRITABLE_STAGES}
          onSelect={original ? undefined : (selectedOrder) => form.setValues(buildOrderTerms(selectedOrder))}
        />
        <TextField
          {...form.getField('lcNo')}
          label={t('credits.lcNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DecimalField {...form.getField('amount')} label={t('credits.amount')} suffix={form.values.currency} />
        <FieldRow>
          <CurrencyPickerField {...form.getField('currency')} flex label={t('common.currency')} />
          <DecimalField {...form.getField('tolerancePct')} flex label={t('credits.tolerance')} suffix="%" />
        </FieldRow>
      </Card>
      <Card title={t('credits.deadlines')}>
        <DateField {...form.getField('latestShipDate')} label={t('credits.latestShipDate')} />
        <DateField
          {...form.getField('expiry')}
          label={t('credits.expiry')}
          minDate={form.values.latestShipDate || undefined}
        />
        <IntegerField
          {...form.getField('presentationDays')}
          label={t('credits.presentationDays')}
          suffix={t('baseData.daysUnit')}
        />
      </Card>
      <Card title={t('credits.details')}>
        <TextField
          {...form.getField('issuingBank')}
          label={t('credits.issuingBank')}
          autoCapitalize="words"
          isOptional
        />
        <DateField {...form.getField('receivedDate')} label={t('credits.receivedDate')} maxDate={today} />
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
    </FormScreen>
  );
}
