import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { type Metric, MetricRow } from '@/components/common/Metrics';
import { useAccount } from '@/hooks/useAccount';
import { formatNumber } from '@/lib/numbers';
import type { PlanFigures } from '@/services/generated';

/** Target and booked, then what is left to book or, once the target is met, what has shipped. */
export function PlanMetrics({ figures }: { figures: PlanFigures }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const remainingAmount = Big(figures.targetAmount).minus(figures.bookedAmount);
  const lastMetric: Metric = remainingAmount.gt(0)
    ? { label: t('salesPlan.toGo'), value: formatNumber(remainingAmount, 0), color: 'warning' }
    : { label: t('salesPlan.shipped'), value: formatNumber(figures.shippedAmount, 0) };
  return (
    <MetricRow
      metrics={[
        { label: t('salesPlan.targetIn', { currency: baseCurrency }), value: formatNumber(figures.targetAmount, 0) },
        { label: t('salesPlan.booked'), value: formatNumber(figures.bookedAmount, 0) },
        lastMetric,
      ]}
    />
  );
}
