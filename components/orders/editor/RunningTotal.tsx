import { useTranslation } from 'react-i18next';

import { FooterFigure } from '@/components/form/FooterFigure';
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
    <FooterFigure
      label={t('orderEditor.totalPieces', { pieces: formatPieces(sumIntegers(lines.map((line) => line.qty))) })}
      value={formatMoney(calculateOrderTotal(lines, currency), currency)}
    />
  );
}
