import { type ApiCompany, generateEmail, getDate, PASSWORD } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

async function tapButtons(app: App, ...names: string[]) {
  for (const name of names) await app.tapButton(name);
}

/** Unlike `app.fill`, this counts the tap that focuses the field. */
async function tapAndFill(app: App, label: string, text: string) {
  await app.tap(app.page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).last());
  await app.fill(label, text);
}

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
    await tapButtons(app, '90 days', 'Next');
    await tapButtons(app, 'Add colour', 'Navy', 'White', 'Done', 'Add size', 'M', 'L', 'Done');
    await tapButtons(app, 'Navy M', '6', '00', 'Next cell', '4', '00', 'Next cell', 'Copy row above');
    await app.fill('Unit price', '8.50');
    await app.fill('Exchange rate', '7.10');
    await app.expectText('USD 17,000.00');
    await tapButtons(app, 'Next', 'Submit');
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

    await tapButtons(app, 'Close', 'Back', 'Submit');
    await app.confirm('Submit');
    await app.expectText('Waiting for approval');
  });

  await test.step('approve on the second phone', () => approveFromHome(secondApp, 'USD 8.50'));

  await test.step('ship navy, then white', async () => {
    await tapButtons(app, 'Record shipment', 'White M', '0', 'Next cell', '0', 'Hide keypad', 'Save');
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

test('an order of 3 colours × 5 sizes takes at most 16 taps from Home, with its own ratio', async ({
  app,
  company,
}) => {
  const customerId = (await company.createCustomer()).id;
  await company.createSample({ customerId, colours: ['Navy', 'White', 'Red'], sizes: ['XS', 'S', 'M', 'L', 'XL'] });
  await app.open(company.admin);

  await app.tapText('New order');
  await app.choose('Style', 'P2701');
  await app.expectText('Nordvik Apparel');
  await tapButtons(app, '90 days', 'Next', 'Fill by ratio');
  await tapAndFill(app, 'Total pieces', '6000');
  for (const [size, weight] of Object.entries({ XS: '2', S: '4', M: '7', L: '5', XL: '2' }))
    await tapAndFill(app, size, weight);
  await app.tapButton('Fill');
  await tapAndFill(app, 'Unit price', '8');
  await tapButtons(app, 'Next', 'Submit');
  await app.expectText('SO-0001 is confirmed');

  const order = await company.admin.get(`/orders/${(await company.admin.get('/orders')).items[0].id}`);
  expect(order.lines.map((line: { qty: number }) => line.qty)).toEqual(Array(3).fill([200, 400, 700, 500, 200]).flat());
  expect(app.tapCount).toBeLessThanOrEqual(16);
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

  await tapButtons(app, 'Edit', 'Next');
  await app.fill('Unit price', '10.50');
  await tapButtons(app, 'Next', 'Submit');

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
  await tapButtons(app, 'Navy M', '6', '1', '00', 'Amend');
  await app.expectText('An amendment is waiting for approval');
  await app.expectText('49,000.00');

  await secondApp.open(company.admin);
  await approveFromHome(secondApp, 'Two more stores');

  await app.expectText('61,000.00');
  await app.tapButton('More actions');
  await app.tapText('Amendment history');
  await expect(app.page.getByLabel('From 4,900 to 6,100', { exact: true })).toBeVisible();
});

test('the keypad keeps the active cell of a 20 × 40 matrix in view', async ({ app, company }) => {
  const colours = Array.from({ length: 20 }, (_, index) => `C${index + 1}`);
  const sizes = Array.from({ length: 40 }, (_, index) => `W${index + 1}`);
  const sample = await company.createSample({ customerId: (await company.createCustomer()).id, colours, sizes });
  await app.open(company.admin, `/orders/new?sampleId=${sample.id}`);
  await tapButtons(app, '90 days', 'Next');

  await app.tap(app.page.getByLabel('C10 W40', { exact: true }));
  await app.tapButton('Next cell');

  await expect(app.page.getByLabel('C11 W1', { exact: true })).toBeInViewport({ ratio: 0.9 });
});

test('a customer added from the picker is selected in the order', async ({ app, company }) => {
  await app.open(company.admin, '/orders/new');

  await tapButtons(app, 'Customer', 'New customer');
  await app.fill('Name', 'Maison Arlet');
  await app.tapButton('Save');

  await expect(app.getButton('Customer')).toContainText('Maison Arlet');
});

test('Next scrolls to a missing ship date on a small phone', async ({ app, page, company }) => {
  const sample = await company.createSample({ customerId: (await company.createCustomer()).id });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(company.admin, `/orders/new?sampleId=${sample.id}`);

  await app.tapButton('Next');

  await expect(page.getByRole('alert').filter({ visible: true })).toBeInViewport();
});

test('an order of five sizes shows its last size on a small phone without swiping', async ({ app, page, company }) => {
  const lines = ['S', 'M', 'L', 'XL', 'XXL'].map((size) => ({ colour: 'Navy', size, qty: 1000, unitPrice: '5' }));
  const order = await company.createConfirmedOrder({ lines });
  await page.setViewportSize({ width: 320, height: 1200 });

  await app.open(company.admin, `/orders/${order.id}`);

  await expect(app.getText('XXL')).toBeInViewport({ ratio: 1 });
});
