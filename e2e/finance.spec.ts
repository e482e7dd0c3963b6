import { type ApiCompany, getDate } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

async function tapButtons(app: App, ...names: string[]) {
  for (const name of names) await app.tapButton(name);
}

/** Gives the order CNY 20,000 of material and CNY 8,000 of labour on 1,000 packed pieces. */
async function produceOrder(company: ApiCompany, orderId: string) {
  const { admin } = company;
  const materialId = (await company.createMaterial()).id;
  await admin.post('/stock/receive', { materialId, qty: '1000', unitCost: '20' });
  await admin.post('/stock/issue', { materialId, qty: '1000', orderId });
  const workshopId = (await admin.post('/workshops', { name: 'Line 1' })).id;
  const workerId = (await admin.post('/workers', { name: 'Zhang Xiuying', workshopId, pieceRate: '8' })).id;
  const output = { process: 'packing', qty: 1000, date: getDate() };
  await admin.post('/production-records', { orderId, workshopId, workerId, ...output });
}

test('acceptance check 8: costs of 20,000 + 8,000 + 2,000 on 1,000 shipped pieces show a unit cost of 30.00', async ({
  app,
  company,
}) => {
  const lines = [{ colour: 'Navy', size: 'M', qty: 1000, unitPrice: '40' }];
  const order = await company.createConfirmedOrder({ lines });
  await produceOrder(company, order.id);
  await company.admin.post('/shipments', { orderId: order.id, date: getDate(), isFinal: true, lines });
  await app.open(await company.addUser('finance'), `/orders/${order.id}`);

  await app.tapButton('Add cost');
  await app.fill('Amount', '2000');
  await app.tapButton('Save');

  await app.expectText('CNY 30.00');
  await app.expectText('On 1,000 pcs shipped');
});

test('an order goes from sample to paid and closed', async ({ app, company }) => {
  test.slow();
  const customerId = (await company.createCustomer({ currency: 'USD' })).id;
  const sample = await company.createSample({ customerId });
  const findOrderId = async () => (await company.admin.get('/orders')).items[0].id;
  await app.open(company.admin, `/samples/${sample.id}`);

  await test.step('convert the sample to an order of USD 6,000', async () => {
    await tapButtons(app, 'Convert to order', '90 days', 'Next', 'Navy M', '1', '0', '00', 'Hide keypad');
    await app.fill('Unit price', '6');
    await app.fill('Exchange rate', '7.10');
    await tapButtons(app, 'Next', 'Submit');
    await app.expectText('SO-0001 is confirmed');
  });

  await test.step('record a deposit of 30%', async () => {
    await app.tapButton('Record money in');
    await app.fill('Amount received', '1800');
    await app.tapButton('Save');
    await expect(app.page.getByRole('progressbar', { name: 'Paid' })).toHaveAttribute('aria-valuenow', '30');
  });

  await test.step('produce and ship', async () => {
    await produceOrder(company, await findOrderId());
    await tapButtons(app, 'Record shipment', 'Save');
    await app.expectText(/SH-0001 recorded/);
  });

  await test.step('receive the balance less a bank charge, at a higher rate', async () => {
    await app.tapTab('Overview');
    await app.tapButton('Record money in');
    await app.expectText('Open 4,200.00');
    await app.fill('Amount received', '4165');
    await app.fill('Bank charge', '35');
    await app.fill('Exchange rate', '7.20');
    await app.tapButton('Save');
    await expect(app.page.getByRole('progressbar', { name: 'Paid' })).toHaveAttribute('aria-valuenow', '100');
  });

  await test.step('close the order', async () => {
    await app.tapButton('Close order');
    await app.tap(app.getSheet().getByRole('button', { name: 'Close order' }));
    await app.expectText('SO-0001 is closed');
  });

  await test.step('see the profit and the exchange gain', async () => {
    await app.tapButton('Details');
    await app.expectText('14,600.00');
    await app.expectText('CNY 420.00');
  });

  const { milestones } = await company.admin.get(`/orders/${await findOrderId()}/tracking`);
  for (const code of ['deposit_received', 'balance_received']) {
    expect(milestones).toContainEqual(expect.objectContaining({ code, completedDate: getDate() }));
  }
});

test('wages go from output records to the cash book', async ({ app, company }) => {
  await produceOrder(company, (await company.createConfirmedOrder()).id);
  const month = new Date(getDate()).toLocaleDateString('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' });
  await app.open(await company.addUser('finance'), '/finance');

  await tapButtons(app, 'Payroll', 'New payroll run', month, 'Calculate wages', 'Approve');
  await app.confirm('Approve');
  await tapButtons(app, 'Pay', 'Confirm');
  await app.expectText('Wages entered in the cash book');
  await tapButtons(app, 'Back', 'Back', 'Cash book');

  await app.expectText('−8,000.00');
});

test('a deposit is moved to another order, and a refund of it is voided', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await company.createConfirmedOrder({ customerId: order.customerId });
  const receipt = { kind: 'cash_in', orderId: order.id, amount: '3000', currency: 'CNY' };
  const deposit = await company.admin.post('/ledger-entries', receipt);
  await app.open(company.admin, `/finance/entries/${deposit.id}`);

  await app.tapButton('More actions');
  await app.tapText('Move to another order');
  await app.tap(app.getSheet().getByText('SO-0002'));
  await app.expectText('Deposit moved');
  await app.tapButton('Refund');
  await app.fill('Amount paid', '1000');
  await app.tapButton('Save');
  await app.expectText('CNY 2,000.00');
  await app.tapText('PAY-0001');
  await app.expectText(/^Money out$/);
  await app.tapButton('More actions');
  await app.tapText(/^Void$/);
  await app.fill('Reason', 'The bank returned it');
  await app.tapButton('Void');
  await app.expectText(/^Voided on/);

  expect((await company.admin.get(`/ledger-entries/${deposit.id}`)).deposits).toMatchObject([
    { documentNo: 'SO-0002', amount: '3000.00' },
  ]);
});
