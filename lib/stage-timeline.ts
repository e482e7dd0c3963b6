import type { OrderRead, OrderStage } from '@/services/generated';

export interface TimelineStep {
  stage: OrderStage;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
  date: string | null;
}

type StageDates = Pick<
  OrderRead,
  'stage' | 'orderDate' | 'confirmedDate' | 'productionDate' | 'shippedDate' | 'endedDate'
>;

/** The stages of `order` from draft to closed. A cancelled order lists only those that it reached. */
export function buildStageTimeline(order: StageDates): TimelineStep[] {
  const steps: Omit<TimelineStep, 'state'>[] = [
    { stage: 'draft', date: order.orderDate },
    { stage: order.stage === 'pending_approval' ? 'pending_approval' : 'confirmed', date: order.confirmedDate },
    { stage: 'in_production', date: order.productionDate },
    { stage: 'shipped', date: order.shippedDate },
  ];
  if (order.stage === 'cancelled') {
    const reachedSteps = steps.filter((step) => step.date).map((step) => ({ ...step, state: 'done' as const }));
    return [...reachedSteps, { stage: 'cancelled', state: 'cancelled', date: order.endedDate }];
  }
  steps.push({ stage: 'closed', date: order.endedDate });
  const currentIndex = steps.findIndex((step) => step.stage === order.stage);
  return steps.map((step, index) => {
    if (index < currentIndex || order.stage === 'closed') return { ...step, state: 'done' };
    return { ...step, state: index === currentIndex ? 'current' : 'upcoming' };
  });
}
