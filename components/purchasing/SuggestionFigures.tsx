import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { FigureGrid } from '@/components/stock/FigureGrid';
import { formatNumber } from '@/lib/numbers';
import type { Suggestion } from '@/lib/purchase-suggestions';
import { formatQuantity } from '@/lib/units';

/** The terms of the suggestion formula. */
export function SuggestionFigures({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('suggestions.needed'), qty: suggestion.requiredQty },
    { label: t('suggestions.onHand'), qty: suggestion.onHand },
    { label: t('suggestions.onOrder'), qty: suggestion.onOrder },
    { label: t('suggestions.safetyStock'), qty: suggestion.safetyStock },
  ];
  const { unplacedQty, unit } = suggestion;
  return (
    <FigureGrid
      figures={figures.map(({ label, qty }) => ({ label, value: formatNumber(qty) }))}
      warning={Big(unplacedQty).gt(0) && t('suggestions.unplaced', { qty: formatQuantity(unplacedQty, unit) })}
    />
  );
}
