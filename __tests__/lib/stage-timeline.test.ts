import { buildStageTimeline } from '@/lib/stage-timeline';
import type { OrderRead } from '@/services/generated';

import { buildOrder } from '../fixtures/orders';

function buildSteps(overrides: Partial<OrderRead>) {
  return buildStageTimeline(buildOrder(overrides));
}

describe('buildStageTimeline', () => {
  it('marks the stages around the current one', () => {
    const states = buildSteps({ stage: 'in_production' }).map((step) => step.state);

    expect(states).toEqual(['done', 'done', 'current', 'upcoming', 'upcoming']);
  });

  it('shows a pending approval in place of the confirmation', () => {
    expect(buildSteps({ stage: 'pending_approval' })[1]).toMatchObject({ stage: 'pending_approval', state: 'current' });
  });

  it('marks the last stage of a closed order as done', () => {
    expect(buildSteps({ stage: 'closed' }).at(-1)?.state).toBe('done');
  });

  it('lists only the stages that a cancelled order reached', () => {
    expect(buildSteps({ stage: 'cancelled' }).map((step) => step.stage)).toEqual(['draft', 'confirmed', 'cancelled']);
  });
});
