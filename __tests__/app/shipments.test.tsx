import { screen } from '@testing-library/react-native';

import ShipmentScreen from '@/app/(main)/shipments/[id]';
import NewShipmentScreen from '@/app/(main)/shipments/new';
import type { OrderRead, ShipmentRead } from '@/services/generated';

import { buildOrder, buildOrderLine } from '../fixtures/orders';
import { buildShipment } from '../fixtures/shipments';
import { api, fillField, pressButton, pressText, renderScreen } from '../support/render';

describe('shipment form', () => {
  /** 400 of Navy S and 500 of Navy M remain, and 930 more may ship. */
  function renderForm(overrides?: Partial<OrderRead>) {
    const lines = [buildOrderLine({ shippedQty: 100 }), buildOrderLine({ size: 'M' })];
    const totals = { totalQty: 1000, shippedQty: 100, maxShippableQty: 1030 };
    api.respond('GET /orders/{id}', buildOrder({ colours: ['Navy'], lines, ...totals, ...overrides }));
    api.respond('POST /shipments', buildShipment());
    return renderScreen(NewShipmentScreen, { params: { orderId: 'order-1' } });
  }

  async function typeQuantity(cell: string, digits: string) {
    await pressButton(cell);
    for (const digit of digits) await pressButton(digit);
  }

  async function saveShipment() {
    await pressButton('Save');
    await screen.findByText('SH-0001 recorded');
    return api.getRequests('POST /shipments')[0]?.body;
  }

  it('ships what remains as the final shipment by default', async () => {
    await renderForm();

    expect(await saveShipment()).toMatchObject({
      isFinal: true,
      lines: [
        { size: 'S', qty: 400 },
        { size: 'M', qty: 500 },
      ],
    });
  });

  it('becomes partial when a quantity is lowered', async () => {
    await renderForm();

    await typeQuantity('Navy M', '20');

    expect(await saveShipment()).toMatchObject({ isFinal: false });
  });

  it('asks before a final shipment ends the order short', async () => {
    await renderForm();

    await typeQuantity('Navy M', '20');
    await pressButton('Final');
    await pressButton('Save');

    expect(await screen.findByText('End the order 480 pcs short?')).toBeOnTheScreen();
  });

  it('warns about one line above its tolerance', async () => {
    await renderForm();

    await typeQuantity('Navy M', '520');

    expect(screen.getByText('1 line is above its tolerance')).toBeOnTheScreen();
  });

  it('sends nothing when the total is above the tolerance', async () => {
    await renderForm();

    await typeQuantity('Navy M', '531');
    await pressButton('Save');

    expect(screen.getByText(/At most 930 more pcs can ship/)).toBeOnTheScreen();
    expect(api.getRequests('POST /shipments')).toEqual([]);
  });

  it('re-renders only the edited cell on a keystroke', async () => {
    await renderForm();
    await typeQuantity('Navy M', '2');
    const otherCellProps = screen.getByLabelText('Navy S').props;

    await pressButton('0');

    expect(screen.getByLabelText('Navy S').props).toBe(otherCellProps);
  });

  it('requires a quantity', async () => {
    await renderForm();

    await pressButton('Clear');
    await pressButton('Save');

    expect(await screen.findByText('Enter a quantity for at least one colour and size.')).toBeOnTheScreen();
  });

  it('explains that a shipped order takes no shipment', async () => {
    await renderForm({ stage: 'shipped', allowedActions: ['close'] });

    expect(await screen.findByText('This order cannot take a shipment')).toBeOnTheScreen();
  });
});

describe('shipment detail', () => {
  function renderShipment(overrides?: Partial<ShipmentRead>) {
    api.respond('GET /shipments/{id}', buildShipment(overrides));
    return renderScreen(ShipmentScreen, { params: { id: 'shipment-1' } });
  }

  it('voids with the reason', async () => {
    api.respond('POST /shipments/{id}/void', buildShipment());
    await renderShipment();

    await pressButton('Void');
    await fillField('Reason', 'Wrong order');
    await pressButton('Void shipment');

    await screen.findByText('SH-0001 voided');
    expect(api.getRequests('POST /shipments/{id}/void')[0]?.body).toEqual({ reason: 'Wrong order' });
  });

  it('shows why it was voided', async () => {
    await renderShipment({ voidedAt: '2027-01-09T01:30:00Z', voidedByName: 'Li Wei', voidReason: 'Wrong order' });

    expect(await screen.findByText('Wrong order')).toBeOnTheScreen();
  });

  it('names the lines that were above their tolerance', async () => {
    await renderShipment({ warnings: [{ code: 'line_above_tolerance', colour: 'Navy', size: 'S', excessQty: 7 }] });

    expect(await screen.findByText('Navy S +7')).toBeOnTheScreen();
  });

  it('adds the bill of lading number with the version that was read', async () => {
    api.respond('PATCH /shipments/{id}', buildShipment());
    await renderShipment({ version: 2 });

    await pressText('Edit');
    await fillField('Bill of lading no.', 'NGB001');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('PATCH /shipments/{id}')[0]?.body).toEqual({
      version: 2,
      vessel: '',
      billOfLadingNo: 'NGB001',
    });
  });
});
