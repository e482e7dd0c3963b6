import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLink, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { MilestoneSheet } from '@/components/follow-up/MilestoneSheet';
import { WorklistRow } from '@/components/follow-up/WorklistRow';
import { useWorklist } from '@/hooks/follow-up/useFollowUp';
import { useAccount } from '@/hooks/useAccount';
import { isDue } from '@/lib/milestones';
import type { WorklistItem } from '@/services/generated';

const ROW_COUNT = 3;

/** The first rows of the follow-up worklist. Renders nothing while no step is due this week. */
export function DueStepsCard() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [selectedStep, setSelectedStep] = useState<WorklistItem | null>(null);
  const query = { limit: ROW_COUNT, ownerId: user.role === 'admin' ? undefined : user.id };
  // Two requests, so that a backlog of overdue steps cannot push today's steps off the card.
  const overdue = useWorklist({ ...query, period: ['overdue'] });
  const upcoming = useWorklist({ ...query, period: ['today', 'week'] });
  const refetchSteps = () => Promise.all([overdue.refetch(), upcoming.refetch()]);
  const counts = upcoming.firstPage?.counts;
  if (!counts && !upcoming.error) return <Skeleton layout="card" />;
  if (!counts) return <Notice tone="warning" icon="refresh" title={t('followUp.todayFailed')} onPress={refetchSteps} />;

  const allSteps = [...(overdue.data ?? []), ...(upcoming.data ?? [])];
  const steps = allSteps.filter((step, index) => isDue(step) || index < ROW_COUNT);
  const totalCount = counts.overdue + counts.today + counts.week;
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
