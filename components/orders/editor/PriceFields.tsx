import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/form/FormSheet';
import { DecimalField } from '@/components/form/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { type SizeMatrix, useMatrixAxes } from '@/hooks/useSizeMatrix';
import { formatPrice } from '@/lib/numbers';
import { unitPriceSchema } from '@/lib/order-form';
import type { Pricing, SizePrice } from '@/lib/order-pricing';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import { optional } from '@/lib/validation';
import { confirmAction } from '@/services/feedback';

const sizePricesSchema = z.object({ prices: z.array(optional(unitPriceSchema)) });

interface SizePricesSheetProps {
  sizes: readonly string[];
  pricing: Pricing;
  currency: string;
  onSave: (sizePrices: SizePrice[]) => void;
  close: () => void;
}

function SizePricesSheet({ sizes, pricing, currency, onSave, close }: SizePricesSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema: sizePricesSchema,
    initialValues: {
      prices: sizes.map((size) => pricing.sizePrices.find((entry) => entry.size === size)?.price ?? ''),
    },
    onSubmit: async ({ prices }) => {
      onSave(sizes.map((size, index) => ({ size, price: prices[index] ?? '' })).filter(({ price }) => price !== ''));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('orderEditor.pricesBySize')} submitLabel={t('common.done')} close={close}>
      <Text variant="secondary">{t('orderEditor.pricesBySizeHint')}</Text>
      <Row gap="md" align="flex-start" justify="space-between" wrap>
        {sizes.map((size, index) => (
          <View key={size} style={styles.sizePrice}>
            <DecimalField
              {...form.getNestedField(`prices.${index}`)}
              label={size}
              placeholder={pricing.unitPrice}
              suffix={currency}
            />
          </View>
        ))}
      </Row>
    </FormSheet>
  );
}

interface PriceFieldsProps {
  matrix: SizeMatrix;
  currency: string;
  pricing: Pricing;
  unitPriceField: FieldProps<string>;
  onChange: (changes: Partial<Pricing>) => void;
}

/** The unit price, and the sizes and cells that have their own. */
export function PriceFields({ matrix, currency, pricing, unitPriceField, onChange }: PriceFieldsProps) {
  const { t } = useTranslation();
  const { sizes } = useMatrixAxes(matrix);
  const sheet = useDisclosure();
  const sizePrices = pricing.sizePrices.filter(({ size }) => sizes.includes(size));
  const sizePriceSummary = joinDetails(
    ...sizePrices.map(({ size, price }) => `${size} ${formatPrice(price, currency)}`),
  );

  async function clearCellPrices(): Promise<void> {
    const question = { title: t('orderEditor.clearCellPricesTitle'), message: t('orderEditor.clearCellPricesMessage') };
    if (await confirmAction({ ...question, confirmLabel: t('common.clear') })) onChange({ cellPrices: [] });
  }

  return (
    <>
      <DecimalField
        {...unitPriceField}
        label={t('orderEditor.unitPrice')}
        suffix={t('orderEditor.perPiece', { currency })}
      />
      {sizes.length > 1 && (
        <View style={styles.sizePricesRow}>
          <ListRow
            title={t('orderEditor.pricesBySize')}
            subtitle={sizePriceSummary || t('orderEditor.samePriceForAll')}
            onPress={() => {
              matrix.selectCell(null);
              sheet.open();
            }}
          />
        </View>
      )}
      {pricing.cellPrices.length > 0 && (
        <Notice
          tone="info"
          title={t('orderEditor.cellPrices', { count: pricing.cellPrices.length })}
          onPress={clearCellPrices}
        />
      )}
      {sheet.isOpen && (
        <SizePricesSheet
          sizes={sizes}
          pricing={pricing}
          currency={currency}
          onSave={(prices) => onChange({ sizePrices: prices })}
          close={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sizePrice: { width: '47%' },
  sizePricesRow: { marginVertical: -spacing.sm },
});
