import { screen, waitFor } from '@testing-library/react-native';

import PurchaseOrderScreen from '@/app/(main)/purchase-orders/[id]';
import EditPurchaseOrderScreen from '@/app/(main)/purchase-orders/[id]/edit';
import ReceivePurchaseOrderScreen from '@/app/(main)/purchase-orders/[id]/receive';
import NewPurchaseOrderScreen from '@/app/(main)/purchase-orders/new';
import { buildPage } from '@/dev/fakes/api';
import type { PurchaseOrderRead } from '@/services/generated';

import { buildMaterial } from '../fixtures/base-data';
import { buildDeposit } from '../fixtures/finance';
import { buildPurchaseLine, buildPurchaseOrder, buildPurchaseReceipt } from '../fixtures/purchasing';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';

function renderPurchaseOrder(Screen: React.ComponentType, overrides: Partial<PurchaseOrderRead> = {}) {
  api.respond('GET /purchase-orders/{id}', buildPurchaseOrder(overrides));
  return renderScreen(Screen, { params: { id: 'purchase-order-1' }, role: 'buyer' });
}

describe('purchase order', () => {
  it('shows no action that the server does not allow', async () => {
    await renderPurchaseOrder(PurchaseOrderScreen, { allowedActions: [] });

    await screen.findByText('Keqiao Mill');

    expect(screen.queryByRole('button', { name: /Submit|Edit|Receive$|More actions/ })).toBeNull();
  });

  it('lists its payments for the accountant', async () => {
    api.respond('GET /purchase-orders/{id}', buildPurchaseOrder({ status: 'ordered', orderedDate: '2027-01-05' }));
    api.respond('GET /ledger-entries', buildPage([buildDeposit({ kind: 'cash_out', entryNo: 'PAY-0001' })]));

    await renderScreen(PurchaseOrderScreen, { params: { id: 'purchase-order-1' }, role: 'finance' });

    expect(await screen.findByText('PAY-0001')).toBeOnTheScreen();
  });

  it('requests no ledger entries for a buyer', async () => {
    await renderPurchaseOrder(PurchaseOrderScreen, { status: 'ordered', orderedDate: '2027-01-05' });

    await screen.findByText('Keqiao Mill');

    expect(api.getRequests('GET /ledger-entries')).toEqual([]);
  });

  it('says that a submitted purchase order awaits approval', async () => {
    api.respond('POST /purchase-orders/{id}/submit', buildPurchaseOrder({ status: 'pending_approval' }));
    await renderPurchaseOrder(PurchaseOrderScreen, { needsApproval: true, allowedActions: ['submit'] });

    await pressButton('Submit for approval');

    expect(await screen.findByText('PO-0001 is waiting for approval')).toBeOnTheScreen();
  });

  it('opens the no-approver screen when the server answers no_approver', async () => {
    api.reject('POST /purchase-orders/{id}/submit', 422, 'no_approver');
    await renderPurchaseOrder(PurchaseOrderScreen, { allowedActions: ['submit'] });

    await pressButton('Submit');

    await waitFor(() => expect(currentRoute.pathname).toBe('/approvals/no-approver'));
  });

  it('warns about a draft line without a price', async () => {
    await renderPurchaseOrder(PurchaseOrderScreen, { lines: [buildPurchaseLine({ price: '0' })] });

    expect(await screen.findByText('1 line has no price')).toBeOnTheScreen();
  });

  it('says how late an overdue delivery is', async () => {
    await renderPurchaseOrder(PurchaseOrderScreen, { status: 'ordered', expectedDate: '2027-01-07', overdueDays: 3 });

    expect(await screen.findByText('Delivery is 3 days late')).toBeOnTheScreen();
  });

  it('opens an order that it serves', async () => {
    const orders = [
      {
        id: 'order-1',
        orderNo: 'SO-0001',
        customerName: 'Nordvik',
        stage: 'confirmed',
        shipDate: '2027-03-15',
      } as const,
    ];
    await renderPurchaseOrder(PurchaseOrderScreen, { orders });

    await pressText('Nordvik');

    expect(currentRoute.pathname).toBe('/orders/order-1');
  });

  it('changes the expected date with the version that it read', async () => {
    api.respond('PATCH /purchase-orders/{id}', buildPurchaseOrder());
    await renderPurchaseOrder(PurchaseOrderScreen, { status: 'ordered', version: 2, allowedActions: ['reschedule'] });

    await pressButton('Change date');
    await pressButton('In 7 days');

    expect(api.getRequests('PATCH /purchase-orders/{id}')[0]?.body).toEqual({
      version: 2,
      expectedDate: expect.any(String),
    });
  });

  it('cancels with a reason', async () => {
    api.respond('POST /purchase-orders/{id}/cancel', buildPurchaseOrder({ status: 'cancelled' }));
    await renderPurchaseOrder(PurchaseOrderScreen, { allowedActions: ['cancel'] });

    await pressButton('More actions');
    await pressText('Cancel purchase order');
    await fillField('Reason', 'Mill is full');
    await pressButton('Cancel purchase order');

    expect(api.getRequests('POST /purchase-orders/{id}/cancel')[0]?.body).toEqual({ reason: 'Mill is full' });
  });

  it('keeps the reversal sheet open when the goods have left stock', async () => {
    const params = { materialName: 'Cotton jersey', onHand: '0', unit: 'm' };
    api.reject('POST /purchase-receipts/{id}/reverse', 422, 'not_enough_stock', { params });
    await renderPurchaseOrder(PurchaseOrderScreen, {
      receipts: [buildPurchaseReceipt()],
      allowedActions: ['reverse_receipt'],
    });

    await pressButton('Reverse');
    await fillField('Reason', 'Wrong lot');
    await pressButton('Reverse receipt');

    expect(await screen.findByText(/Not enough stock/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
  });
});

describe('purchase order form', () => {
  it('requires a material', async () => {
    await renderScreen(NewPurchaseOrderScreen);

    await pressButton('Save');

    expect(await screen.findByText('Add at least one material.')).toBeOnTheScreen();
  });

  it("starts from the material's supplier and purchase price", async () => {
    api.respond('GET /materials', buildPage([buildMaterial({ supplierId: 'supplier-1', purchasePrice: '18.50' })]));
    api.respond('POST /purchase-orders', buildPurchaseOrder(), 201);
    await renderScreen(NewPurchaseOrderScreen);

    await pressButton('Add material');
    await pressText('Cotton piqué');
    await fillField('Quantity, Cotton piqué', '200');
    await pressButton('Save');

    await waitFor(() => expect(currentRoute.pathname).toBe('/purchase-orders/purchase-order-1'));
    expect(api.getRequests('POST /purchase-orders')[0]?.body).toMatchObject({
      supplierId: 'supplier-1',
      lines: [{ materialId: 'material-1', qty: '200', price: '18.5' }],
    });
  });

  it('updates the total as a quantity is typed', async () => {
    await renderPurchaseOrder(EditPurchaseOrderScreen);

    await fillField('Quantity, Cotton jersey', '250');

    expect(screen.getByText('CNY 2,500.00')).toBeOnTheScreen();
  });

  it('shows the error of a stale version', async () => {
    api.reject('PATCH /purchase-orders/{id}', 409, 'stale_version');
    await renderPurchaseOrder(EditPurchaseOrderScreen);

    await pressButton('Save');

    expect(await screen.findByText(/Someone else has changed this record/)).toBeOnTheScreen();
  });

  it('names the roles that may create one', async () => {
    await renderScreen(NewPurchaseOrderScreen, { role: 'sales' });

    expect(screen.getByText('Available to: Administrator, Buyer.')).toBeOnTheScreen();
  });
});

describe('receipt form', () => {
  const RECEIPT_ROUTE = 'POST /purchase-orders/{id}/receipts';
  const lines = [
    buildPurchaseLine({ receivedQty: '40', unreceivedQty: '60', receivableQty: '70' }),
    buildPurchaseLine({ materialId: 'material-2', materialName: 'Rib' }),
  ];

  async function renderReceiptForm() {
    api.respond(RECEIPT_ROUTE, buildPurchaseOrder(), 201);
    await renderPurchaseOrder(ReceivePurchaseOrderScreen, { status: 'partly_received', lines });
  }

  it('receives the outstanding quantities and leaves out a blank line', async () => {
    await renderReceiptForm();

    await fillField('Rib', '');
    await pressButton('Receive into stock');

    expect(api.getRequests(RECEIPT_ROUTE)[0]?.body).toMatchObject({ lines: [{ materialId: 'material-1', qty: '60' }] });
  });

  it('refuses more than the over-receipt allowance', async () => {
    await renderReceiptForm();

    await fillField('Cotton jersey', '71');
    await pressButton('Receive into stock');

    expect(await screen.findByText('Enter at most 70.')).toBeOnTheScreen();
  });

  it('requires at least one quantity', async () => {
    await renderReceiptForm();

    await pressButton('Clear all');
    await pressButton('Receive into stock');

    expect(await screen.findByText('Enter the quantity of at least one material.')).toBeOnTheScreen();
  });

  it('queues a receipt while offline and sends it on reconnect', async () => {
    await renderReceiptForm();
    await screen.findByLabelText('Rib');
    await setOnline(false);
    await pressButton('Receive into stock');
    expect(api.getRequests(RECEIPT_ROUTE)).toHaveLength(0);

    await setOnline(true);

    await waitFor(() => expect(api.getRequests(RECEIPT_ROUTE)).toHaveLength(1));
  });
});
