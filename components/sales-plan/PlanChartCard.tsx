import { useTranslation } from 'react-i18next';

import { BarChart, Legend } from '@/components/common/BarChart';
import { Card } from '@/components/common/Card';
import { HeadlineAmount } from '@/components/common/Metrics';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { formatPeriod } from '@/lib/dates';
import { formatNumber, formatPercent } from '@/lib/numbers';
import { calculateAchievedPercent } from '@/lib/sales-plan';
import type { SalesPlanRead } from '@/services/generated';

interface PlanChartCardProps {
  plan: SalesPlanRead;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PlanChartCard({ plan, selectedIndex, onSelect }: PlanChartCardProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const { bookedAmount, targetAmount } = plan.total;
  const percent = calculateAchievedPercent(bookedAmount, targetAmount);
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption">{t('salesPlan.bookedInYear', { year: plan.year })}</Text>
        <HeadlineAmount value={bookedAmount} currency={baseCurrency} />
        <Text variant="secondary">
          {percent === null
            ? t('salesPlan.noTarget')
            : t('salesPlan.ofTarget', { percent: formatPercent(percent), target: formatNumber(targetAmount, 0) })}
        </Text>
      </Column>
      <BarChart
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        columns={plan.months.map((month, index) => ({
          label: String(index + 1),
          description: t('salesPlan.describeMonth', {
            month: formatPeriod(month.period, 'month'),
            target: formatNumber(month.targetAmount, 0),
            booked: formatNumber(month.bookedAmount, 0),
            shipped: formatNumber(month.shippedAmount, 0),
          }),
          bars: [
            { value: Number(month.bookedAmount), color: 'brandSoft' },
            { value: Number(month.shippedAmount), color: 'accent' },
          ],
          marker: Number(month.targetAmount),
        }))}
      />
      <Legend
        items={[
          { label: t('salesPlan.shipped'), color: 'accent' },
          { label: t('salesPlan.booked'), color: 'brandSoft' },
          { label: t('salesPlan.target'), color: 'text', isLine: true },
        ]}
      />
    </Card>
  );
}
