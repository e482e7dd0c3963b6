import Big from 'big.js';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView } from '@/components/common/StateViews';
import { type PlanScope, usePlanParams, useSalesPlan } from '@/hooks/sales-plan/useSalesPlan';
import { useHasRole } from '@/hooks/useAccount';
import { listYearPeriods } from '@/lib/periods';

import { PlanChartCard } from './PlanChartCard';
import { PlanMonthCard } from './PlanMonthCard';
import { PlanTableCard } from './PlanTableCard';

function openTargets(period: string, scope: PlanScope): void {
  router.push({ pathname: '/sales-plan/targets', params: { period, ...scope } });
}

export function EditTargetsButton() {
  const { t } = useTranslation();
  const { period, scope } = usePlanParams();
  if (!useHasRole('admin')) return null;
  return (
    <IconButton icon="pencil-outline" label={t('salesPlan.editTargets')} onPress={() => openTargets(period, scope)} />
  );
}

/** The chart, the selected month and the table of the scope and period that the route names. */
export function PlanView() {
  const { t } = useTranslation();
  const { scope, period, year } = usePlanParams();
  const isAdmin = useHasRole('admin');
  const query = useSalesPlan(year, scope);
  const scrollView = useRef<ScrollView>(null);
  const selectedIndex = listYearPeriods(year).indexOf(period);
  return (
    <QueryView query={query}>
      {(plan) => {
        const { targetAmount, bookedAmount, shippedAmount } = plan.total;
        if ([targetAmount, bookedAmount, shippedAmount].every((amount) => Big(amount).eq(0))) {
          const action = isAdmin && { label: t('salesPlan.editTargets'), onPress: () => openTargets(period, scope) };
          return (
            <EmptyListView
              icon="target"
              title={t('salesPlan.emptyTitle', { year: plan.year })}
              message={t('salesPlan.emptyMessage')}
              action={action}
            />
          );
        }
        const month = plan.months[selectedIndex];
        const selectMonth = (index: number) => router.setParams({ period: plan.months[index]?.period });
        return (
          <ScrollContent ref={scrollView}>
            <PlanChartCard plan={plan} selectedIndex={selectedIndex} onSelect={selectMonth} />
            {month && <PlanMonthCard month={month} scope={scope} />}
            <PlanTableCard
              plan={plan}
              selectedIndex={selectedIndex}
              onSelect={(index) => {
                selectMonth(index);
                scrollView.current?.scrollTo({ y: 0 });
              }}
            />
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
