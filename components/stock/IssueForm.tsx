import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Card, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { FillChip } from '@/components/form/FillChip';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useFormMaterial, useOrderStock } from '@/hooks/stock/useStock';
import { formatDecimalInput, parseDecimalInput } from '@/lib/numbers';
import { ACTIVE_STAGES } from '@/lib/order-stages';
import { formatQuantity, formatUnit } from '@/lib/units';
import { optional, requiredChoice } from '@/lib/validation';
import { issueStock } from '@/services/generated';

import { BalancePreview } from './BalancePreview';
import { DemandChips } from './DemandChips';
import { movementQty, movementSchema, useOrderMovementForm } from './movement-form';
import { MovementDetailsCard } from './MovementDetailsCard';
import { NeedsConnectionNotice } from './NeedsConnectionNotice';

const schema = movementSchema.extend({ qty: movementQty, orderId: optional(requiredChoice) });

export function IssueForm() {
  const { t } = useTranslation();
  const form = useOrderMovementForm(schema, issueStock);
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
          stages={ACTIVE_STAGES}
          hint={t('stock.issue.orderHint')}
          isOptional
        />
        {!orderId && (
          <DemandChips
            materialId={materialId}
            field="remainingQty"
            onSelect={({ order, remainingQty }) =>
              form.setValues({ orderId: order.id, qty: qty || formatDecimalInput(remainingQty) })
            }
          />
        )}
        <DecimalField {...form.getField('qty')} label={t('stock.qty')} suffix={material && formatUnit(material.unit)} />
        {orderLine && Big(orderLine.remainingQty).gt(0) && (
          <FillChip
            label={t('stock.issue.fillRemaining', {
              qty: formatQuantity(orderLine.remainingQty, orderLine.material.unit),
            })}
            onPress={() => form.setValues({ qty: formatDecimalInput(orderLine.remainingQty) })}
          />
        )}
        {material && <BalancePreview material={material} change={parseDecimalInput(qty)?.neg()} />}
      </Card>
      <MovementDetailsCard date={form.getField('date')} notes={form.getField('reason')} />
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
