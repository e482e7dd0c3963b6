import { screen, waitFor } from '@testing-library/react-native';

import OrderListScreen from '@/app/(main)/(tabs)/orders';

import { buildParty } from '../fixtures/base-data';
import { buildLateForecastRisk, buildOrderList, buildOrderListItem, buildShortageRisk } from '../fixtures/follow-up';
import { api, currentRoute, pressButton, pressText, renderScreen } from '../support/render';

function getLastOrderQuery() {
  return api.getRequests('GET /orders').at(-1)?.query;
}

describe('order list', () => {
  it('shows the amount, progress and next step of an order that is on track', async () => {
    api.respond('GET /orders', buildOrderList([buildOrderListItem()]));
    await renderScreen(OrderListScreen);

    for (const text of ['1 order · 6,000 pcs', 'USD 51,000.00', '40%', 'Next: Inline inspection', 'On track']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('opens an order from its card', async () => {
    api.respond('GET /orders', buildOrderList([buildOrderListItem()]));
    await renderScreen(OrderListScreen);

    await pressText('Nordvik Apparel');

    expect(currentRoute.pathname).toBe('/orders/order-1');
  });

  it('widens an empty list of open orders to every stage', async () => {
    api.respond('GET /orders', buildOrderList([]));
    await renderScreen(OrderListScreen);

    await pressButton('Show shipped and closed orders too');

    await waitFor(() => expect(getLastOrderQuery()).not.toHaveProperty('stage'));
  });

  it('offers a warehouse clerk neither a new order nor the sales plan', async () => {
    api.respond('GET /orders', buildOrderList([buildOrderListItem({ totalAmount: null })]));
    await renderScreen(OrderListScreen, { role: 'warehouse' });
    await screen.findByText('Nordvik Apparel');

    await pressButton('More actions');

    expect(await screen.findByText('Export to Excel')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /New order|Sales plan/ })).toBeNull();
  });

  it('lists the causes under the "At risk" filter', async () => {
    const risks = [buildLateForecastRisk(), buildShortageRisk()];
    api.respond('GET /orders', buildOrderList([buildOrderListItem({ risks })]));
    await renderScreen(OrderListScreen);

    await pressButton('At risk');

    expect(await screen.findByText(/Inline inspection is 2 days late\s+At least 1,200 m short/)).toBeOnTheScreen();
    expect(getLastOrderQuery()).toMatchObject({ atRisk: 'true' });
  });

  it('filters by the customer in the route', async () => {
    api.respond('GET /orders', buildOrderList([]));
    api.respond('GET /parties/{id}', buildParty({ name: 'Maison Arlet' }));
    await renderScreen(OrderListScreen, { params: { customerId: 'party-1' } });

    expect(await screen.findByRole('button', { name: 'Maison Arlet' })).toBeOnTheScreen();
    expect(getLastOrderQuery()).toMatchObject({ customerId: 'party-1' });
  });

  it('restores the list with "Clear filters"', async () => {
    api.respond('GET /orders', ({ query }) => buildOrderList(query.atRisk === 'true' ? [] : [buildOrderListItem()]));
    await renderScreen(OrderListScreen, { params: { atRisk: 'true' } });

    await pressButton('Clear filters');

    expect(await screen.findByText('Nordvik Apparel')).toBeOnTheScreen();
  });

  it('offers to enter an order when none is open', async () => {
    api.respond('GET /orders', buildOrderList([]));
    await renderScreen(OrderListScreen);

    await screen.findByText('No open orders');
    await pressButton('New order');

    expect(currentRoute.pathname).toBe('/orders/new');
  });

  it('reverses the sort order', async () => {
    api.respond('GET /orders', buildOrderList([buildOrderListItem()]));
    await renderScreen(OrderListScreen);

    await pressText('Earliest ship date first');

    await waitFor(() => expect(getLastOrderQuery()).toMatchObject({ descending: 'true' }));
  });

  it('offers a retry when loading fails', async () => {
    api.timeOut('GET /orders');
    await renderScreen(OrderListScreen);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
