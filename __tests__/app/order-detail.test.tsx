import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import OrderScreen from '@/app/(main)/orders/[id]';
import { buildPage } from '@/dev/fakes/api';
import { generateRecordId } from '@/lib/ids';
import type { OrderOpenItems, OrderRead, Role } from '@/services/generated';

import { buildTracking } from '../fixtures/follow-up';
import { buildOrder, buildOrderLine } from '../fixtures/orders';
import { buildShipment, buildShipmentActivity } from '../fixtures/shipments';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';

const NO_OPEN_ITEMS: OrderOpenItems = { purchaseOrders: [], issuedMaterials: [], receivables: [], deposits: [] };

function renderOrder(overrides: Partial<OrderRead> = {}, tab = 'overview', role: Role = 'admin') {
  api.respond('GET /orders/{id}', buildOrder(overrides));
  return renderScreen(OrderScreen, { params: { id: 'order-1', tab }, role });
}

beforeEach(() => {
  api.respond('GET /orders/{id}/tracking', buildTracking());
  api.respond('GET /orders/{id}/open-items', NO_OPEN_ITEMS);
  api.respond('GET /orders/{id}/activity', buildPage([buildShipmentActivity()]));
  api.respond('POST /orders/{id}/advance', buildOrder());
});

describe('overview', () => {
  it('shows the production progress from tracking', async () => {
    api.respond('GET /orders/{id}/tracking', buildTracking({ progressPct: '40.0' }));
    await renderOrder();

    expect(await screen.findByRole('progressbar', { name: 'Production', value: { now: 40 } })).toBeOnTheScreen();
  });

  it('offers a retry when tracking fails', async () => {
    api.timeOut('GET /orders/{id}/tracking');
    await renderOrder();

    expect(await screen.findByRole('button', { name: /Progress could not be loaded/ })).toBeOnTheScreen();
  });

  it('leads with the quantity when prices are withheld', async () => {
    const lines = [buildOrderLine({ unitPrice: null })];
    await renderOrder({ totalAmount: null, baseAmount: null, depositPct: null, lines }, 'overview', 'warehouse');

    await screen.findByText('Order quantity');

    expect(screen.queryByText(/USD/)).toBeNull();
  });

  it('lists a size that has its own price', async () => {
    const lines = [
      buildOrderLine(),
      buildOrderLine({ colour: 'White' }),
      buildOrderLine({ size: 'M', unitPrice: '9' }),
    ];
    await renderOrder({ lines });

    expect(await screen.findByText('USD 9.00 / pc')).toBeOnTheScreen();
  });

  it('opens the amendment that awaits approval', async () => {
    await renderOrder({ pendingAmendmentId: 'amendment-1', amendmentCount: 1 });

    await pressText('An amendment is waiting for approval');

    expect(currentRoute.pathname).toBe('/orders/order-1/amendments');
  });
});

describe('order actions', () => {
  async function submitDraft() {
    await renderOrder({ stage: 'draft', confirmedDate: null, allowedActions: ['edit', 'submit'] });
    await pressButton('Submit');
    const dialog = within(await screen.findByLabelText('Submit SO-0001?'));
    await act(async () => fireEvent.press(dialog.getByRole('button', { name: 'Submit' })));
  }

  it('says when a submitted order needs approval', async () => {
    api.respond('POST /orders/{id}/submit', buildOrder({ stage: 'pending_approval' }));

    await submitDraft();

    expect(await screen.findByText('SO-0001 was sent for approval')).toBeOnTheScreen();
  });

  it('offers to find an approver when there is none', async () => {
    api.reject('POST /orders/{id}/submit', 422, 'no_approver');

    await submitDraft();

    await waitFor(() => expect(currentRoute.pathname).toBe('/approvals/no-approver'));
  });

  it('cancels with the reason', async () => {
    await renderOrder();

    await pressButton('More actions');
    await pressText('Cancel order');
    await fillField('Reason', 'Style dropped');
    await pressButton('Cancel order');

    await screen.findByText('SO-0001 is cancelled');
    expect(api.getRequests('POST /orders/{id}/advance')[0]?.body).toEqual({
      toStage: 'cancelled',
      reason: 'Style dropped',
    });
  });

  it('lists an unpaid receivable before closing', async () => {
    const receivables = [{ id: 'entry-1', entryNo: 'AR-0001', currency: 'USD', amount: '3400.00' }];
    api.respond('GET /orders/{id}/open-items', { ...NO_OPEN_ITEMS, receivables });
    await renderOrder({ stage: 'shipped', allowedActions: ['close'] });

    await pressButton('Close order');

    expect(await screen.findByText('Unpaid receivable · AR-0001')).toBeOnTheScreen();
  });
});

describe('shipping tab', () => {
  it('opens a shipment', async () => {
    api.respond('GET /orders/{id}/tracking', buildTracking({ shipments: [buildShipment()] }));
    await renderOrder({}, 'shipping');

    await pressText('SH-0001 · 400 pcs');

    expect(currentRoute.pathname).toBe('/shipments/shipment-1');
  });

  it('says that a draft must be confirmed first', async () => {
    await renderOrder({ stage: 'draft', confirmedDate: null, allowedActions: [] }, 'shipping');

    expect(await screen.findByText('Shipments can be recorded once the order is confirmed.')).toBeOnTheScreen();
  });
});

describe('activity tab', () => {
  it('opens the record that an entry refers to', async () => {
    await renderOrder({}, 'activity');

    await pressText('Shipped 400 pcs as SH-0001');

    expect(currentRoute.pathname).toBe('/shipments/shipment-1');
  });

  it('clears the field once the comment is sent', async () => {
    api.respond('POST /orders/{id}/comments', buildShipmentActivity({ code: 'comment' }));
    await renderOrder({}, 'activity');

    await fillField('Comment', 'Lab dip sent');
    await pressButton('Send');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled());
    expect(api.getRequests('POST /orders/{id}/comments')[0]?.body).toMatchObject({ text: 'Lab dip sent' });
  });

  it('shows a comment that was written offline as pending', async () => {
    // The queue recognises references by their UUID format.
    await renderOrder({ id: generateRecordId() }, 'activity');
    await screen.findByText('Shipped 400 pcs as SH-0001');
    await setOnline(false);

    await fillField('Comment', 'Lab dip sent');
    await pressButton('Send');

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });

  it('keeps an unsent comment while another tab is open', async () => {
    await renderOrder({ id: 'order-2' }, 'activity');
    await fillField('Comment', 'Ask about hangers');

    await pressText('Shipping');
    await pressText('Activity');

    expect(await screen.findByDisplayValue('Ask about hangers')).toBeOnTheScreen();
  });
});
