import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { IntegerField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { calculatePackingTotals, countPieces, packBySize } from '@/lib/packing';
import { integer } from '@/lib/validation';
import type { CartonItem, CartonRange } from '@/services/generated';

import { buildMeasureValues, CartonMeasureFields, measuresSchema, validateGrossWeight } from './CartonMeasureFields';

const schema = measuresSchema
  .extend({ piecesPerCarton: integer({ positive: true, max: 100_000 }), mixesRemainders: z.boolean() })
  .superRefine(validateGrossWeight);

interface PackBySizeSheetProps {
  lines: readonly CartonItem[];
  /** An existing full carton, which prefills the fields. */
  template: CartonRange | undefined;
  onPack: (ranges: CartonRange[]) => void;
  close: () => void;
}

export function PackBySizeSheet({ lines, template, onPack, close }: PackBySizeSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: {
      ...buildMeasureValues(template),
      piecesPerCarton: template ? String(countPieces(template.contents)) : '',
      mixesRemainders: false,
    },
    onSubmit: async (rule) => {
      onPack(packBySize(lines, rule));
      close();
    },
  });
  const rule = schema.safeParse(form.values).data;
  const submitLabel = rule
    ? t('packing.packCartons', { count: calculatePackingTotals(packBySize(lines, rule)).cartons })
    : t('packing.pack');
  return (
    <FormSheet form={form} close={close} title={t('packing.packBySize')} submitLabel={submitLabel}>
      <IntegerField {...form.getField('piecesPerCarton')} label={t('packing.piecesPerCarton')} />
      <CartonMeasureFields getField={form.getField} />
      <SwitchField
        {...form.getField('mixesRemainders')}
        label={t('packing.mixRemainders')}
        hint={t('packing.mixRemaindersHint')}
      />
    </FormSheet>
  );
}
