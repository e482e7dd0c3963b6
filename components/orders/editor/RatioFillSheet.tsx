import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ColourSwatch } from '@/components/base-data/ColourLabel';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormSheet } from '@/components/form/FormSheet';
import { IntegerField } from '@/components/form/TextField';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useForm } from '@/hooks/useForm';
import { type SizeMatrix, useMatrixAxes } from '@/hooks/useSizeMatrix';
import { formatNumber, sumIntegers } from '@/lib/numbers';
import { fillByRatio, indexQuantities, listCommonRatios, MAX_CELL_QTY, sumQuantities } from '@/lib/size-matrix';
import { integer, optional } from '@/lib/validation';

const MAX_WEIGHT = 9999;
const MAX_SIZES_WITH_PRESETS = 10;

export function RatioFillSheet({ matrix, close }: { matrix: SizeMatrix; close: () => void }) {
  const { t } = useTranslation();
  const { colours, sizes } = useMatrixAxes(matrix);
  const describeColour = useColourDisplay();
  const commonRatios = listCommonRatios(sizes.length).map((ratio) => ratio.map(String));
  const schema = z.object({
    total: integer({ positive: true, max: MAX_CELL_QTY }),
    colours: z.array(z.string()).min(1),
    weights: z
      .array(optional(integer({ max: MAX_WEIGHT })).transform((weight) => weight ?? 0))
      .refine((weights) => sumIntegers(weights) > 0, t('sizeMatrix.ratioRequired')),
  });
  const form = useForm({
    schema,
    initialValues: { total: '', colours: [...colours], weights: commonRatios[0] ?? [] },
    onSubmit: async (fields) => {
      matrix.updateLines(fillByRatio({ colours: fields.colours, sizes }, fields.total, fields.weights));
      close();
    },
  });
  const selectedColours = form.values.colours;
  const validFields = schema.safeParse(form.values).data;
  const preview =
    validFields &&
    indexQuantities(fillByRatio({ colours: selectedColours, sizes }, validFields.total, validFields.weights));

  function toggleColour(toggledColour: string): void {
    form.setValues({
      colours: colours.filter((colour) => selectedColours.includes(colour) !== (colour === toggledColour)),
    });
  }

  return (
    <FormSheet form={form} title={t('sizeMatrix.ratioFill')} submitLabel={t('sizeMatrix.fill')} close={close}>
      <IntegerField
        {...form.getField('total')}
        label={t('sizeMatrix.totalPieces')}
        suffix={t('sizeMatrix.piecesUnit')}
      />
      {colours.length > 1 && (
        <FieldFrame label={t('sizeMatrix.splitBetween')} error={form.getField('colours').error}>
          <ChipGroup>
            {colours.map((colour) => (
              <Chip
                key={colour}
                label={describeColour(colour).label}
                leading={<ColourSwatch hex={describeColour(colour).hex} />}
                trailingIcon={selectedColours.includes(colour) ? 'check' : undefined}
                isSelected={selectedColours.includes(colour)}
                onPress={() => toggleColour(colour)}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
      <FieldFrame label={t('sizeMatrix.sizeRatio')} error={form.getField('weights').error}>
        {sizes.length <= MAX_SIZES_WITH_PRESETS && (
          <ChipGroup>
            {commonRatios.map((weights) => (
              <Chip
                key={weights.join()}
                label={weights.join(':')}
                isSelected={weights.join() === form.values.weights.join()}
                onPress={() => form.setValues({ weights })}
              />
            ))}
          </ChipGroup>
        )}
        <Row align="flex-start" wrap>
          {sizes.map((size, index) => (
            <View key={size} style={styles.weight}>
              <IntegerField
                {...form.getNestedField(`weights.${index}`)}
                label={size}
                hint={preview ? formatNumber(sumQuantities({ colours: selectedColours, sizes: [size] }, preview)) : '–'}
              />
            </View>
          ))}
        </Row>
      </FieldFrame>
    </FormSheet>
  );
}

// Five to a row, the most common number of sizes.
const styles = StyleSheet.create({ weight: { width: '17.5%' } });
