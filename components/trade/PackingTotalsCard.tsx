import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { MetricRow } from '@/components/common/Metrics';
import { formatNumber } from '@/lib/numbers';
import { formatWeight, type PackingTotals } from '@/lib/packing';

export function PackingTotalsCard({ totals }: { totals: PackingTotals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <MetricRow
        metrics={[
          { label: t('packing.cartons'), value: formatNumber(totals.cartons) },
          { label: t('packing.pieces'), value: formatNumber(totals.totalQty) },
          { label: t('packing.netKg'), value: formatWeight(totals.netKg) },
          { label: t('packing.grossKg'), value: formatWeight(totals.grossKg) },
          { label: t('packing.cbm'), value: formatNumber(totals.cbm, 3, 3) },
        ]}
      />
    </Card>
  );
}
