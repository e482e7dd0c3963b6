import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useSaveBaseData } from '@/hooks/base-data/useSaveBaseData';
import { useAccount } from '@/hooks/useAccount';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { usePickerRequest } from '@/hooks/usePickerRequest';
import { formatDecimalInput } from '@/lib/numbers';
import { COMMON_UNITS, formatUnit } from '@/lib/units';
import { decimal, optional, requiredChoice, requiredText } from '@/lib/validation';
import { createMaterial, type MaterialRead, updateMaterial } from '@/services/generated';

import { ArchiveButton } from './ArchiveButton';
import { PartyPickerField } from './PickerFields';

const MATERIAL_KINDS = ['fabric', 'trim'] as const;
const DEFAULT_UNITS: Record<MaterialRead['kind'], string> = { fabric: 'm', trim: 'pcs' };

const schema = z.object({
  code: requiredText,
  name: requiredText,
  kind: z.enum(MATERIAL_KINDS),
  unit: requiredText,
  safetyStock: decimal(),
  supplierId: optional(requiredChoice),
  purchasePrice: optional(decimal()),
});

export function MaterialForm({ material }: { material?: MaterialRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const form = useForm({
    schema,
    initialValues: {
      code: material?.code ?? '',
      name: material?.name ?? '',
      kind: material?.kind ?? 'fabric',
      unit: material?.unit ?? DEFAULT_UNITS.fabric,
      safetyStock: formatDecimalInput(material?.safetyStock ?? 0),
      supplierId: material?.supplierId ?? '',
      purchasePrice: formatDecimalInput(material?.purchasePrice),
    },
    onSubmit: useSaveBaseData<z.output<typeof schema>, MaterialRead>(
      material,
      { create: createMaterial, update: updateMaterial },
      goBack,
      usePickerRequest('materials'),
    ),
  });
  const unit = formatUnit(form.values.unit);

  function selectKind(kind: MaterialRead['kind']): void {
    const hasDefaultUnit = !material && form.values.unit === DEFAULT_UNITS[form.values.kind];
    form.setValues(hasDefaultUnit ? { kind, unit: DEFAULT_UNITS[kind] } : { kind });
  }

  return (
    <FormScreen
      form={form}
      title={t(material ? 'baseData.material.edit' : 'baseData.material.add')}
      footerStart={material && <ArchiveButton record={material} update={updateMaterial} onDone={goBack} />}
    >
      <Card>
        <TextField
          {...form.getField('code')}
          label={t('baseData.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!material}
        />
        <TextField {...form.getField('name')} label={t('baseData.name')} />
        <ChoiceField
          {...form.getField('kind')}
          onChange={selectKind}
          label={t('baseData.kind')}
          options={MATERIAL_KINDS.map((value) => ({ value, label: t(`baseData.materialKinds.${value}`) }))}
        />
        <UnitField {...form.getField('unit')} />
      </Card>
      <Card title={t('baseData.purchasing')}>
        <DecimalField
          {...form.getField('safetyStock')}
          label={t('baseData.safetyStock')}
          hint={t('baseData.safetyStockHint')}
          suffix={unit}
        />
        <PartyPickerField
          {...form.getField('supplierId')}
          type="supplier"
          label={t('baseData.defaultSupplier')}
          isOptional
        />
        <DecimalField
          {...form.getField('purchasePrice')}
          label={t('baseData.purchasePrice')}
          suffix={`${baseCurrency} / ${unit}`}
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

/** A common unit in one tap, or any other by name. */
function UnitField(field: FieldProps<string>) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(!COMMON_UNITS.some((unit) => unit === field.value));

  function selectUnit(unit: string): void {
    setIsCustom(unit === '');
    field.onChange(unit);
  }

  return (
    <Column gap="sm">
      <ChoiceField
        label={t('baseData.unit')}
        value={isCustom ? '' : field.value}
        onChange={selectUnit}
        options={[
          ...COMMON_UNITS.map((value) => ({ value, label: formatUnit(value) })),
          { value: '', label: t('baseData.otherUnit') },
        ]}
      />
      {isCustom && <TextField {...field} label={t('baseData.unitName')} autoCapitalize="none" />}
    </Column>
  );
}
