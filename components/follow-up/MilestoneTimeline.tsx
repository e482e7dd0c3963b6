import { t } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { useMilestoneActions } from '@/hooks/follow-up/useMilestoneActions';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/lib/dates';
import {
  countCollapsibleSteps,
  describeAutomation,
  describeDueDays,
  findUpcomingStep,
  getStepName,
  isDue,
} from '@/lib/milestones';
import { joinDetails } from '@/lib/units';
import type { MilestoneRead, OrderRead, OrderTracking } from '@/services/generated';

import { MilestoneSheet } from './MilestoneSheet';
import { RescheduleSheet } from './RescheduleSheet';
import { type MarkerKind, TimelineRow } from './TimelineRow';

interface TimelineProps {
  order: OrderRead;
  tracking: OrderTracking;
}

export function MilestoneTimeline({ order, tracking }: TimelineProps) {
  const { milestones } = tracking;
  const expansion = useDisclosure();
  const [selectedStep, setSelectedStep] = useState<MilestoneRead | null>(null);
  const collapsedCount = expansion.isOpen ? 0 : countCollapsibleSteps(milestones);
  const upcomingStep = findUpcomingStep(milestones);
  // The buttons sit on each step that is due, or else on the next one.
  const actionableSteps = milestones.some(isDue) ? milestones.filter(isDue) : [upcomingStep];
  return (
    <Card style={{ gap: 0 }}>
      {collapsedCount > 0 && <CollapsedSteps steps={milestones.slice(0, collapsedCount)} onPress={expansion.open} />}
      {milestones.slice(collapsedCount).map((milestone) => (
        <TimelineRow
          key={milestone.id}
          marker={getMarkerKind(milestone, milestone === upcomingStep)}
          title={getStepName(milestone)}
          details={listDetails(milestone, { order, tracking })}
          trailing={<StepDate milestone={milestone} />}
          isLast={milestone === milestones.at(-1)}
          onPress={() => setSelectedStep(milestone)}
        >
          {actionableSteps.includes(milestone) && <StepButtons milestone={milestone} />}
        </TimelineRow>
      ))}
      {selectedStep && <MilestoneSheet milestone={selectedStep} close={() => setSelectedStep(null)} />}
    </Card>
  );
}

function CollapsedSteps({ steps, onPress }: { steps: MilestoneRead[]; onPress: () => void }) {
  const { t } = useTranslation();
  const lastStep = steps.filter(({ completedDate }) => completedDate !== null).at(-1);
  return (
    <TimelineRow
      marker="completed"
      title={t('followUp.earlierSteps', { count: steps.length })}
      details={lastStep ? [t('followUp.lastStep', { name: getStepName(lastStep), date: lastStep.completedDate })] : []}
      trailing={<Icon name="chevron-down" size={20} color="secondary" />}
      onPress={onPress}
    />
  );
}

function StepDate({ milestone }: { milestone: MilestoneRead }) {
  const { status, dueInDays, completedDate, plannedDate } = milestone;
  if (status === 'skipped') return null;
  if (dueInDays !== null && isDue(milestone)) return <StatusTag {...describeDueDays(dueInDays)} />;
  return <Text variant="secondary">{formatDate(completedDate ?? plannedDate)}</Text>;
}

function StepButtons({ milestone }: { milestone: MilestoneRead }) {
  const { t } = useTranslation();
  const { complete } = useMilestoneActions(milestone);
  const rescheduleSheet = useDisclosure();
  const { allowedActions } = milestone;
  if (!allowedActions.includes('reschedule')) return null;
  return (
    <Row wrap>
      {allowedActions.includes('complete') && (
        <Button
          compact
          grow
          label={t('followUp.markDone')}
          isLoading={complete.isPending}
          onPress={() => complete.run({})}
        />
      )}
      <Button compact grow variant="outline" label={t('followUp.reschedule')} onPress={rescheduleSheet.open} />
      {rescheduleSheet.isOpen && <RescheduleSheet milestone={milestone} close={rescheduleSheet.close} />}
    </Row>
  );
}

function getMarkerKind({ status, dueInDays }: MilestoneRead, isUpcoming: boolean): MarkerKind {
  if (status !== 'open') return status;
  if (dueInDays !== null && dueInDays < 0) return 'overdue';
  return isUpcoming ? 'next' : 'later';
}

function listDetails(milestone: MilestoneRead, context: TimelineProps): string[] {
  const { status, baselineDate, plannedDate, rescheduleReason, note } = milestone;
  const isMoved = status === 'open' && rescheduleReason !== '' && baselineDate !== plannedDate;
  const movedText = isMoved ? t('followUp.movedFrom', { date: baselineDate, reason: rescheduleReason }) : '';
  return [describeProgress(milestone, context), movedText, note].filter(Boolean);
}

function describeProgress(milestone: MilestoneRead, { order, tracking }: TimelineProps): string {
  const { code, status, owner, plannedDate } = milestone;
  if (status === 'skipped') return t('followUp.skipped');
  const isPacking = code === 'packing_completed' && status === 'open' && tracking.finishedQty > 0;
  const packedText =
    isPacking && t('followUp.packedPieces', { finishedQty: tracking.finishedQty, totalQty: order.totalQty });
  if (isDue(milestone)) return joinDetails(t('followUp.planned', { date: plannedDate }), owner.name, packedText);
  const hasFabric = order.bom.some(({ material }) => material.kind === 'fabric');
  return packedText || (describeAutomation(milestone, hasFabric) ?? owner.name);
}
