import type { ApiCompany } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

async function createFinishingRoom(company: ApiCompany) {
  const workshop = await company.admin.post('/workshops', { name: 'Finishing room' });
  for (const name of ['Xu Xiaohong', 'Zhu Wenbin']) {
    await company.admin.post('/workers', { name, workshopId: workshop.id, pieceRate: '0.9' });
  }
}

async function savePackingOutput(app: App, qty: string) {
  await app.tapButton('Packing (finished)');
  await app.choose('Workshop', 'Finishing room');
  await app.choose('Worker', 'Xu Xiaohong');
  await app.fill('Quantity', qty);
  await app.tapButton('Save');
}

test('acceptance check 6: 400 finished pieces of 1,000 show as 40% by order, workshop and worker', async ({
  app,
  company,
}) => {
  const order = await company.createConfirmedOrder();
  await createFinishingRoom(company);
  await app.open(await company.addUser('production'), '/production');

  await app.tapButton('Record output');
  await app.choose('Order', order.orderNo);
  await savePackingOutput(app, '400');
  await app.tapButton('Done');

  await expect(app.getButton(/Nordvik Apparel.*40%/)).toBeVisible();
  await app.tapTab('Workshops');
  await expect(app.getButton(/Finishing room.*40%/)).toBeVisible();
  await app.tapTab('Workers');
  await expect(app.getButton(/Xu Xiaohong.*40%/)).toBeVisible();
});

test('the next worker’s output takes three taps from the saved form', async ({ app, company, page }) => {
  const order = await company.createConfirmedOrder();
  await createFinishingRoom(company);
  await app.open(await company.addUser('production'), `/production/new?orderId=${order.id}`);
  await savePackingOutput(app, '400');
  app.tapCount = 0;

  await app.tapButton('Record another');
  await app.tapText('Zhu Wenbin');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toBeFocused();
  await page.keyboard.type('250');
  await app.tapButton('Save');

  await app.expectText('65%');
  expect(app.tapCount).toBe(3);
});

test('output above the tolerance is recorded after a question, and can be voided', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await createFinishingRoom(company);
  await app.open(await company.addUser('production'), `/production/new?orderId=${order.id}`);

  await savePackingOutput(app, '4000');
  await app.confirm('Record anyway');
  await app.tapButton('Wrong entry? Void it');
  await app.fill('Reason', 'One zero too many');
  await app.tapButton('Void');

  await app.expectText('Record voided');
  expect((await company.admin.get('/production-records')).items).toMatchObject([
    { qty: 4000, voidReason: 'One zero too many' },
  ]);
});
