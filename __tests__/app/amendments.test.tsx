import { screen } from '@testing-library/react-native';

import AmendOrderScreen from '@/app/(main)/orders/[id]/amend';
import AmendmentHistoryScreen from '@/app/(main)/orders/[id]/amendments';
import { buildPage } from '@/dev/fakes/api';

import { buildAmendment, buildOrder, buildOrderLine } from '../fixtures/orders';
import { api, currentRoute, fillField, pressButton, renderScreen } from '../support/render';

const ORDER_PARAMS = { params: { id: 'order-1' } };

beforeEach(() => api.respond('GET /orders/{id}', buildOrder()));

describe('amendments', () => {
  it('requires a reason', async () => {
    await renderScreen(AmendOrderScreen, ORDER_PARAMS);

    await pressButton('Amend');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('marks a cell that drops below its shipped pieces', async () => {
    api.respond('GET /orders/{id}', buildOrder({ lines: [buildOrderLine({ shippedQty: 300 })] }));
    await renderScreen(AmendOrderScreen, ORDER_PARAMS);

    for (const name of ['Navy S', '2', '00']) await pressButton(name);

    expect(screen.getByText('≥ 300')).toBeOnTheScreen();
  });

  it('says beforehand that a changed total needs approval', async () => {
    await renderScreen(AmendOrderScreen, ORDER_PARAMS);

    for (const name of ['Navy S', '6', '00']) await pressButton(name);

    expect(screen.getByText(/This needs approval/)).toBeOnTheScreen();
  });

  it('sends every line with the change', async () => {
    api.respond('POST /orders/{id}/amendments', buildAmendment());
    await renderScreen(AmendOrderScreen, ORDER_PARAMS);

    await fillField('Reason', 'Two more stores');
    for (const name of ['Navy S', '6', '00', 'Amend']) await pressButton(name);

    await screen.findByText('The order is amended');
    expect(api.getRequests('POST /orders/{id}/amendments')[0]?.body).toMatchObject({
      version: 1,
      lines: [{ qty: 600 }, { qty: 500 }, { qty: 500 }, { qty: 500 }],
    });
  });

  it('lists old and new values in the history', async () => {
    api.respond('GET /orders/{id}/amendments', buildPage([buildAmendment()]));
    await renderScreen(AmendmentHistoryScreen, ORDER_PARAMS);

    expect(await screen.findByLabelText('From 500 to 600')).toBeOnTheScreen();
  });

  it('offers to amend when the history is empty', async () => {
    api.respond('GET /orders/{id}/amendments', buildPage([]));
    await renderScreen(AmendmentHistoryScreen, ORDER_PARAMS);

    await pressButton('Amend order');

    expect(currentRoute.pathname).toBe('/orders/order-1/amend');
  });
});
