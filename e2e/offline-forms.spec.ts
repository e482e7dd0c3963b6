import type { ApiCompany } from './support/api';
import { goOffline, reconnectAndSync, waitForOfflineCopies } from './support/offline';
import { expect, test } from './support/test';

async function placePurchaseOrder(company: ApiCompany) {
  const lines = [{ materialId: (await company.createMaterial()).id, qty: '100', price: '10' }];
  const draft = await company.admin.post('/purchase-orders', {
    supplierId: (await company.createSupplier()).id,
    lines,
  });
  return company.admin.post(`/purchase-orders/${draft.id}/submit`);
}

test('a second offline receipt starts from what the first one left', async ({ app, company }) => {
  const { id } = await placePurchaseOrder(company);
  await app.open(company.admin, `/purchase-orders/${id}`);
  await goOffline(app);

  await app.tapButton('Receive');
  await app.fill('Cotton jersey', '40');
  for (const name of ['Receive into stock', 'Receive', 'Receive into stock']) await app.tapButton(name);
  await app.expectText('2 pending');
  await reconnectAndSync(app);

  expect((await company.admin.get(`/purchase-orders/${id}`)).lines).toMatchObject([{ receivedQty: '100' }]);
});

test('a second offline shipment starts from what the first one left', async ({ app, company }) => {
  const { id } = await company.createConfirmedOrder();
  await app.open(company.admin, `/orders/${id}?tab=shipping`);
  await goOffline(app);

  for (const name of ['Record shipment', 'Navy M', '4', '00', 'Save', 'Record shipment', 'Save'])
    await app.tapButton(name);
  await app.expectText('2 pending');
  await reconnectAndSync(app);

  expect(await company.admin.get(`/orders/${id}`)).toMatchObject({ stage: 'shipped', shippedQty: 1000 });
});

test('stock is received offline into a material added from the picker', async ({ app, company }) => {
  await app.open(company.admin, '/supply?segment=stock');
  await company.createMaterial();
  await app.expectText('Cotton jersey');
  await goOffline(app);

  for (const name of ['Receive', 'Material', 'New material']) await app.tapButton(name);
  await app.fill('Code', 'F-2001');
  await app.fill('Name', 'Twill');
  await app.tapButton('Save');
  await app.fill('Quantity', '5');
  await app.fill('Unit cost', '2');
  await app.tapButton('Receive');
  await app.expectText('2 pending');
  await reconnectAndSync(app);

  expect((await company.admin.get('/materials?search=Twill')).items).toMatchObject([{ onHand: '5' }]);
});

test('a payment entered offline is listed as pending and arrives once', async ({ app, company }) => {
  await company.createCustomer();
  await app.open(company.admin, '/finance/cash-book');
  await goOffline(app);

  await app.tapButton('Money in');
  await app.choose('Customer', 'Nordvik Apparel');
  await app.fill('Amount received', '100');
  await app.tapButton('Save');
  await app.expectText('Money in · CNY 100.00');
  await reconnectAndSync(app);

  expect((await company.admin.get('/ledger-entries')).items).toMatchObject([{ kind: 'cash_in', amount: '100.00' }]);
});

test('a line is added to a queued purchase order', async ({ app, company }) => {
  await company.createSupplier();
  await company.createMaterial();
  await company.createMaterial({ code: 'F-1050', name: 'Rib' });
  await app.open(company.admin, '/supply?segment=purchase-orders');
  await goOffline(app);
  await app.tapButton('New purchase order');
  await app.choose('Supplier', 'Keqiao Mill');
  await app.choose('Add material', 'Cotton jersey');
  await app.fill('Quantity, Cotton jersey', '60');
  await app.fill('Unit price, Cotton jersey', '10');
  await app.tapButton('Save');

  await app.tapText('Pending sync');
  await app.tapButton('Add line');
  await app.choose('Material', 'Rib');
  await app.fill('Quantity', '5');
  await app.tapButton('Save');
  await app.expectText('2 lines');
  await reconnectAndSync(app);

  expect((await company.admin.get('/purchase-orders')).items).toMatchObject([
    {
      lines: [
        { materialName: 'Cotton jersey', qty: '60' },
        { materialName: 'Rib', qty: '5' },
      ],
    },
  ]);
});

test('a draft order refers to a customer created offline', async ({ app, company }) => {
  await company.createSample();
  await app.open(company.admin, '/orders/new');
  await waitForOfflineCopies(app);
  await app.page.context().setOffline(true);

  await app.tapButton('Customer');
  await app.tapButton('New customer');
  await app.fill('Name', 'Maison Arlet');
  await app.tapButton('Save');
  await app.choose('Style', 'P2701');
  for (const name of ['90 days', 'Next', 'Navy M', '6', '00']) await app.tapButton(name);
  await app.tapButton('Hide keypad');
  await app.fill('Unit price', '8.50');
  await app.fill('Exchange rate', '7.10');
  await app.tapButton('Next');
  await app.tapButton('Save draft');
  await app.expectText('2 pending');
  await app.page.context().setOffline(false);

  await app.expectText(/SO-0001/);
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { customerName: 'Maison Arlet', stage: 'draft', totalQty: 600 },
  ]);
});

test('a sample and its photo sync after being entered offline', async ({ app, company }) => {
  await app.open(company.admin, '/samples');
  await waitForOfflineCopies(app);
  await app.page.context().setOffline(true);

  for (const name of ['New sample', 'Add photo', 'Take photo', 'Take photo']) await app.tapButton(name);
  await app.fill('Style no.', 'P2701');
  await app.fill('Style name', 'Piqué polo');
  for (const name of ['Colours', 'Navy', 'Done', 'Size range', 'M', 'Done', 'Save']) await app.tapButton(name);
  await app.expectText('2 pending');
  await app.page.context().setOffline(false);

  await expect
    .poll(async () => (await company.admin.get('/samples')).items)
    .toMatchObject([{ styleNo: 'P2701', coverPhotoId: expect.any(String) }]);
});
