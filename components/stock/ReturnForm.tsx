import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { DecimalField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { useFormMaterial, useOrderStock } from '@/hooks/stock/useStock';
import { parseDecimalInput } from '@/lib/numbers';
import { ACTIVE_STAGES } from '@/lib/order-stages';
import { formatQuantity, formatUnit, joinDetails } from '@/lib/units';
import { requiredChoice } from '@/lib/validation';
import { type OrderStage, type OrderStockLine, returnStock } from '@/services/generated';

import { BalancePreview } from './BalancePreview';
import { DemandChips } from './DemandChips';
import { movementQty, movementSchema, useOrderMovementForm } from './movement-form';
import { MovementDetailsCard } from './MovementDetailsCard';

const RETURNABLE_STAGES: OrderStage[] = [...ACTIVE_STAGES, 'closed', 'cancelled'];
const schema = movementSchema.extend({ qty: movementQty, orderId: requiredChoice });

export function ReturnForm() {
  const { t } = useTranslation();
  const form = useOrderMovementForm(schema, returnStock);
  const { materialId, orderId, qty } = form.values;
  const material = useFormMaterial(materialId);
  const issuedLines = useOrderStock(orderId).data?.lines.filter((line) => Big(line.issuedQty).gt(0));
  const issuedLine = issuedLines?.find((line) => line.material.id === materialId);
  const describeIssued = ({ issuedQty, material: { unit } }: OrderStockLine) =>
    t('stock.return.issuedQty', { qty: formatQuantity(issuedQty, unit) });
  const hasNothingToReturn = issuedLines !== undefined && (materialId ? !issuedLine : issuedLines.length === 0);
  return (
    <FormScreen form={form} title={t('stock.return.title')} submitLabel={t('stock.types.return')}>
      <Card>
        <OrderPickerField {...form.getField('orderId')} label={t('stock.order')} stages={RETURNABLE_STAGES} />
        {!orderId && (
          <DemandChips
            materialId={materialId}
            field="issuedQty"
            onSelect={({ order }) => form.setValues({ orderId: order.id })}
          />
        )}
        {issuedLines && !hasNothingToReturn ? (
          <PickerField
            {...form.getField('materialId')}
            label={t('stock.material')}
            options={issuedLines.map((line) => ({
              value: line.material.id,
              label: line.material.name,
              description: joinDetails(line.material.code, describeIssued(line)),
            }))}
          />
        ) : (
          <MaterialPickerField {...form.getField('materialId')} label={t('stock.material')} />
        )}
        {hasNothingToReturn && (
          <Notice
            tone="warning"
            title={t(materialId ? 'stock.return.materialNotIssued' : 'stock.return.nothingIssued')}
          />
        )}
        <DecimalField
          {...form.getField('qty')}
          label={t('stock.qty')}
          suffix={material && formatUnit(material.unit)}
          hint={issuedLine && describeIssued(issuedLine)}
        />
        {material && <BalancePreview material={material} change={parseDecimalInput(qty) ?? undefined} />}
      </Card>
      <MovementDetailsCard date={form.getField('date')} notes={form.getField('reason')} />
    </FormScreen>
  );
}
