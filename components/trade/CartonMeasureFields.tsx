import Big from 'big.js';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldRow } from '@/components/form/FieldFrame';
import { DecimalField } from '@/components/form/TextField';
import type { FieldProps } from '@/hooks/useForm';
import { formatDecimalInput } from '@/lib/numbers';
import type { CartonMeasures } from '@/lib/packing';
import { decimal } from '@/lib/validation';

const weightSchema = decimal({ positive: true, max: 9999, places: 3 });
const lengthSchema = decimal({ positive: true, max: 999, places: 1 });

export const measuresSchema = z.object({
  netKg: weightSchema,
  grossKg: weightSchema,
  lengthCm: lengthSchema,
  widthCm: lengthSchema,
  heightCm: lengthSchema,
});

export function validateGrossWeight({ netKg, grossKg }: CartonMeasures, context: z.RefinementCtx): void {
  if (Big(grossKg).lt(netKg))
    context.addIssue({ code: 'custom', path: ['grossKg'], message: t('errors.gross_below_net') });
}

export function buildMeasureValues(carton: CartonMeasures | undefined): CartonMeasures {
  return {
    netKg: formatDecimalInput(carton?.netKg),
    grossKg: formatDecimalInput(carton?.grossKg),
    lengthCm: formatDecimalInput(carton?.lengthCm),
    widthCm: formatDecimalInput(carton?.widthCm),
    heightCm: formatDecimalInput(carton?.heightCm),
  };
}

export function CartonMeasureFields({ getField }: { getField: (name: keyof CartonMeasures) => FieldProps<string> }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <DecimalField {...getField('netKg')} flex label={t('packing.net')} suffix="kg" />
        <DecimalField {...getField('grossKg')} flex label={t('packing.gross')} suffix="kg" />
      </FieldRow>
      <FieldRow>
        <DecimalField {...getField('lengthCm')} flex label={t('packing.length')} suffix="cm" />
        <DecimalField {...getField('widthCm')} flex label={t('packing.width')} suffix="cm" />
        <DecimalField {...getField('heightCm')} flex label={t('packing.height')} suffix="cm" />
      </FieldRow>
    </>
  );
}
