import { screen, waitFor } from '@testing-library/react-native';

import SupplyScreen from '@/app/(main)/(tabs)/supply';
import StockItemScreen from '@/app/(main)/stock/[id]';
import AdjustStockScreen from '@/app/(main)/stock/adjust';
import IssueStockScreen from '@/app/(main)/stock/issue';
import IssueOrderScreen from '@/app/(main)/stock/issue-order';
import ReceiveStockScreen from '@/app/(main)/stock/receive';
import StockReportScreen from '@/app/(main)/stock/report';
import ReturnStockScreen from '@/app/(main)/stock/return';
import { buildPage } from '@/dev/fakes/api';
import type { OrderStockLine, Role, StockReport } from '@/services/generated';

import { buildMaterial } from '../fixtures/base-data';
import { buildPurchaseOrder } from '../fixtures/purchasing';
import { buildMovement, buildOrderStockLine, buildStockItem, ORDER_REFERENCE } from '../fixtures/stock';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';
import { expectRequestBodies } from '../support/requests';

const MATERIAL_PARAMS = { params: { materialId: 'material-1' } };

beforeEach(() => {
  api.respond('GET /materials/{id}', buildMaterial({ onHand: '120', safetyStock: '100', avgCost: '10' }));
  api.respond('GET /stock/{id}', buildStockItem());
  api.respond('GET /stock/summary', { materialCount: 1, lowStockCount: 1, stockValue: '900.00' });
  api.respond('GET /stock', buildPage([buildStockItem({ onHand: '90', isLowStock: true })]));
  api.respond('GET /stock-movements', buildPage([buildMovement()]));
});

function respondWithOrderStock(...lines: OrderStockLine[]) {
  api.respond('GET /orders/{id}/stock', { order: ORDER_REFERENCE, lines });
}

describe('stock list', () => {
  function renderStockList(role?: Role) {
    return renderScreen(SupplyScreen, { params: { segment: 'stock' }, role });
  }

  it('marks a material below its safety stock', async () => {
    await renderStockList();

    expect(await screen.findByRole('button', { name: 'Cotton piqué' })).toHaveTextContent(/90 mLow stock/);
  });

  it('requests only low stock when the warning is pressed', async () => {
    await renderStockList();

    await pressText('1 material is below its safety stock');

    expect(api.getRequests('GET /stock').at(-1)?.query.lowStock).toBe('true');
  });

  it('exports with the chosen filter', async () => {
    api.respond('GET /exports/stock', new ArrayBuffer(0));
    await renderStockList();

    await pressButton('Fabric');
    await pressButton(/^Export/);

    await waitFor(() => expect(api.getRequests('GET /exports/stock')).toMatchObject([{ query: { kind: 'fabric' } }]));
  });

  it('has no stock forms for a merchandiser', async () => {
    await renderStockList('sales');
    await screen.findByText('Cotton piqué');

    expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();
  });

  it('offers to add the first material when empty', async () => {
    api.respond('GET /stock/summary', { materialCount: 0, lowStockCount: 0, stockValue: '0' });
    await renderStockList();

    await pressButton('New material');

    expect(currentRoute.pathname).toBe('/materials/new');
  });
});

describe('stock item', () => {
  it('reverses a movement with a reason', async () => {
    api.respond('POST /stock-movements/{id}/reverse', buildMovement());
    await renderScreen(StockItemScreen, { params: { id: 'material-1' } });

    await pressText('Balance 90');
    await pressButton('Reverse');
    await fillField('Reason', 'Wrong material');
    await pressButton('Reverse');

    await expectRequestBodies('POST /stock-movements/movement-1/reverse', [{ reason: 'Wrong material' }]);
  });

  it('opens the material form for an administrator', async () => {
    await renderScreen(StockItemScreen, { params: { id: 'material-1' } });

    await pressButton('Edit material');

    expect(currentRoute.pathname).toBe('/materials/material-1');
  });

  it('opens a purchase order that owes the material', async () => {
    api.respond('GET /purchase-orders', buildPage([buildPurchaseOrder({ status: 'ordered' })]));
    await renderScreen(StockItemScreen, { params: { id: 'material-1' } });

    await pressText('Keqiao Mill');

    expect(currentRoute.pathname).toBe('/purchase-orders/purchase-order-1');
  });

  it('opens the purchase order of a receipt', async () => {
    const receipt = buildMovement({ type: 'receive', purchaseOrderId: 'po-1', poNo: 'PO-0001', allowedActions: [] });
    api.respond('GET /stock-movements', buildPage([receipt]));
    await renderScreen(StockItemScreen, { params: { id: 'material-1' } });

    await pressText('Receive · PO-0001');
    await pressText('PO-0001');

    expect(currentRoute.pathname).toBe('/purchase-orders/po-1');
  });
});

describe('issue form', () => {
  it('warns before saving that the stock will fall below its safety stock', async () => {
    await renderScreen(IssueStockScreen, MATERIAL_PARAMS);

    await fillField('Quantity', '30');

    expect(await screen.findByText('Below the safety stock of 100 m')).toBeOnTheScreen();
  });

  it('shows "Not enough stock" when the server refuses', async () => {
    const params = { materialName: 'Cotton piqué', onHand: '20', unit: 'm' };
    api.reject('POST /stock/issue', 422, 'not_enough_stock', { params });
    await renderScreen(IssueStockScreen, MATERIAL_PARAMS);

    await fillField('Quantity', '50');
    await pressButton('Issue');

    expect(await screen.findByText('Not enough stock. Cotton piqué: 20 m on hand.')).toBeOnTheScreen();
  });

  it('fills in the order and quantity from an order that needs the material', async () => {
    const demand = { order: ORDER_REFERENCE, requiredQty: '100', issuedQty: '40', remainingQty: '60' };
    api.respond('GET /stock/material-1', buildStockItem({ demands: [demand] }));
    api.respond('POST /stock/issue', buildMovement());
    await renderScreen(IssueStockScreen, MATERIAL_PARAMS);

    await pressButton('SO-0001 · 60 m');
    await pressButton('Issue');

    await expectRequestBodies('POST /stock/issue', [{ orderId: 'order-1', qty: '60' }]);
  });

  it('is refused offline instead of queued', async () => {
    await renderScreen(IssueStockScreen, MATERIAL_PARAMS);
    await setOnline(false);

    await fillField('Quantity', '5');
    await pressButton('Issue');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  it('names the roles that have it to a buyer', async () => {
    await renderScreen(IssueStockScreen, { role: 'buyer' });

    expect(screen.getByText(/Administrator, Warehouse clerk/)).toBeOnTheScreen();
  });
});

it('receives at the purchase price by default', async () => {
  api.respond('POST /stock/receive', buildMovement());
  await renderScreen(ReceiveStockScreen, MATERIAL_PARAMS);

  await fillField('Quantity', '12,5');
  await pressButton('Receive');

  await expectRequestBodies('POST /stock/receive', [{ materialId: 'material-1', qty: '12.5', unitCost: '18.5' }]);
});

it('links from the receive form to the receipt of a placed purchase order', async () => {
  api.respond('GET /purchase-orders', buildPage([buildPurchaseOrder({ status: 'ordered' })]));
  await renderScreen(ReceiveStockScreen, MATERIAL_PARAMS);

  await pressText('Keqiao Mill');

  expect(currentRoute.pathname).toBe('/purchase-orders/purchase-order-1/receive');
});

it('prefills the unit cost of a material chosen in the receive form', async () => {
  api.respond('GET /materials', buildPage([buildMaterial({ avgCost: '10.123456' })]));
  api.respond('POST /stock/receive', buildMovement());
  await renderScreen(ReceiveStockScreen);

  await pressButton('Material');
  await pressText('Cotton piqué');
  await fillField('Quantity', '5');
  await pressButton('Receive');

  await expectRequestBodies('POST /stock/receive', [{ materialId: 'material-1', unitCost: '10.1235' }]);
});

it('says when the material to return was never issued to the order', async () => {
  respondWithOrderStock(buildOrderStockLine());
  await renderScreen(ReturnStockScreen, { params: { materialId: 'material-1', orderId: 'order-1' } });

  expect(await screen.findByText('This material has not been issued to this order.')).toBeOnTheScreen();
});

it('resends a count against the new balance after the stock changed', async () => {
  api.reject('POST /stock/adjust', 409, 'stock_changed', { params: { onHand: '110', unit: 'm' } });
  await renderScreen(AdjustStockScreen, MATERIAL_PARAMS);
  await screen.findByText('120 m');
  await fillField('Counted quantity', '108');
  await pressButton('Stocktake');

  await pressButton('Save count');
  await screen.findByText(/The stock changed to 110 m/);
  await pressButton('Save count');

  await expectRequestBodies('POST /stock/adjust', [{ expectedOnHand: '120' }, { expectedOnHand: '110' }]);
});

it('issues an order’s remaining materials as far as the stock covers them', async () => {
  const { material } = buildOrderStockLine();
  respondWithOrderStock(
    buildOrderStockLine({ issuedQty: '260', remainingQty: '1000' }),
    buildOrderStockLine({ material: { ...material, id: 'material-2' }, onHand: '700' }),
    buildOrderStockLine({ material: { ...material, id: 'material-3' }, onHand: '0' }),
  );
  api.respond('POST /stock/issue-order', { items: [] });
  await renderScreen(IssueOrderScreen, { params: { orderId: 'order-1' } });

  await pressButton('Issue 2 materials');

  const lines = [
    { materialId: 'material-1', qty: '1000' },
    { materialId: 'material-2', qty: '700' },
  ];
  await expectRequestBodies('POST /stock/issue-order', [{ orderId: 'order-1', lines }]);
});

it('switches the report from quantities to values', async () => {
  const qty = { opening: '100', inbound: '50', outbound: '30', closing: '120' };
  const value = { opening: '1000', inbound: '500', outbound: '300', closing: '1200' };
  const report: StockReport = { ...buildPage([{ material: buildMovement().material, qty, value }]), totalValue: value };
  api.respond('GET /stock/report', report);
  await renderScreen(StockReportScreen);

  await pressText('Value');

  expect(screen.getByRole('button', { name: 'Cotton piqué' })).toHaveTextContent(/Closing1,200\.00/);
});
