import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { useAccount } from '@/hooks/useAccount';
import { getLossColor } from '@/lib/figures';
import { formatAmount, formatPercent } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';
import type { CostSheetRead } from '@/services/generated';

/** An order with its unit cost or its profit. */
export function CostSheetRow({ sheet, figure }: { sheet: CostSheetRead; figure: 'unitCost' | 'profit' }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <AmountRow
      title={sheet.customerName}
      subtitle={joinDetails(sheet.orderNo, sheet.styleNo, formatPieces(sheet.costedQty))}
      amount={formatAmount(sheet[figure], baseCurrency)}
      amountColor={getLossColor(sheet[figure])}
      detail={sheet.isProvisional ? t('costs.provisional') : sheet.marginPct && formatPercent(sheet.marginPct)}
      onPress={() => router.push(`/finance/costs/${sheet.orderId}`)}
    />
  );
}
