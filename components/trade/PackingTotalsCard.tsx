import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { MetricRow } from '@/components/common/Metrics';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatNumber } from '@/lib/numbers';
import { formatWeight, type PackingTotals } from '@/lib/packing';

export function PackingTotalsCard({ totals }: { totals: PackingTotals }) {
  const { t } = useTranslation();
  const counts = [
    { label: t('packing.cartons'), value: formatNumber(totals.cartons) },
    { label: t('packing.pieces'), value: formatNumber(totals.totalQty) },
  ];
  const weights = [
    { label: t('packing.netKg'), value: formatWeight(totals.netKg) },
    { label: t('packing.grossKg'), value: formatWeight(totals.grossKg) },
  ];
  const volume = { label: t('packing.cbm'), value: formatNumber(totals.cbm, 3, 3) };
  return useIsNarrowScreen() ? (
    <Card>
      <MetricRow metrics={[...counts, volume]} />
      <MetricRow metrics={weights} />
    </Card>
  ) : (
    <Card>
      <MetricRow metrics={[...counts, ...weights, volume]} />
    </Card>
  );
}
