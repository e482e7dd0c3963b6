import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/common/BarChart';
import { useAccount } from '@/hooks/useAccount';
import { formatMoney } from '@/lib/numbers';
import type { ColorName } from '@/lib/tokens';
import type { AgeingBucket, AgeingBucketCode } from '@/services/generated';

const BUCKET_COLORS: Record<AgeingBucketCode, ColorName> = {
  not_due: 'brand',
  days_1_30: 'accent',
  days_31_60: 'accent',
  days_61_90: 'danger',
  over_90: 'danger',
};

export function AgeingChart({ buckets }: { buckets: AgeingBucket[] }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <BarChart
      columns={buckets.map(({ code, amount }) => ({
        label: t(`ledger.buckets.${code}`),
        description: t('finance.chartColumn', {
          label: t(`ledger.bucketNames.${code}`),
          amount: formatMoney(amount, baseCurrency),
        }),
        bars: [{ value: Number(amount), color: BUCKET_COLORS[code] }],
      }))}
      onSelect={(index) => router.push(`/finance/receivables?bucket=${buckets[index]?.code}`)}
    />
  );
}
