import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ColourSwatch } from '@/components/base-data/ColourLabel';
import { Button } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormSheet } from '@/components/form/FormSheet';
import { IntegerField } from '@/components/form/TextField';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useForm } from '@/hooks/useForm';
import { sumIntegers } from '@/lib/numbers';
import { getCellQty, indexQuantities, type MatrixAxes } from '@/lib/size-matrix';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import { integer, optional } from '@/lib/validation';
import type { CartonRange } from '@/services/generated';

import { buildMeasureValues, CartonMeasureFields, measuresSchema, validateGrossWeight } from './CartonMeasureFields';

const schema = measuresSchema
  .extend({
    cartonCount: integer({ positive: true, max: 100_000 }),
    /** Pieces per carton by colour index, then size index. */
    quantities: z.array(z.array(optional(integer({ max: 100_000 })))),
  })
  .superRefine(validateGrossWeight);

interface CartonRangeSheetProps extends MatrixAxes {
  title: string;
  /** Undefined for a new range, whose measures come from `template`. */
  range: CartonRange | undefined;
  template: CartonRange | undefined;
  onSave: (range: CartonRange) => void;
  onRemove?: () => void;
  close: () => void;
}

/** Edits one range of identical cartons, solid or assorted. */
export function CartonRangeSheet({
  title,
  colours,
  sizes,
  range,
  template,
  onSave,
  onRemove,
  close,
}: CartonRangeSheetProps) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const [colourIndex, setColourIndex] = useState(Math.max(colours.indexOf(range?.contents[0]?.colour ?? ''), 0));
  const initialQuantities = indexQuantities(range?.contents ?? []);
  const form = useForm({
    schema: schema.refine(({ quantities }) => quantities.flat().some(Boolean), {
      path: ['contents'],
      message: t('tradeDocs.piecesRequired'),
    }),
    initialValues: {
      ...buildMeasureValues(range ?? template),
      cartonCount: String(range?.cartonCount ?? 1),
      quantities: colours.map((colour) =>
        sizes.map((size) => String(getCellQty(initialQuantities, { colour, size }) || '')),
      ),
    },
    onSubmit: async ({ quantities, ...fields }) => {
      const items = colours.flatMap((colour, row) =>
        sizes.map((size, column) => ({ colour, size, qty: quantities[row]?.[column] ?? 0 })),
      );
      onSave({ ...fields, contents: items.filter((item) => item.qty > 0) });
      close();
    },
  });

  // Only the selected colour's fields are on screen, so an error in another colour is named under them.
  const [hiddenCellError] = colours.flatMap((colour, row) =>
    sizes.flatMap((size, column) => {
      const { error } = form.getNestedField(`quantities.${row}.${column}`);
      if (!error || row === colourIndex) return [];
      return t('packing.cellError', { colour: describeColour(colour).label, size, error });
    }),
  );

  return (
    <FormSheet form={form} close={close} title={title} submitLabel={t('common.done')}>
      <IntegerField {...form.getField('cartonCount')} label={t('packing.cartonCountLabel')} />
      <FieldFrame label={t('packing.contents')} error={form.getNestedField('contents').error ?? hiddenCellError}>
        <ChipGroup>
          {colours.map((colour, index) => {
            const { label, hex } = describeColour(colour);
            const pieceCount = sumIntegers(form.values.quantities[index]?.map((qty) => Number(qty) || 0) ?? []);
            return (
              <Chip
                key={colour}
                label={joinDetails(label, pieceCount > 0 && String(pieceCount))}
                leading={<ColourSwatch hex={hex} />}
                isSelected={index === colourIndex}
                onPress={() => setColourIndex(index)}
              />
            );
          })}
        </ChipGroup>
        <View key={colourIndex} style={styles.sizes}>
          {sizes.map((size, sizeIndex) => (
            <View key={size} style={styles.size}>
              <IntegerField {...form.getNestedField(`quantities.${colourIndex}.${sizeIndex}`)} label={size} />
            </View>
          ))}
        </View>
      </FieldFrame>
      <CartonMeasureFields getField={form.getField} />
      {onRemove && (
        <Button compact variant="danger" icon="trash-can-outline" label={t('packing.removeRange')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  size: { width: '20%', minWidth: 68, paddingHorizontal: spacing.xs },
});
