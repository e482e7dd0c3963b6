import { expect, test } from './support/test';

test('an order ships in two parts and closes with its receivables listed', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await app.open(company.admin, `/orders/${order.id}?tab=shipping`);

  await app.tapButton('Record shipment');
  await app.tapButton('Navy M');
  await app.tapButton('4');
  await app.tapButton('00');
  await app.tapButton('Save');
  await app.expectText('SH-0001 · 400 pcs');

  await app.tapButton('Record shipment');
  await app.tapButton('Save');
  await app.expectText('SH-0002 · 600 pcs');

  await app.tapButton('Close order');
  await expect(app.getSheet().getByText('Unpaid receivable')).toHaveCount(2);
  await app.tapButton('Close order');

  await app.expectText('SO-0001 is closed');
  expect(await company.admin.get(`/orders/${order.id}`)).toMatchObject({ stage: 'closed', shippedQty: 1000 });
});

test('a voided final shipment is replaced', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await app.open(company.admin, `/orders/${order.id}?tab=shipping`);
  await app.tapButton('Record shipment');
  await app.tapButton('Save');

  await app.tapText('SH-0001 · 1,000 pcs');
  await app.tapButton('Void');
  await app.fill('Reason', 'Wrong date');
  await app.tapButton('Void shipment');
  await app.expectText(/Voided by Wang Fang/);
  await app.tapButton('Back');

  await app.expectText('A shipment was voided. Record its replacement.');
  await app.tapButton('Record shipment');
  await app.tapButton('Save');

  await app.expectText('SH-0002 · 1,000 pcs');
  await expect(app.getButton('Close order')).toBeVisible();
});
