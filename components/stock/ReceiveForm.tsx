import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useFormMaterial, useStockItem } from '@/hooks/stock/useStock';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { formatDecimalInput, formatMoney, parseDecimalInput } from '@/lib/numbers';
import { formatQuantity, formatUnit } from '@/lib/units';
import { decimal } from '@/lib/validation';
import { type MaterialRead, receiveStock } from '@/services/generated';

import { BalancePreview } from './BalancePreview';
import { finishMovement, movementQty, movementSchema } from './movement-form';

const schema = movementSchema.extend({ qty: movementQty, unitCost: decimal() });

type PricedMaterial = Pick<MaterialRead, 'id' | 'purchasePrice' | 'avgCost'>;

function getDefaultUnitCost(material: PricedMaterial | undefined): string {
  if (!material) return '';
  const avgCost = Big(material.avgCost).round(4);
  return formatDecimalInput(material.purchasePrice ?? (avgCost.gt(0) ? avgCost : null));
}

export function ReceiveForm({ initialMaterial }: { initialMaterial?: PricedMaterial }) {
  const { t } = useTranslation();
  const today = useToday();
  const { baseCurrency } = useAccount().company;
  const create = useCreateRecord(receiveStock);
  const form = useForm({
    schema,
    initialValues: {
      materialId: initialMaterial?.id ?? '',
      qty: '',
      unitCost: getDefaultUnitCost(initialMaterial),
      date: today,
      reason: '',
    },
    onSubmit: async (body) => finishMovement((await create({ body })).record),
  });
  const material = useFormMaterial(form.values.materialId);
  const onOrder = useStockItem(form.values.materialId).data?.onOrder ?? '0';
  const qty = parseDecimalInput(form.values.qty) ?? undefined;
  const unitCost = parseDecimalInput(form.values.unitCost);
  return (
    <FormScreen form={form} title={t('stock.receive.title')} submitLabel={t('stock.types.receive')}>
      {material && Big(onOrder).gt(0) && (
        <Notice
          tone="info"
          title={t('stock.receive.onOrderTitle', { qty: formatQuantity(onOrder, material.unit) })}
          message={t('stock.receive.onOrderMessage')}
        />
      )}
      <Card>
        <MaterialPickerField
          {...form.getField('materialId')}
          label={t('stock.material')}
          onSelect={(selected) => form.setValues({ materialId: selected.id, unitCost: getDefaultUnitCost(selected) })}
        />
        <FieldRow>
          <DecimalField
            {...form.getField('qty')}
            flex
            label={t('stock.qty')}
            suffix={material && formatUnit(material.unit)}
          />
          <DecimalField {...form.getField('unitCost')} flex label={t('stock.unitCost')} suffix={baseCurrency} />
        </FieldRow>
        {material && <BalancePreview material={material} change={qty} />}
        <DetailRow label={t('stock.value')} value={unitCost && qty && formatMoney(qty.times(unitCost), baseCurrency)} />
      </Card>
      <Card>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
        <TextField
          {...form.getField('reason')}
          label={t('common.notes')}
          placeholder={t('stock.receive.notesPlaceholder')}
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
