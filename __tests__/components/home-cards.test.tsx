import { screen } from '@testing-library/react-native';

import { AtRiskCard } from '@/components/home/AtRiskCard';
import { DueStepsCard } from '@/components/home/DueStepsCard';

import {
  buildLateForecastRisk,
  buildMilestone,
  buildOrderList,
  buildOrderListItem,
  buildWorklist,
} from '../fixtures/follow-up';
import { api, pressText, renderWithProviders } from '../support/render';

describe('Home cards', () => {
  it('shows today’s step after a full page of overdue ones', async () => {
    const overdueSteps = ['a', 'b', 'c'].map((id) => buildMilestone({ id, code: 'balance_received', dueInDays: -9 }));
    api.respond('GET /milestones', ({ query }) =>
      buildWorklist(query.period === 'overdue' ? overdueSteps : [buildMilestone()]),
    );
    await renderWithProviders(<DueStepsCard />);

    expect(await screen.findByText('Due today')).toBeOnTheScreen();
    expect(screen.getAllByText('9 days late')).toHaveLength(3);
  });

  it('offers a retry when the steps fail to load', async () => {
    api.reject('GET /milestones', 500, 'internal_error');
    await renderWithProviders(<DueStepsCard />);
    await screen.findByText(/Could not load/);
    api.respond('GET /milestones', ({ query }) => buildWorklist(query.period === 'overdue' ? [] : [buildMilestone()]));

    await pressText(/Could not load/);

    expect(await screen.findByText('Due today')).toBeOnTheScreen();
  });

  it('names the cause of an order at risk in Chinese', async () => {
    api.respond('GET /orders', buildOrderList([buildOrderListItem({ risks: [buildLateForecastRisk()] })]));
    await renderWithProviders(<AtRiskCard />, { language: 'zh' });

    expect(await screen.findByText('中查延误 2 天')).toBeOnTheScreen();
  });
});
