import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Card, ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { FieldRow } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField } from '@/components/form/TextField';
import { useOutstandingPurchases } from '@/hooks/purchasing/usePurchasing';
import { useFormMaterial } from '@/hooks/stock/useStock';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { formatDecimalInput, formatMoney, parseDecimalInput } from '@/lib/numbers';
import { isPlaced } from '@/lib/purchase-orders';
import { formatUnit } from '@/lib/units';
import { decimal } from '@/lib/validation';
import { type MaterialRead, receiveStock } from '@/services/generated';

import { BalancePreview } from './BalancePreview';
import { finishMovement, movementQty, movementSchema } from './movement-form';
import { MovementDetailsCard } from './MovementDetailsCard';
import { OutstandingPurchaseRow } from './OutstandingPurchaseRow';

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

  const qty = parseDecimalInput(form.values.qty) ?? undefined;
  const unitCost = parseDecimalInput(form.values.unitCost);
  return (
    <FormScreen form={form} title={t('stock.receive.title')} submitLabel={t('stock.types.receive')}>
      <ExpectedDeliveriesCard materialId={form.values.materialId} />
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
      <MovementDetailsCard
        date={form.getField('date')}
        notes={form.getField('reason')}
        notesPlaceholder={t('stock.receive.notesPlaceholder')}
      />
    </FormScreen>
  );
}

/** Goods received here would leave their purchase order open and post no payable, so it links to that receipt form. */
function ExpectedDeliveriesCard({ materialId }: { materialId: string }) {
  const { t } = useTranslation();
  const purchases = useOutstandingPurchases(materialId).data?.filter(({ purchaseOrder }) => isPlaced(purchaseOrder));
  if (!purchases?.length) return null;
  return (
    <ListCard title={t('stock.receive.expectedDeliveries')}>
      {purchases.map((purchase) => (
        <OutstandingPurchaseRow
          key={purchase.purchaseOrder.id}
          purchase={purchase}
          onPress={() => router.replace(`/purchase-orders/${purchase.purchaseOrder.id}/receive`)}
        />
      ))}
    </ListCard>
  );
}
