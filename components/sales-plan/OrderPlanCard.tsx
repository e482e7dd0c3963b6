import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useSalesPlan } from '@/hooks/sales-plan/useSalesPlan';
import { useHasRole } from '@/hooks/useAccount';
import { formatPeriod } from '@/lib/dates';
import { formatPercent } from '@/lib/numbers';
import { getPeriod, getYear } from '@/lib/periods';
import { calculateAchievedPercent } from '@/lib/sales-plan';
import type { OrderRead } from '@/services/generated';

import { AchievedTag } from './AchievedTag';
import { PlanMetrics } from './PlanMetrics';

/** The company's plan for the month in which `order` ships. */
export function OrderPlanCard({ order }: { order: OrderRead }) {
  return useHasRole('sales', 'finance') && order.stage !== 'cancelled' ? <MonthPlanCard order={order} /> : null;
}

function MonthPlanCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const period = getPeriod(order.shipDate);
  const month = useSalesPlan(getYear(period), {}).data?.months.find((item) => item.period === period);
  if (!month) return null;
  const orderPercent = calculateAchievedPercent(order.baseAmount ?? '0', month.targetAmount);
  return (
    <Card
      title={t('salesPlan.monthPlan', { month: formatPeriod(period, 'month') })}
      accessory={<AchievedTag figures={month} />}
      onPress={() => router.push(`/sales-plan?period=${period}`)}
    >
      <ProgressBar
        label={t('salesPlan.booked')}
        percent={calculateAchievedPercent(month.bookedAmount, month.targetAmount) ?? 0}
      />
      <PlanMetrics figures={month} />
      {orderPercent !== null && (
        <Text variant="caption">{t('salesPlan.orderShare', { percent: formatPercent(orderPercent) })}</Text>
      )}
    </Card>
  );
}
