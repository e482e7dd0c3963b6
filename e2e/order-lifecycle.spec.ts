import { type ApiCompany, generateEmail, getDate, PASSWORD } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

async function fillAccount(app: App, name: string) {
  await app.fill('Your name', name);
  await app.fill('E-mail', generateEmail());
  await app.fill('Password', PASSWORD);
}

async function approveFromHome(app: App, expectedText: string) {
  await app.tapButton('To approve: 1');
  await app.tapText('Nordvik Apparel');
  await app.expectText(expectedText);
  await app.tapButton('Approve');
  await app.expectText('SO-0001 approved');
}

async function submitLargeOrder(company: ApiCompany) {
  const sales = await company.addUser('sales');
  const customerId = (await company.createCustomer()).id;
  const lines = [{ colour: 'Navy', size: 'M', qty: 6000, unitPrice: '10' }];
  const order = await sales.post('/orders', { customerId, currency: 'CNY', shipDate: getDate(90), lines });
  return { sales, order: await sales.post(`/orders/${order.id}/submit`) };
}

test('a new company enters an order, has it approved, ships it in two parts and closes it', async ({
  app,
  secondApp,
}) => {
  test.slow();

  await test.step('sign up', async () => {
    await app.open(null);
    await app.tapButton('Create company');
    await app.fill('Company name', 'Hailan Garments');
    await app.choose('Base currency', 'CNY');
    await fillAccount(app, 'Wang Fang');
    await app.tapButton('Create company');
    await app.expectText('Create your first customer or sample');
  });

  await test.step('add a customer and enter its order', async () => {
    await app.tapButton('New customer');
    await app.fill('Name', 'Nordvik Apparel');
    await app.tapButton('Save');
    await app.tapText('New order');
    await app.choose('Customer', 'Nordvik Apparel');
    await app.tapButtons('90 days', 'Next');
    await app.tapButtons('Add colour', 'Navy', 'White', 'Done', 'Add size', 'M', 'L', 'Done');
    await app.tapButtons('Navy M', '6', '00', 'Next cell', '4', '00', 'Next cell', 'Copy row above');
    await app.fill('Unit price', '8.50');
    await app.fill('Exchange rate', '7.10');
    await app.expectText('USD 17,000.00');
    await app.tapButtons('Next', 'Submit');
  });

  await test.step('invite an approver, then submit', async () => {
    await app.expectText('Nobody can approve this yet');
    await app.tapText('Invite a colleague');
    await app.expectText('Wang Fang');
    await app.tapButton('Invite a colleague');
    await app.tap(app.getSheet().getByText('Accountant'));
    const code = await app
      .getSheet()
      .getByText(/^[A-Z0-9]{5}.[A-Z0-9]{5}$/)
      .innerText();

    await secondApp.open(null);
    await secondApp.tapButton('Join by code');
    await secondApp.fill('Invite code', code);
    await fillAccount(secondApp, 'Li Wei');
    await secondApp.tapButton('Join');
    await secondApp.expectText('To approve');

    await app.tapButtons('Close', 'Back', 'Submit');
    await app.confirm('Submit');
    await app.expectText('Waiting for approval');
  });

  await test.step('approve on the second phone', () => approveFromHome(secondApp, 'USD 8.50'));

  await test.step('ship navy, then white', async () => {
    await app.tapButtons('Record shipment', 'White M', '0', 'Next cell', '0', 'Hide keypad', 'Save');
    await app.expectText(/-0001 recorded/);
    await app.tapButton('Record shipment');
    await app.expectText('The order moves to Shipped.');
    await app.tapButton('Save');
    await app.expectText(/-0002 recorded/);
  });

  await test.step('close', async () => {
    await app.tapButton('Close order');
    await expect(app.getSheet().getByText('USD 8,500.00')).toHaveCount(2);
    await app.tapButton('Close order');
    await app.expectText('SO-0001 is closed');
  });
});

test('approving a request after seeing its lines takes at most 3 taps from Home', async ({ app, company }) => {
  await submitLargeOrder(company);
  await app.open(company.admin);

  await approveFromHome(app, '6,000');

  expect(app.tapCount).toBeLessThanOrEqual(3);
});

test('a rejected order is corrected and submitted again', async ({ app, company }) => {
  const { sales, order } = await submitLargeOrder(company);
  await company.admin.post(`/approvals/${order.approval.id}/decide`, {
    decision: 'rejected',
    comment: 'Ask for 10.50',
  });
  await app.open(sales, `/orders/${order.id}`);
  await app.expectText('Ask for 10.50');

  await app.tapButtons('Edit', 'Next');
  await app.fill('Unit price', '10.50');
  await app.tapButtons('Next', 'Submit');

  await app.expectText('Waiting for approval');
  await app.expectText('63,000.00');
});

test('an amendment above the threshold changes the order only once it is approved', async ({
  app,
  secondApp,
  company,
}) => {
  const order = await company.createConfirmedOrder({
    lines: [{ colour: 'Navy', size: 'M', qty: 4900, unitPrice: '10' }],
  });
  await app.open(await company.addUser('sales'), `/orders/${order.id}`);

  await app.tapButton('Amend');
  await app.fill('Reason', 'Two more stores');
  await app.tapButtons('Navy M', '6', '1', '00', 'Amend');
  await app.expectText('An amendment is waiting for approval');
  await app.expectText('49,000.00');

  await secondApp.open(company.admin);
  await approveFromHome(secondApp, 'Two more stores');

  await app.expectText('61,000.00');
  await app.tapButton('More actions');
  await app.tapText('Amendment history');
  await expect(app.page.getByLabel('From 4,900 to 6,100', { exact: true })).toBeVisible();
});

test('an order of five sizes shows its last size on a small phone without swiping', async ({ app, page, company }) => {
  const lines = ['S', 'M', 'L', 'XL', 'XXL'].map((size) => ({ colour: 'Navy', size, qty: 1000, unitPrice: '5' }));
  const order = await company.createConfirmedOrder({ lines });
  await page.setViewportSize({ width: 320, height: 1200 });

  await app.open(company.admin, `/orders/${order.id}`);

  await expect(app.getText('XXL')).toBeInViewport({ ratio: 1 });
});
