import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useMaterial } from '@/hooks/base-data/useBaseData';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { parseDecimalInput } from '@/lib/numbers';
import { formatUnit } from '@/lib/units';
import { decimal, requiredLongText } from '@/lib/validation';
import { getErrorResponse } from '@/services/api-errors';
import { adjustStock, getMaterial, type MaterialRead } from '@/services/generated';

import { BalancePreview } from './BalancePreview';
import { finishMovement, movementSchema, useMovementParams } from './movement-form';
import { NeedsConnectionNotice } from './NeedsConnectionNotice';

const COMMON_REASONS = ['stocktake', 'damaged', 'measured'] as const;
const schema = movementSchema.extend({ countedQty: decimal(), reason: requiredLongText });

export function AdjustForm() {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(adjustStock);
  // The material as first loaded. A refresh must not advance its onHand, or a concurrent movement would go unnoticed.
  const [baseline, setBaseline] = useState<MaterialRead>();
  const form = useForm({
    schema,
    initialValues: { materialId: useMovementParams().materialId, countedQty: '', date: today, reason: '' },
    onSubmit: async (fields) => {
      const material = baseline?.id === fields.materialId ? baseline : await loadMaterial(fields.materialId);
      try {
        finishMovement((await create({ body: { ...fields, expectedOnHand: material.onHand } })).record);
      } catch (error) {
        const response = getErrorResponse(error);
        if (response?.code === 'stock_changed') setBaseline({ ...material, onHand: String(response.params.onHand) });
        throw error;
      }
    },
  });
  const { materialId, countedQty, reason } = form.values;
  const { data: latest, isFetching } = useMaterial(materialId);
  if (latest && !isFetching && latest.id !== baseline?.id) setBaseline(latest);
  const material = baseline?.id === materialId ? baseline : undefined;
  const change = material && parseDecimalInput(countedQty)?.minus(material.onHand);
  return (
    <FormScreen form={form} title={t('stock.adjust.title')} submitLabel={t('stock.adjust.submit')}>
      <NeedsConnectionNotice />
      <Card>
        <MaterialPickerField {...form.getField('materialId')} label={t('stock.material')} />
        <DecimalField
          {...form.getField('countedQty')}
          label={t('stock.adjust.countedQty')}
          suffix={material && formatUnit(material.unit)}
          hint={t('stock.adjust.countedHint')}
        />
        {material && <BalancePreview material={material} change={change} />}
        {material && change?.gt(0) && Big(material.avgCost).eq(0) && (
          <Notice tone="warning" title={t('stock.adjust.noCost')} />
        )}
      </Card>
      <Card>
        <Column gap="xs">
          <TextField {...form.getField('reason')} label={t('common.reason')} />
          <ChipGroup>
            {COMMON_REASONS.map((code) => t(`stock.adjust.reasons.${code}`)).map((label) => (
              <Chip
                key={label}
                label={label}
                isSelected={label === reason}
                onPress={() => form.setValues({ reason: label })}
              />
            ))}
          </ChipGroup>
        </Column>
        <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
      </Card>
    </FormScreen>
  );
}

async function loadMaterial(id: string): Promise<MaterialRead> {
  return (await getMaterial({ path: { id } })).data;
}
