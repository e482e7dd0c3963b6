import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { type Metric, MetricRow } from '@/components/common/Metrics';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useOrderTracking } from '@/hooks/orders/useOrders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/lib/dates';
import { describeRisk, isScheduleRisk } from '@/lib/risks';
import { joinDetails } from '@/lib/units';
import type { OrderRead, OrderTracking } from '@/services/generated';

import { AddMilestoneSheet } from './AddMilestoneSheet';
import { MilestoneTimeline } from './MilestoneTimeline';

export function OrderFollowUpTab({ order }: { order: OrderRead }) {
  return (
    <QueryView query={useOrderTracking(order.id)}>
      {(tracking) => <FollowUpContent order={order} tracking={tracking} />}
    </QueryView>
  );
}

function FollowUpContent({ order, tracking }: { order: OrderRead; tracking: OrderTracking }) {
  const { t } = useTranslation();
  const addSheet = useDisclosure();
  if (tracking.milestones.length === 0) {
    return (
      <ScrollContent>
        <EmptyListView
          icon="calendar-check-outline"
          title={t('followUp.noSteps')}
          message={t('followUp.noStepsMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <ForecastCard order={order} tracking={tracking} />
        <PendingRecords operations={['createMilestone']} referencedId={order.id} />
        <MilestoneTimeline order={order} tracking={tracking} />
        {tracking.canAddMilestone && (
          <Button variant="text" icon="plus" label={t('followUp.addStep')} onPress={addSheet.open} />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          flex
          variant="outline"
          icon="share-variant-outline"
          label={t('followUp.shareStatusReport')}
          onPress={() => router.push(`/orders/${order.id}/status-report`)}
        />
      </BottomBar>
      {addSheet.isOpen && <AddMilestoneSheet order={order} close={addSheet.close} />}
    </>
  );
}

function ForecastCard({ order, tracking }: { order: OrderRead; tracking: OrderTracking }) {
  const { t } = useTranslation();
  const { milestones, dueDate, forecastShipDate, delayDays, risks } = tracking;
  const countedSteps = milestones.filter(({ status }) => status !== 'skipped');
  const doneCount = countedSteps.filter(({ status }) => status === 'completed').length;
  const scheduleRisks = risks.filter(isScheduleRisk);
  const metrics: Metric[] = [
    { label: t('followUp.done'), value: t('followUp.doneCount', { doneCount, stepCount: countedSteps.length }) },
    { label: t(order.balanceShipDate ? 'followUp.balanceShipDate' : 'followUp.shipDate'), value: formatDate(dueDate) },
  ];
  if (order.shippedDate) {
    metrics.push({ label: t('followUp.shippedOn'), value: formatDate(order.shippedDate) });
  } else if (order.stage !== 'cancelled') {
    metrics.push({
      label: t('followUp.forecast'),
      value: joinDetails(formatDate(forecastShipDate), delayDays > 0 && t('followUp.delay', { count: delayDays })),
      color: scheduleRisks.length > 0 ? 'danger' : 'success',
    });
  }
  return (
    <Card>
      <MetricRow metrics={metrics} />
      {scheduleRisks.length > 0 && (
        <Text variant="secondary" color="danger">
          {scheduleRisks.map(describeRisk).join('\n')}
        </Text>
      )}
    </Card>
  );
}
