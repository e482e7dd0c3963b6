import { screen, waitFor } from '@testing-library/react-native';

import { OrderFollowUpTab } from '@/components/follow-up/OrderFollowUpTab';
import { OrderRiskBanner } from '@/components/follow-up/OrderRiskBanner';
import type { OrderTracking } from '@/services/generated';

import {
  buildCompletedMilestone,
  buildLateForecastRisk,
  buildMilestone,
  buildShortageRisk,
  buildTracking,
} from '../../fixtures/follow-up';
import { buildOrder } from '../../fixtures/orders';
import { api, currentRoute, fillField, pressButton, pressText, renderWithProviders } from '../../support/render';

const order = buildOrder({ id: 'order-1', stage: 'confirmed' });

describe('OrderFollowUpTab', () => {
  function renderTab(tracking: Partial<OrderTracking> = {}) {
    api.respond('GET /orders/{id}/tracking', buildTracking(tracking));
    return renderWithProviders(<OrderFollowUpTab order={order} />);
  }

  it('explains that an unconfirmed order has no steps', async () => {
    await renderTab({ milestones: [] });

    expect(await screen.findByText('No follow-up steps')).toBeOnTheScreen();
  });

  it('shows a late forecast with its cause', async () => {
    await renderTab({ forecastShipDate: '2090-03-17', delayDays: 2, risks: [buildLateForecastRisk()] });

    expect(await screen.findByText('17 Mar 2090 · +2 days')).toBeOnTheScreen();
    expect(screen.getByText('Inline inspection is 2 days late')).toBeOnTheScreen();
  });

  it('expands the earlier steps', async () => {
    const codes = ['order_confirmed', 'lab_dip_approved', 'cutting_started', 'sewing_started'] as const;
    await renderTab({ milestones: [...codes.map((code) => buildCompletedMilestone({ code })), buildMilestone()] });
    await screen.findByText('Cutting starts');
    expect(screen.queryByText('Order confirmed')).toBeNull();

    await pressText('2 earlier steps');

    expect(screen.getByText('Order confirmed')).toBeOnTheScreen();
  });

  it('completes the due step with one tap', async () => {
    api.respond('POST /milestones/{id}/complete', buildCompletedMilestone());
    await renderTab();

    await pressButton('Mark done');

    expect(await screen.findByText('Done: Inline inspection')).toBeOnTheScreen();
  });

  it('refuses to reschedule without a reason', async () => {
    await renderTab();
    await pressButton('Reschedule');
    await pressButton('+3 days');

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(api.getRequests('POST /milestones/{id}/reschedule')).toEqual([]);
  });

  it('reschedules from the planned date with a shortcut', async () => {
    api.respond('POST /milestones/{id}/reschedule', buildMilestone());
    await renderTab();
    await pressButton('Reschedule');
    await pressButton('+3 days');
    await fillField('Reason', 'Inspector is away');

    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('POST /milestones/{id}/reschedule')[0]?.body).toEqual({
        plannedDate: '2090-02-22',
        reason: 'Inspector is away',
      }),
    );
  });

  it('leaves the owner out of an edit that changes only the note', async () => {
    api.respond('PATCH /milestones/{id}', buildMilestone());
    await renderTab();
    await pressText('Inline inspection');
    await pressText('Change owner or note');
    await fillField('Notes', 'AQL 2.5');

    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('PATCH /milestones/{id}')[0]?.body).toEqual({ version: 1, note: 'AQL 2.5' }),
    );
  });

  it('shows no buttons to a user who may only read', async () => {
    await renderTab({ canAddMilestone: false, milestones: [buildMilestone({ allowedActions: [] })] });
    await screen.findByText('Inline inspection');

    expect(screen.queryByText(/Mark done|Reschedule|Add a step/)).toBeNull();
  });

  it('opens the status report', async () => {
    await renderTab();

    await pressButton('Share status report');

    expect(currentRoute.pathname).toBe('/orders/order-1/status-report');
  });
});

describe('OrderRiskBanner', () => {
  function renderBanner(risks: OrderTracking['risks']) {
    api.respond('GET /orders/{id}/tracking', buildTracking({ risks }));
    return renderWithProviders(<OrderRiskBanner order={order} />);
  }

  it('opens the Materials tab for a shortage', async () => {
    await renderBanner([buildShortageRisk()]);

    await pressButton('At least 1,200 m short: Cotton piqué');

    expect(currentRoute.params).toMatchObject({ tab: 'materials' });
  });

  it('opens the purchase order that delays the forecast', async () => {
    await renderBanner([buildLateForecastRisk({ purchaseOrderId: 'po-1', poNo: 'PO-0031' })]);

    await pressButton('Fabric on PO-0031 is expected 2 days late');

    expect(currentRoute.pathname).toBe('/purchase-orders/po-1');
  });

  it('reveals the rest of a long list of risks', async () => {
    await renderBanner(['A', 'B', 'C', 'D', 'E'].map((materialName) => buildShortageRisk({ materialName })));

    await pressButton('2 more');

    expect(screen.getAllByText(/^At least/)).toHaveLength(5);
  });
});
