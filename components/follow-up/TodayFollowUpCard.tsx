import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLink, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { useWorklist } from '@/hooks/follow-up/useFollowUp';
import { useOrderList } from '@/hooks/orders/useOrders';
import { useAccount } from '@/hooks/useAccount';
import { isDue } from '@/lib/milestones';
import { describeRisk } from '@/lib/risks';
import { joinDetails } from '@/lib/units';
import type { WorklistItem } from '@/services/generated';

import { MilestoneSheet } from './MilestoneSheet';
import { WorklistRow } from './WorklistRow';

const ROW_COUNT = 3;

/** Home's cards of due steps and of orders at risk. A card with no rows is left out. */
export function TodayFollowUpCard() {
  return (
    <>
      <DueStepsCard />
      <AtRiskCard />
    </>
  );
}

function DueStepsCard() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [selectedStep, setSelectedStep] = useState<WorklistItem | null>(null);
  const query = { limit: ROW_COUNT, ownerId: user.role === 'admin' ? undefined : user.id };
  // Two requests, so that a backlog of overdue steps cannot push today's steps off the card.
  const overdue = useWorklist({ ...query, period: ['overdue'] });
  const upcoming = useWorklist({ ...query, period: ['today', 'week'] });
  const counts = upcoming.firstPage?.counts;
  const allSteps = [...(overdue.data ?? []), ...(upcoming.data ?? [])];
  const steps = allSteps.filter((step, index) => isDue(step) || index < ROW_COUNT);
  const totalCount = counts ? counts.overdue + counts.today + counts.week : steps.length;
  return (
    <>
      {steps.length > 0 && (
        <ListCard
          title={t('followUp.todayTitle')}
          accessory={
            <CardLink label={t('followUp.allCount', { count: totalCount })} onPress={() => router.push('/follow-up')} />
          }
        >
          {steps.map((step) => (
            <WorklistRow key={step.id} item={step} onPress={() => setSelectedStep(step)} />
          ))}
        </ListCard>
      )}
      {selectedStep && (
        <MilestoneSheet milestone={selectedStep} order={selectedStep.order} close={() => setSelectedStep(null)} />
      )}
    </>
  );
}

function AtRiskCard() {
  const { t } = useTranslation();
  const page = useOrderList({ atRisk: true, limit: ROW_COUNT, includeTotals: true }).firstPage;
  if (!page?.totals?.orderCount) return null;
  return (
    <ListCard
      title={t('followUp.atRiskTitle')}
      accessory={
        <CardLink
          label={t('followUp.allCount', { count: page.totals.orderCount })}
          onPress={() => router.navigate('/orders?atRisk=true')}
        />
      }
    >
      {page.items.map((order) => (
        <ListRow
          key={order.id}
          leading={<StyleThumbnail photoId={order.coverPhotoId} size={40} />}
          title={joinDetails(order.orderNo, order.customerName)}
          subtitle={joinDetails(
            ...order.risks.slice(0, 1).map(describeRisk),
            order.risks.length > 1 && t('risks.more', { count: order.risks.length - 1 }),
          )}
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      ))}
    </ListCard>
  );
}
