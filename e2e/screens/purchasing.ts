import { ApiCompany, type ApiUser } from '../support/api';
import type { App } from '../support/app';
import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

const KNIT_MILL = '柯桥针织面料厂';

function getPurchaseOrderRoute(filter: string, suffix = '') {
  return buildRecordRoute(`/purchase-orders?${filter}`, `/purchase-orders/{id}${suffix}`);
}

function getMaterialsRoute(customerPoNo: string) {
  return buildRecordRoute(`/orders?search=${customerPoNo}`, '/orders/{id}?tab=materials');
}

async function createDraftEditRoute(user: ApiUser) {
  const supplier = await new ApiCompany(user).createSupplier({ name: KNIT_MILL });
  const material = await user.post('/materials', {
    code: 'F-1001',
    name: '全棉珠地 藏青',
    kind: 'fabric',
    unit: 'm',
    safetyStock: '0',
  });
  const lines = [{ materialId: material.id, qty: '1260', price: '18.5' }];
  return `/purchase-orders/${(await user.post('/purchase-orders', { supplierId: supplier.id, lines })).id}/edit`;
}

function selectKnitMill(app: App) {
  return app.tap(app.page.getByRole('checkbox', { name: KNIT_MILL }));
}

captureScreen('supply-suggestions', '/supply', { user: 'buyer', prepare: selectKnitMill });
captureScreen('supply-suggestions-read-only', '/supply', { user: 'sales' });
captureScreen('supply-suggestions-empty', '/supply', { user: 'new_company' });
captureScreen('supply-suggestion', '/supply', { user: 'buyer', prepare: (app) => app.tapText('罗纹 1×1') });
captureScreen('supply-purchase-orders', '/supply?segment=purchase-orders', { user: 'buyer', height: 1100 });
captureScreen('purchase-order-partly-received', getPurchaseOrderRoute('status=partly_received'), {
  user: 'buyer',
  height: 1100,
});
captureScreen('purchase-order-overdue', getPurchaseOrderRoute('overdue=true'), { user: 'buyer' });
captureScreen('purchase-order-pending', getPurchaseOrderRoute('status=pending_approval'), { user: 'buyer' });
captureScreen('purchase-order-receive', getPurchaseOrderRoute('status=partly_received', '/receive'), {
  user: 'warehouse',
});
captureScreen('purchase-order-reverse', getPurchaseOrderRoute('status=partly_received'), {
  user: 'warehouse',
  prepare: (app, t) => app.tapButton(t('receipts.reverse')),
});
captureScreen('purchase-order-edit', createDraftEditRoute, { user: 'new_company' });
captureScreen('purchase-order-new', '/purchase-orders/new', {
  user: 'buyer',
  height: 1100,
  prepare: async (app, t) => {
    const name = '全棉珠地 藏青';
    await app.choose(t('purchasing.addMaterial'), name);
    await app.fill(t('purchasing.lineField', { field: t('purchasing.qty'), name }), '1260');
    await app.choose(t('purchasing.linkOrder'), 'Nordvik Apparel');
  },
});
captureScreen('order-materials-short', getMaterialsRoute('MA-2455'), { user: 'buyer', height: 1100 });
captureScreen('order-materials-on-order', getMaterialsRoute('KO-8015'), { height: 1100 });
