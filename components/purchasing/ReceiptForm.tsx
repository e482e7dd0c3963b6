import Big from 'big.js';
import { t } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { GroupError } from '@/components/form/GroupError';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { usePendingBodies } from '@/hooks/useQueuedRecords';
import { formatDecimalInput, formatNumber } from '@/lib/numbers';
import { subtractPendingReceipts } from '@/lib/purchase-orders';
import { listEnteredLines } from '@/lib/stock-quantities';
import { spacing } from '@/lib/tokens';
import { formatQuantity, formatUnit, joinDetails } from '@/lib/units';
import { decimal, longText, optional, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type PurchaseOrderLineRead, type PurchaseOrderRead, receivePurchaseOrder } from '@/services/generated';

/** `quantities` is keyed by material id. A blank or zero quantity leaves its line out of the request. */
function buildSchema(lines: PurchaseOrderLineRead[]) {
  const quantitySchemas = lines.map(
    (line) => [line.materialId, optional(decimal({ max: Number(line.receivableQty) }))] as const,
  );
  return z.object({
    date: requiredChoice,
    note: longText,
    quantities: z
      .object(Object.fromEntries(quantitySchemas))
      .transform(listEnteredLines)
      .refine((receivedLines) => receivedLines.length > 0, t('receipts.nothingEntered')),
  });
}

function buildQuantities(lines: PurchaseOrderLineRead[], isFilled: boolean): Record<string, string> {
  return Object.fromEntries(
    lines.map(({ materialId, unreceivedQty }) => [
      materialId,
      isFilled && Big(unreceivedQty).gt(0) ? formatDecimalInput(unreceivedQty) : '',
    ]),
  );
}

function describeOutstanding({ materialCode, qty, unit, unreceivedQty }: PurchaseOrderLineRead): string {
  const values = { qty: formatQuantity(qty, unit), outstandingQty: formatNumber(unreceivedQty) };
  return joinDetails(
    materialCode,
    t(Big(unreceivedQty).gt(0) ? 'receipts.outstanding' : 'receipts.lineComplete', values),
  );
}

export function ReceiptForm({ purchaseOrder }: { purchaseOrder: PurchaseOrderRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const receive = useCreateRecord(receivePurchaseOrder);
  // The lines as the form opened: after a timeout, the same quantities must pass validation to be resent.
  const [{ id, poNo, supplierName, lines: storedLines }] = useState(purchaseOrder);
  const lines = subtractPendingReceipts(storedLines, usePendingBodies('receivePurchaseOrder', id));
  const form = useForm({
    schema: buildSchema(lines),
    initialValues: { date: today, note: '', quantities: buildQuantities(lines, true) },
    onSubmit: async ({ date, note, quantities }) => {
      const { record } = await receive({ path: { id }, body: { date, note, lines: quantities } });
      showSnackbar(t(record ? 'receipts.saved' : 'sync.queued'));
      goBack();
    },
  });
  const { value: quantities, error } = form.getField('quantities');
  const isBlank = Object.values(quantities).every((qty) => qty === '');
  return (
    <FormScreen form={form} title={t('receipts.receiveTitle', { poNo })} submitLabel={t('receipts.submit')}>
      <Card
        title={supplierName}
        accessory={
          <View style={{ marginVertical: -spacing.md }}>
            <Button
              compact
              variant="text"
              label={t(isBlank ? 'receipts.fillAll' : 'receipts.clearAll')}
              onPress={() => form.setValues({ quantities: buildQuantities(lines, isBlank) })}
            />
          </View>
        }
      >
        {lines.map((line) => (
          <DecimalField
            key={line.materialId}
            {...form.getNestedField(`quantities.${line.materialId}`)}
            label={line.materialName}
            placeholder="0"
            suffix={formatUnit(line.unit)}
            hint={describeOutstanding(line)}
          />
        ))}
        <GroupError message={error} />
      </Card>
      <Card>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField {...form.getField('note')} label={t('receipts.note')} isOptional />
      </Card>
    </FormScreen>
  );
}
