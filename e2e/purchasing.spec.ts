import { type ApiCompany, getDate } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

/** Confirms an order of 1,000 pieces that uses 1.2 of each material with 5% wastage. */
async function createOrderWithBom(company: ApiCompany, materials: { id: string }[]) {
  const bom = materials.map(({ id }) => ({ materialId: id, usagePerPiece: '1.2', wastagePct: '5' }));
  return company.createConfirmedOrder({ sampleId: (await company.createSample({ bom })).id });
}

async function createTwoSuggestions(company: ApiCompany) {
  const terms = { supplierId: (await company.createSupplier()).id, purchasePrice: '10' };
  const jersey = await company.createMaterial(terms);
  const rib = await company.createMaterial({ ...terms, code: 'F-1050', name: 'Rib 1×1' });
  await createOrderWithBom(company, [jersey, rib]);
}

function tapCheckbox(app: App, name: string) {
  return app.tap(app.page.getByRole('checkbox', { name }));
}

test('acceptance check 3: suggests 1,260 m for 1,000 pieces at 1.2 m with 5% wastage', async ({ app, company }) => {
  await createOrderWithBom(company, [await company.createMaterial()]);
  await app.open(company.admin);

  await app.tapTab('Supply');

  await app.expectText('1,260 m');
});

test('acceptance check 4: creates one draft with both lines from two suggestions of a supplier', async ({
  app,
  company,
}) => {
  await createTwoSuggestions(company);
  await app.open(company.admin, '/supply');

  await tapCheckbox(app, 'Cotton jersey');
  await tapCheckbox(app, 'Rib 1×1');
  await app.tapButton('Create PO');

  await app.expectText('2 lines');
  expect((await company.admin.get('/purchase-orders')).items).toMatchObject([
    { status: 'draft', lines: [{ materialName: 'Cotton jersey' }, { materialName: 'Rib 1×1' }] },
  ]);
});

test("turns one supplier's suggestions into a purchase order in 3 taps from Home", async ({ app, company }) => {
  await createTwoSuggestions(company);
  await app.open(await company.addUser('buyer'));

  await app.tapTab('Supply');
  await tapCheckbox(app, 'Keqiao Mill');
  await app.tapButton('Create PO');

  await app.expectText('Draft PO-0001 created');
  expect(app.tapCount).toBeLessThanOrEqual(3);
});

test('acceptance check 5: sends a purchase order of 60,000 to the administrator, not to its submitter', async ({
  app,
  secondApp,
  company,
}) => {
  await company.createSupplier();
  await company.createMaterial();
  await app.open(await company.addUser('buyer'), '/supply?segment=purchase-orders');

  await app.expectText('No purchase orders yet');
  await app.tapButton('New purchase order');
  await app.choose('Supplier', 'Keqiao Mill');
  await app.choose('Add material', 'Cotton jersey');
  await app.fill('Quantity, Cotton jersey', '6000');
  await app.fill('Unit price, Cotton jersey', '10');
  await app.tapButton('Save');
  await app.tapButton('Submit for approval');
  await app.tapText(/^Requested by/);

  await expect(app.page).toHaveURL(/\/approvals\//);
  await expect(app.getButton(/^Withdraw/)).toBeVisible();
  await expect(app.getButton('Approve')).toHaveCount(0);
  await secondApp.open(company.admin, '/approvals');
  await secondApp.tapText(/PO-0001/);
  await expect(secondApp.getButton('Approve')).toBeVisible();
});

test("buys an order's shortage and receives it in two parts", async ({ app, company }) => {
  const material = await company.createMaterial({
    supplierId: (await company.createSupplier()).id,
    purchasePrice: '10',
  });
  const order = await createOrderWithBom(company, [material]);
  await app.open(company.admin, `/orders/${order.id}`);
  await app.tapTab('Materials');
  await app.expectText('1,260 short');
  await app.tapButton('Create PO for the shortage');
  await app.tapButton('Submit');

  await app.tapButton('Receive');
  await app.fill('Cotton jersey', '500');
  await app.tapButton('Receive into stock');
  await app.expectText('500 of 1,260 m received');
  await app.tapButton('Receive');
  await app.expectText('760 outstanding');
  await app.tapButton('Receive into stock');

  await app.expectText('1,260 of 1,260 m received');
  await app.tapButton('Back');
  await app.expectText('Needs 1,260 m · 1,260 in stock');
});

test('edits a draft, receives it and reverses the receipt', async ({ app, company }) => {
  const lines = [{ materialId: (await company.createMaterial()).id, qty: '100', price: '10' }];
  const draft = await company.admin.post('/purchase-orders', {
    supplierId: (await company.createSupplier()).id,
    lines,
  });
  await app.open(company.admin, `/purchase-orders/${draft.id}`);
  await app.tapButton('Edit');
  await app.fill('Quantity, Cotton jersey', '120');
  await app.tapButton('Save');
  await app.tapButton('Submit');
  await app.tapButton('Receive');
  await app.tapButton('Receive into stock');
  await app.expectText('120 of 120 m received');

  await app.tapButton('Reverse');
  await app.fill('Reason', 'Wrong shade');
  await app.tapButton('Reverse receipt');

  await app.expectText(/^0 of 120 m received/);
  await expect(app.getButton('Receive')).toBeVisible();
});

test('prefills a receipt with what is outstanding after a colleague’s receipt', async ({ app, company }) => {
  const materialId = (await company.createMaterial()).id;
  const { id } = await company.admin.post('/purchase-orders', {
    supplierId: (await company.createSupplier()).id,
    lines: [{ materialId, qty: '100', price: '10' }],
  });
  await company.admin.post(`/purchase-orders/${id}/submit`, {});
  await app.open(await company.addUser('warehouse'), `/stock/${materialId}`);
  await app.tapText('Keqiao Mill');
  await app.expectText('1 line');
  await app.tapButton('Back');
  await company.admin.post(`/purchase-orders/${id}/receipts`, { date: getDate(), lines: [{ materialId, qty: '40' }] });

  await app.tapButton('Receive');
  await app.expectText('Receive stock');
  await app.tapText('Keqiao Mill');

  await expect(app.page.getByRole('textbox', { name: 'Cotton jersey' })).toHaveValue('60');
});
