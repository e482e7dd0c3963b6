import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { CurrencyFields } from '@/components/form/CurrencyFields';
import { DateField } from '@/components/form/DateField';
import { finishCreate, finishUpdate } from '@/components/form/finish-save';
import { FooterFigure } from '@/components/form/FooterFigure';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { useLastExchangeRate } from '@/hooks/useLastExchangeRate';
import { formatMoney } from '@/lib/numbers';
import { calculateTotalAmount } from '@/lib/purchase-orders';
import {
  createPurchaseOrder,
  type LinkedOrderRead,
  type PartyRead,
  type PurchaseOrderRead,
  updatePurchaseOrder,
} from '@/services/generated';

import { LinkedOrdersEditor } from './LinkedOrdersEditor';
import { buildEditValues, buildNewValues, buildPurchaseOrderSchema } from './purchase-order-values';
import { PurchaseLinesEditor } from './PurchaseLinesEditor';

interface PurchaseOrderFormProps {
  /** The draft to edit. */
  purchaseOrder?: PurchaseOrderRead;
  /** The sales order that a new purchase order starts linked to. */
  order?: LinkedOrderRead;
}

export function PurchaseOrderForm({ purchaseOrder, order }: PurchaseOrderFormProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const getLastExchangeRate = useLastExchangeRate();
  const create = useCreateRecord(createPurchaseOrder);
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(purchaseOrder);
  const form = useForm({
    schema: buildPurchaseOrderSchema(baseCurrency),
    initialValues: original ? buildEditValues(original) : buildNewValues(baseCurrency, order ? [order] : []),
    onSubmit: async (body) => {
      if (original) {
        await updatePurchaseOrder({ path: { id: original.id }, body: { ...body, version: original.version } });
        return finishUpdate();
      }
      const { record } = await create({ body });
      finishCreate(
        record && `/purchase-orders/${record.id}`,
        t('suggestions.created', { count: 1, poNo: record?.poNo }),
      );
    },
  });
  const { currency, lines, orders } = form.values;

  function applySupplierCurrency(supplier: PartyRead): void {
    // Prices that are already entered would silently change their meaning.
    if (lines.length > 0 || supplier.currency === currency) return;
    form.setValues({ currency: supplier.currency, exchangeRate: getLastExchangeRate(supplier.currency) });
  }

  return (
    <FormScreen
      form={form}
      title={t(original ? 'purchasing.edit' : 'purchasing.add')}
      footerStart={
        <FooterFigure label={t('common.total')} value={formatMoney(calculateTotalAmount(lines, currency), currency)} />
      }
    >
      <Card>
        <PartyPickerField
          {...form.getField('supplierId')}
          type="supplier"
          label={t('purchasing.supplier')}
          onSelect={applySupplierCurrency}
        />
        <CurrencyFields currency={form.getField('currency')} exchangeRate={form.getField('exchangeRate')} />
        <DateField
          {...form.getField('expectedDate')}
          label={t('purchasing.expectedDate')}
          hint={!original && orders.length > 0 ? t('purchasing.expectedDateHint') : undefined}
          isOptional
        />
      </Card>
      <PurchaseLinesEditor form={form} />
      <LinkedOrdersEditor {...form.getField('orders')} />
      <Card>
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
    </FormScreen>
  );
}
