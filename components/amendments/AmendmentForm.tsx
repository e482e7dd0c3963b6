import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { PriceFields } from '@/components/orders/editor/PriceFields';
import { QuantitiesCard, validateOrderMatrix } from '@/components/orders/editor/QuantitiesCard';
import { RunningTotal } from '@/components/orders/editor/RunningTotal';
import { MatrixFormScreen } from '@/components/orders/MatrixFormScreen';
import type { DescribeCell } from '@/components/orders/SizeMatrixCell';
import { useAccount } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { type SizeMatrix, useMatrixLines, useSizeMatrix } from '@/hooks/useSizeMatrix';
import { formatFullDate, shiftDate } from '@/lib/dates';
import { formatMoney, roundAmount } from '@/lib/numbers';
import { unitPriceSchema } from '@/lib/order-form';
import { applyPricing, calculateOrderTotal, extractPricing, type Pricing } from '@/lib/order-pricing';
import { getCellKey } from '@/lib/size-matrix';
import { requiredChoice, requiredLongText } from '@/lib/validation';
import { offerApproverOptions } from '@/services/approver-offer';
import { showSnackbar } from '@/services/feedback';
import { createAmendment, type OrderRead } from '@/services/generated';

const COMMON_DELAY_DAYS = [7, 14, 30];
const schema = z.object({ unitPrice: unitPriceSchema, shipDate: requiredChoice, reason: requiredLongText });

function useChangedCellDescriptions(order: OrderRead): DescribeCell {
  const { t } = useTranslation();
  return useMemo(() => {
    const lineByCell = new Map(order.lines.map((line) => [getCellKey(line), line]));
    return (cell, qty) => {
      const { qty: oldQty = 0, shippedQty = 0 } = lineByCell.get(getCellKey(cell)) ?? {};
      if (qty === oldQty) return undefined;
      if (qty < Math.min(oldQty, shippedQty))
        return { tone: 'danger', caption: t('amendments.minimumQty', { qty: shippedQty }) };
      return { tone: 'info', caption: `${qty > oldQty ? '+' : '−'}${Math.abs(qty - oldQty)}` };
    };
  }, [order, t]);
}

function ApprovalForecast({ order, matrix, pricing }: { order: OrderRead; matrix: SizeMatrix; pricing: Pricing }) {
  const { t } = useTranslation();
  const { baseCurrency, approvalThreshold } = useAccount().company;
  const newTotal = calculateOrderTotal(applyPricing(useMatrixLines(matrix), pricing), order.currency);
  const oldTotal = order.totalAmount ?? '0';
  if (newTotal.eq(oldTotal)) return null;
  const largerTotal = roundAmount(newTotal.gt(oldTotal) ? newTotal : oldTotal, order.currency);
  const needsApproval = roundAmount(largerTotal.times(order.exchangeRate), baseCurrency).gt(approvalThreshold);
  return (
    <Notice
      tone="info"
      title={t('amendments.totalChange', {
        oldTotal: formatMoney(oldTotal, order.currency),
        newTotal: formatMoney(newTotal, order.currency),
      })}
      message={needsApproval ? t('amendments.needsApproval') : undefined}
    />
  );
}

export function AmendmentForm({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const create = useCreateRecord(createAmendment);
  const matrix = useSizeMatrix(order);
  const describeCell = useChangedCellDescriptions(order);
  const form = useForm({
    schema,
    initialValues: { ...extractPricing(order.lines), shipDate: order.shipDate, reason: '' },
    onSubmit: async ({ shipDate, reason }, pricing) => {
      const { colours, sizes } = matrix.store.getState();
      const lines = applyPricing(matrix.getLines(), pricing);
      const body = { version: order.version, reason, shipDate, colours: [...colours], sizes: [...sizes], lines };
      const { record } = await create({ path: { id: order.id }, body }).catch((error: unknown) => {
        offerApproverOptions(error);
        throw error;
      });
      matrix.markSaved();
      showSnackbar(t(record?.status === 'applied' ? 'amendments.applied' : 'amendments.sentForApproval'));
      goBack();
    },
  });

  function submitAmendment(): void {
    matrix.selectCell(null);
    if (validateOrderMatrix(matrix)) form.submit();
  }

  return (
    <MatrixFormScreen
      matrix={matrix}
      form={{ ...form, submit: submitAmendment }}
      title={t('amendments.amendTitle', { orderNo: order.orderNo })}
      submitLabel={t('amendments.submit')}
      footerStart={<RunningTotal matrix={matrix} pricing={form.values} currency={order.currency} />}
    >
      <Card>
        <TextField
          {...form.getField('reason')}
          label={t('common.reason')}
          placeholder={t('amendments.reasonPlaceholder')}
        />
        <DateField
          {...form.getField('shipDate')}
          label={t('orderEditor.shipDate')}
          hint={
            form.values.shipDate === order.shipDate
              ? undefined
              : t('amendments.previousValue', { value: formatFullDate(order.shipDate) })
          }
          minDate={order.orderDate}
          shortcuts={COMMON_DELAY_DAYS.map((dayCount) => ({
            label: t('amendments.delayDays', { dayCount }),
            date: shiftDate(order.shipDate, dayCount),
          }))}
        />
      </Card>
      <QuantitiesCard title={t('orderEditor.coloursAndSizes')} matrix={matrix} describeCell={describeCell} />
      <ApprovalForecast order={order} matrix={matrix} pricing={form.values} />
      <Card>
        <PriceFields
          matrix={matrix}
          currency={order.currency}
          pricing={form.values}
          unitPriceField={form.getField('unitPrice')}
          onChange={form.setValues}
        />
      </Card>
    </MatrixFormScreen>
  );
}
