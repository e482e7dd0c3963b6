import { screen } from '@testing-library/react-native';

import { OrderMaterialsTab } from '@/components/purchasing/OrderMaterialsTab';
import type { OrderMaterialsRead, OrderRead } from '@/services/generated';

import { buildMaterial } from '../../fixtures/base-data';
import { buildOrder } from '../../fixtures/orders';
import { buildOrderMaterial, buildPurchaseOrder } from '../../fixtures/purchasing';
import { api, currentRoute, pressButton, pressText, renderWithProviders } from '../../support/render';

const BOM = [
  {
    materialId: 'material-1',
    material: buildMaterial(),
    usagePerPiece: '1.2',
    wastagePct: '5',
    colours: [],
    sizes: [],
  },
];

function renderTab(supply: Partial<OrderMaterialsRead>, order: Partial<OrderRead> = {}) {
  const defaults: OrderMaterialsRead = { materials: [buildOrderMaterial()], purchaseOrders: [], allowedActions: [] };
  api.respond('GET /orders/{id}/materials', { ...defaults, ...supply });
  return renderWithProviders(
    <OrderMaterialsTab order={buildOrder({ id: 'order-1', stage: 'confirmed', bom: BOM, ...order })} />,
  );
}

it('shows the shortage and the sources of a material', async () => {
  await renderTab({ materials: [buildOrderMaterial({ issuedQty: '500', placedQty: '140', shortageQty: '620' })] });

  expect(await screen.findByText('620 short')).toBeOnTheScreen();
  expect(screen.getByText('Needs 1,260 m · 500 issued · 140 on order')).toBeOnTheScreen();
});

it('shows a material that lacks only its wastage allowance as ready', async () => {
  await renderTab({ materials: [buildOrderMaterial({ status: 'ready', stockQty: '1240', shortageQty: '20' })] });

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText(/20 more to cover wastage/)).toBeOnTheScreen();
});

it('buys only the short materials, for this order', async () => {
  const readyMaterial = buildOrderMaterial({
    materialId: 'material-2',
    status: 'ready',
    shortageQty: '0',
    purchaseQty: '0',
  });
  api.respond('POST /purchase-orders/from-suggestions', { items: [buildPurchaseOrder()] }, 201);
  await renderTab({ materials: [buildOrderMaterial(), readyMaterial], allowedActions: ['purchase_shortage'] });

  await pressButton('Create PO for the shortage');

  expect(api.getRequests('POST /purchase-orders/from-suggestions')[0]?.body).toMatchObject({
    orderId: 'order-1',
    lines: [{ materialId: 'material-1', qty: '1260' }],
  });
});

it('opens a linked purchase order', async () => {
  await renderTab({ purchaseOrders: [buildPurchaseOrder()] });

  await pressText('Keqiao Mill');

  expect(currentRoute.pathname).toBe('/purchase-orders/purchase-order-1');
});

it('opens the issue form for the order', async () => {
  await renderTab({ allowedActions: ['issue'] });

  await pressButton('Issue materials');

  expect(currentRoute).toMatchObject({ pathname: '/stock/issue-order', params: { orderId: 'order-1' } });
});

it('offers to add a bill of materials when the order has none', async () => {
  await renderTab({ materials: [] }, { bom: [], allowedActions: ['edit_bom'] });

  await pressButton('Add materials');

  expect(currentRoute.pathname).toBe('/orders/order-1/bom');
});

it('explains that a draft order draws on no stock', async () => {
  await renderTab({ materials: [buildOrderMaterial({ status: null, shortageQty: '0' })] }, { stage: 'draft' });

  expect(await screen.findByText(/allocated once the order is confirmed/)).toBeOnTheScreen();
});
