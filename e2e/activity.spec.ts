import { expect, test } from './support/test';

test('a colleague reads a comment, in a history without prices', async ({ app, secondApp, company }) => {
  const order = await company.createConfirmedOrder();
  await app.open(company.admin, `/orders/${order.id}`);

  await app.tapTab('Activity');
  await app.fill('Comment', 'Customer wants hangers, not polybags');
  await app.tapButton('Send');
  await app.expectText('Customer wants hangers, not polybags');
  await app.expectText('Created the order for 1,000 pcs, CNY 10,000.00');
  await expect(app.page.getByRole('textbox', { name: 'Comment' })).toBeEmpty();

  await secondApp.open(await company.addUser('warehouse'), `/orders/${order.id}?tab=activity`);
  await secondApp.expectText('Customer wants hangers, not polybags');
  await secondApp.expectText(/^Created the order for 1,000 pcs$/);
});
