import { useTranslation } from 'react-i18next';

import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { type SizeMatrix, useMatrixLines } from '@/hooks/useSizeMatrix';
import { formatMoney, sumIntegers } from '@/lib/numbers';
import { applyPricing, calculateOrderTotal, type Pricing } from '@/lib/order-pricing';
import { formatPieces } from '@/lib/units';

export function RunningTotal({
  matrix,
  pricing,
  currency,
}: {
  matrix: SizeMatrix;
  pricing: Pricing;
  currency: string;
}) {
  const { t } = useTranslation();
  const lines = applyPricing(useMatrixLines(matrix), pricing);
  return (
    <Column gap="none" style={{ flex: 1.5 }}>
      <Text variant="caption" tabular>
        {t('orderEditor.totalPieces', { pieces: formatPieces(sumIntegers(lines.map((line) => line.qty))) })}
      </Text>
      <Text variant="header" tabular numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(calculateOrderTotal(lines, currency), currency)}
      </Text>
    </Column>
  );
}
