import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Card, ListCard } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { ListRow } from '@/components/common/ListRow';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useFormMaterial, useOrderStock } from '@/hooks/stock/useStock';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { formatDecimalInput, parseDecimalInput } from '@/lib/numbers';
import { formatQuantity, formatUnit } from '@/lib/units';
import { optional, requiredChoice } from '@/lib/validation';
import { issueStock } from '@/services/generated';

import { BalancePreview } from './BalancePreview';
import { finishMovement, ISSUABLE_STAGES, movementQty, movementSchema, useMovementParams } from './movement-form';
import { NeedsConnectionNotice } from './NeedsConnectionNotice';

const schema = movementSchema.extend({ qty: movementQty, orderId: optional(requiredChoice) });

export function IssueForm() {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(issueStock);
  const form = useForm({
    schema,
    initialValues: { ...useMovementParams(), qty: '', date: today, reason: '' },
    onSubmit: async (body) => finishMovement((await create({ body })).record),
  });
  const { materialId, orderId, qty } = form.values;
  const material = useFormMaterial(materialId);
  const orderLine = useOrderStock(orderId).data?.lines.find((line) => line.material.id === materialId);
  return (
    <FormScreen form={form} title={t('stock.issue.title')} submitLabel={t('stock.types.issue')}>
      <NeedsConnectionNotice />
      <Card>
        <MaterialPickerField {...form.getField('materialId')} label={t('stock.material')} />
        <OrderPickerField
          {...form.getField('orderId')}
          label={t('stock.order')}
          stages={ISSUABLE_STAGES}
          hint={t('stock.issue.orderHint')}
          isOptional
        />
        <DecimalField {...form.getField('qty')} label={t('stock.qty')} suffix={material && formatUnit(material.unit)} />
        {orderLine && Big(orderLine.remainingQty).gt(0) && (
          <ChipGroup>
            <Chip
              icon="arrow-up-left"
              label={t('stock.issue.fillRemaining', {
                qty: formatQuantity(orderLine.remainingQty, orderLine.material.unit),
              })}
              onPress={() => form.setValues({ qty: formatDecimalInput(orderLine.remainingQty) })}
            />
          </ChipGroup>
        )}
        {material && <BalancePreview material={material} change={parseDecimalInput(qty)?.neg()} />}
      </Card>
      <Card>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField {...form.getField('reason')} label={t('common.notes')} isOptional />
      </Card>
      {!materialId && (
        <ListCard>
          <ListRow
            icon="clipboard-list-outline"
            title={t('stock.orderIssue.title')}
            subtitle={t('stock.orderIssue.description')}
            onPress={() => router.replace({ pathname: '/stock/issue-order', params: { orderId } })}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
