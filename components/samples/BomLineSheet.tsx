import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MaterialPickerField } from '@/components/base-data/PickerFields';
import { Button } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { FieldFrame, FieldRow } from '@/components/form/FieldFrame';
import { FormSheet } from '@/components/form/FormSheet';
import { DecimalField } from '@/components/form/TextField';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { toggleName } from '@/lib/name-list';
import { formatDecimalInput } from '@/lib/numbers';
import { formatUnit } from '@/lib/units';
import { decimal, optional, requiredChoice } from '@/lib/validation';
import type { BomLineRead, MaterialReference } from '@/services/generated';

const schema = z.object({
  materialId: requiredChoice,
  material: z.custom<MaterialReference>(Boolean),
  usagePerPiece: decimal({ positive: true, max: 999_999_999 }),
  wastagePct: optional(decimal({ max: 100 })).transform((value) => value ?? '0'),
  colours: z.array(z.string()),
  sizes: z.array(z.string()),
});

interface BomLineSheetProps {
  /** Undefined for a new line. */
  line: BomLineRead | undefined;
  colours: readonly string[];
  sizes: readonly string[];
  onSave: (line: BomLineRead) => void;
  onRemove: () => void;
  close: () => void;
}

export function BomLineSheet({ line, colours, sizes, onSave, onRemove, close }: BomLineSheetProps) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const form = useForm({
    schema,
    initialValues: {
      materialId: line?.materialId ?? '',
      material: line?.material,
      usagePerPiece: formatDecimalInput(line?.usagePerPiece),
      wastagePct: formatDecimalInput(line?.wastagePct),
      colours: line?.colours ?? [],
      sizes: line?.sizes ?? [],
    },
    onSubmit: async (savedLine) => onSave(savedLine),
  });
  const { material } = form.values;
  return (
    <FormSheet
      form={form}
      title={t(line ? 'bomEditor.editLine' : 'bomEditor.addLine')}
      submitLabel={t('common.done')}
      close={close}
    >
      <MaterialPickerField
        {...form.getField('materialId')}
        label={t('bomEditor.material')}
        onSelect={(selected) => form.setValues({ materialId: selected.id, material: selected })}
      />
      <FieldRow>
        <DecimalField
          {...form.getField('usagePerPiece')}
          flex
          label={t('bomEditor.usage')}
          suffix={material && formatUnit(material.unit)}
        />
        <DecimalField {...form.getField('wastagePct')} flex label={t('bomEditor.wastage')} placeholder="0" suffix="%" />
      </FieldRow>
      <LimitField
        {...form.getField('colours')}
        label={t('bomEditor.usedInColours')}
        names={colours}
        formatName={(name) => describeColour(name).label}
      />
      <LimitField {...form.getField('sizes')} label={t('bomEditor.usedInSizes')} names={sizes} />
      {line && (
        <Button compact variant="danger" icon="delete-outline" label={t('bomEditor.removeLine')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}

interface LimitFieldProps extends FieldProps<string[]> {
  label: string;
  names: readonly string[];
  formatName?: (name: string) => string;
}

/** Limits a line to some of `names`. An empty `value` means all of them. */
function LimitField({ label, names, formatName = (name) => name, value, onChange }: LimitFieldProps) {
  const { t } = useTranslation();
  // A name that was removed from the style stays listed, so that it can be deselected.
  const listedNames = [...new Set([...names, ...value])];
  if (listedNames.length === 0) return null;
  return (
    <FieldFrame label={label}>
      <ChipGroup>
        <Chip label={t('common.all')} isSelected={value.length === 0} onPress={() => onChange([])} />
        {listedNames.map((name) => (
          <Chip
            key={name}
            label={formatName(name)}
            isSelected={value.includes(name)}
            onPress={() => onChange(toggleName(value, name, names))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
