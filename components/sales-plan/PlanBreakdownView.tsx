import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getPartySource, getUserSource } from '@/components/base-data/record-sources';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { QueryView } from '@/components/common/QueryView';
import { RecordSheet } from '@/components/common/RecordSheet';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView } from '@/components/common/StateViews';
import { usePlanBreakdown, usePlanParams } from '@/hooks/sales-plan/useSalesPlan';
import { useHasRole } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { calculateAchievedPercent } from '@/lib/sales-plan';
import type { PlanGrouping } from '@/services/generated';

import { AchievedTag } from './AchievedTag';
import { PlanMetrics } from './PlanMetrics';

/** The year's figures per customer or per merchandiser. */
export function PlanBreakdownView({ groupBy }: { groupBy: PlanGrouping }) {
  const { t } = useTranslation();
  const { period, year } = usePlanParams();
  const isAdmin = useHasRole('admin');
  const query = usePlanBreakdown(year, groupBy);
  const sheet = useDisclosure();
  const buildParams = (id: string) => ({ period, [groupBy === 'customer' ? 'customerId' : 'ownerId']: id });
  const openTargets = ({ id }: { id: string }) =>
    router.push({ pathname: '/sales-plan/targets', params: buildParams(id) });
  return (
    <QueryView query={query} isList>
      {({ items }) => (
        <ScrollContent>
          {items.length === 0 && (
            <EmptyListView
              icon="target"
              title={t('salesPlan.emptyTitle', { year })}
              message={t('salesPlan.emptyMessage')}
            />
          )}
          {items.map((item) => (
            <Card
              key={item.id}
              title={item.name}
              accessory={<AchievedTag figures={item} />}
              onPress={() => router.push({ pathname: '/sales-plan/scope', params: buildParams(item.id) })}
            >
              <ProgressBar
                label={t('salesPlan.booked')}
                percent={calculateAchievedPercent(item.bookedAmount, item.targetAmount) ?? 0}
              />
              <PlanMetrics figures={item} />
            </Card>
          ))}
          {isAdmin && <Button variant="outline" icon="plus" label={t('salesPlan.editTargets')} onPress={sheet.open} />}
          {groupBy === 'customer' ? (
            <RecordSheet
              {...sheet}
              {...getPartySource('customer')}
              title={t('salesPlan.chooseCustomer')}
              onSelect={openTargets}
            />
          ) : (
            <RecordSheet {...sheet} {...getUserSource()} title={t('salesPlan.chooseOwner')} onSelect={openTargets} />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
