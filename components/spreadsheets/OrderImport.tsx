import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField } from '@/components/form/TextField';
import { useCreateImportedOrders } from '@/hooks/spreadsheets/useCreateImportedOrders';
import { useImportPreview } from '@/hooks/spreadsheets/useImportPreview';
import { useToday } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { exchangeRateSchema } from '@/lib/exchange-rates';
import { decimal, optional, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import type { OrderImportPreview } from '@/services/generated';

import { ChooseFileScreen } from './ChooseFileScreen';
import { FileCard } from './FileCard';
import { IgnoredColumnsNotice } from './IgnoredColumnsNotice';
import { ImportedOrderCard } from './ImportedOrderCard';
import { IssueList } from './IssueList';

export function OrderImport() {
  const state = useImportPreview<OrderImportPreview>('orders');

  if (!state.file || !state.preview) return <ChooseFileScreen subject="orders" state={state} />;
  return <OrderImportForm fileName={state.file.name} preview={state.preview} onChangeFile={state.chooseFile} />;
}

function buildSchema(needsPrice: boolean) {
  return z.object({
    customerId: requiredChoice,
    currency: requiredChoice,
    exchangeRate: optional(exchangeRateSchema),
    shipDate: requiredChoice,
    unitPrice: needsPrice ? decimal() : optional(decimal()),
  });
}

interface OrderImportFormProps {
  fileName: string;
  preview: OrderImportPreview;
  onChangeFile: () => void;
}

function OrderImportForm({
  fileName,
  preview: { orders, warnings, ignoredColumns },
  onChangeFile,
}: OrderImportFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const getLastExchangeRate = useLastExchangeRate();
  const createDrafts = useCreateImportedOrders(orders);
  const needsPrice = orders.some((order) => order.lines.some((line) => line.unitPrice === null));
  const matchedOrder = orders.find((order) => order.customerId);
  const form = useForm({
    schema: buildSchema(needsPrice),
    initialValues: {
      customerId: matchedOrder?.customerId ?? '',
      currency: matchedOrder?.currency ?? '',
      exchangeRate: getLastExchangeRate(matchedOrder?.currency ?? ''),
      shipDate: '',
      unitPrice: '',
    },
    onSubmit: async (terms) => {
      const [firstId, ...otherIds] = await createDrafts(terms);
      showSnackbar(t('spreadsheets.draftsCreated', { count: orders.length }));
      router.dismissTo('/orders');
      if (otherIds.length === 0) router.push(`/orders/${firstId}`);
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('spreadsheets.titles.orders')}
      submitLabel={t('spreadsheets.createDrafts', { count: orders.length })}
    >
      <FileCard name={fileName} onChange={onChangeFile} />
      {warnings.length > 0 && (
        <>
          <Notice tone="warning" title={t('spreadsheets.totalsDiffer')} />
          <IssueList issues={warnings} />
        </>
      )}
      <IgnoredColumnsNotice columns={ignoredColumns} />
      <Card title={t('spreadsheets.terms')}>
        <PartyPickerField
          {...form.getField('customerId')}
          type="customer"
          label={t('spreadsheets.customer')}
          onSelect={({ currency }) => form.setValues({ currency, exchangeRate: getLastExchangeRate(currency) })}
        />
        <CurrencyFields currency={form.getField('currency')} exchangeRate={form.getField('exchangeRate')} />
        <DateField {...form.getField('shipDate')} label={t('spreadsheets.shipDate')} minDate={today} />
        {needsPrice && (
          <DecimalField
            {...form.getField('unitPrice')}
            label={t('spreadsheets.unitPrice')}
            hint={t('spreadsheets.unitPriceHint')}
            suffix={form.values.currency}
          />
        )}
      </Card>
      {orders.map((order, index) => (
        <ImportedOrderCard key={index} order={order} />
      ))}
    </FormScreen>
  );
}
