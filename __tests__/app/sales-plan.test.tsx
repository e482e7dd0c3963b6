import { screen } from '@testing-library/react-native';

import SalesPlanScreen from '@/app/(main)/sales-plan';
import SalesTargetsScreen from '@/app/(main)/sales-plan/targets';
import { buildPage } from '@/dev/fakes/api';
import type { PlanFigures, SalesPlanRead } from '@/services/generated';

import { api, currentRoute, fillField, pressButton, pressText, renderScreen } from '../support/render';

const ZERO_FIGURES: PlanFigures = {
  targetAmount: '0',
  bookedAmount: '0',
  shippedAmount: '0',
  targetQty: null,
  bookedQty: 0,
  shippedQty: 0,
};
const MARCH_FIGURES = { ...ZERO_FIGURES, targetAmount: '1800000', bookedAmount: '1620000', bookedQty: 6000 };
const params = { period: '2027-03' };

function buildPlan(march: PlanFigures): SalesPlanRead {
  const months = Array.from({ length: 12 }, (_, index) => ({
    ...(index === 2 ? march : ZERO_FIGURES),
    period: `2027-${String(index + 1).padStart(2, '0')}`,
  }));
  return { year: 2027, scopeName: null, total: march, months };
}

it('shows how much of the month is booked and what is left', async () => {
  api.respond('GET /sales-plan', buildPlan(MARCH_FIGURES));
  await renderScreen(SalesPlanScreen, { params });

  expect(await screen.findByText('90% booked')).toBeOnTheScreen();
  expect(screen.getByText('180,000')).toBeOnTheScreen();
});

it('opens an order of the month', async () => {
  const order = { id: 'order-1', orderNo: 'SO-0014', customerName: 'Nordvik', shipDate: '2027-03-15', totalQty: 6000 };
  api.respond('GET /sales-plan', buildPlan(MARCH_FIGURES));
  api.respond('GET /sales-plan/orders', buildPage([{ ...order, baseAmount: '362100' }]));
  await renderScreen(SalesPlanScreen, { params });

  await pressText('Nordvik');

  expect(currentRoute.pathname).toBe('/orders/order-1');
});

it('offers a merchandiser no way to set targets', async () => {
  api.respond('GET /sales-plan', buildPlan(ZERO_FIGURES));
  await renderScreen(SalesPlanScreen, { params, role: 'sales' });

  await screen.findByText('No plan for 2027 yet');

  expect(screen.queryByRole('button', { name: 'Set targets' })).toBeNull();
});

it('names the roles that have the plan', async () => {
  await renderScreen(SalesPlanScreen, { role: 'warehouse' });

  expect(screen.getByText(/Administrator, Merchandiser, Accountant/)).toBeOnTheScreen();
});

it('saves the months that have a target in one request', async () => {
  api.respond('GET /sales-plan', buildPlan(MARCH_FIGURES));
  api.respond('PUT /sales-targets', {}, 204);
  await renderScreen(SalesTargetsScreen, { params });

  await fillField('January amount', '500000');
  await fillField('January pieces', '9000');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(api.getRequests('PUT /sales-targets')[0]?.body).toEqual({
    year: 2027,
    targets: [
      { period: '2027-01', amount: '500000', qty: 9000 },
      { period: '2027-03', amount: '1800000', qty: null },
    ],
  });
});
