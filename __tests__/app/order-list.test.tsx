import { screen, waitFor } from '@testing-library/react-native';

import OrderListScreen from '@/app/(main)/(tabs)/orders';
import SearchScreen from '@/app/(main)/search';

import { buildParty } from '../fixtures/base-data';
import {
  buildLateForecastRisk,
  buildOrderList,
  buildOrderListItem,
  buildSearchResults,
  buildShortageRisk,
  ORDER_REFERENCE,
} from '../fixtures/follow-up';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen } from '../support/render';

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

describe('search', () => {
  it('sends no request until the user types', async () => {
    await renderScreen(SearchScreen);

    expect(screen.getByText('Find any record')).toBeOnTheScreen();
    expect(api.getRequests('GET /search')).toEqual([]);
  });

  it('opens an order found by its customer PO number', async () => {
    api.respond('GET /search', buildSearchResults({ orders: [{ ...ORDER_REFERENCE, customerPoNo: '45001' }] }));
    await renderScreen(SearchScreen);

    await fillField('Search', '45001');
    await pressText(/PO 45001/);

    expect(currentRoute.pathname).toBe('/orders/order-1');
  });

  it('reveals further matches with "Show more"', async () => {
    const samples = ['A1', 'A2', 'A3', 'A4', 'A5'].map((id) => ({ id, styleNo: id, name: 'Polo', coverPhotoId: null }));
    api.respond('GET /search', buildSearchResults({ samples }));
    await renderScreen(SearchScreen);
    await fillField('Search', 'A');
    await screen.findByText('A4');
    expect(screen.queryByText('A5')).toBeNull();

    await pressText('Show more');

    expect(screen.getByText('A5')).toBeOnTheScreen();
  });

  it('shows "No results" when nothing matches', async () => {
    api.respond('GET /search', buildSearchResults());
    await renderScreen(SearchScreen);

    await fillField('Search', 'zzz');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
