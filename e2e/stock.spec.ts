import type { ApiCompany } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

async function createStockedMaterial(company: ApiCompany, qty: string, overrides: object = {}) {
  const material = await company.createMaterial(overrides);
  await company.admin.post('/stock/receive', { materialId: material.id, qty, unitCost: '10' });
  return material;
}

async function issueFromStockItem(app: App, qty: string) {
  await app.tapButton('Issue');
  await app.expectText('Issue stock');
  await app.fill('Quantity', qty);
  await app.tapButton('Issue');
}

test('acceptance check 2: issuing below the safety stock raises the low-stock alert once', async ({ app, company }) => {
  await createStockedMaterial(company, '120', { safetyStock: '100' });
  await app.open(await company.addUser('warehouse'), '/supply?segment=stock');
  await app.tapText('Cotton jersey');

  await issueFromStockItem(app, '30');
  await app.expectText('Balance 90');
  await issueFromStockItem(app, '5');
  await app.expectText('Balance 85');

  await app.tapButton('Back');
  await app.tapTab('Home');
  await app.tapText('Unread alerts');
  await app.expectText('Cotton jersey is down to 90 m, below its safety stock of 100 m.');
  await expect(app.getText(/Cotton jersey is down to/)).toHaveCount(1);
});

test('acceptance check 7: issuing 50 from a stock of 20 shows an error and changes nothing', async ({
  app,
  company,
}) => {
  const material = await createStockedMaterial(company, '20');
  await app.open(await company.addUser('warehouse'), `/stock/${material.id}`);

  await issueFromStockItem(app, '50');

  await app.expectText('Not enough stock');
  expect(await company.admin.get(`/stock/${material.id}`)).toMatchObject({ onHand: '20', stockValue: '200.00' });
});

test('an order’s remaining materials are issued in one form, and an issue is reversed', async ({ app, company }) => {
  const fabric = await createStockedMaterial(company, '1500');
  const sample = await company.createSample({
    bom: [{ materialId: fabric.id, usagePerPiece: '1.2', wastagePct: '5' }],
  });
  const order = await company.createConfirmedOrder({ sampleId: sample.id });
  await app.open(await company.addUser('warehouse'), '/supply?segment=stock');

  await app.tapButton('Other stock entries');
  await app.tapText('Issue to an order');
  await app.tapText(order.orderNo);
  await app.tapButton('Issue 1 material');
  await app.tapText('240 m');
  await app.tapText(`Issue · ${order.orderNo}`);
  await app.tapButton('Reverse');
  await app.fill('Reason', 'Wrong order');
  await app.tapButton('Reverse');

  await app.expectText(`Issue reversal · ${order.orderNo}`);
  await app.expectText('1,500 m');
});

test('a count is refused once when the stock moves while the form is open', async ({ app, company }) => {
  const material = await createStockedMaterial(company, '100');
  await app.open(await company.addUser('warehouse'), `/stock/adjust?materialId=${material.id}`);
  await app.expectText('100 m');
  await app.fill('Counted quantity', '88');
  await app.tapButton('Stocktake');
  await company.admin.post('/stock/issue', { materialId: material.id, qty: '10' });

  await app.tapButton('Save count');
  await app.expectText('The stock changed to 90 m');
  await app.tapButton('Save count');

  await app.expectText('Cotton jersey: 88 m on hand');
});
