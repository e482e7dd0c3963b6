import { type ApiCompany, getDate } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

const CARTON = { netKg: '7.2', grossKg: '8.4', lengthCm: '60', widthCm: '40', heightCm: '30' };

async function createInvoice(company: ApiCompany) {
  const customer = await company.createCustomer({ email: 'elin@example.com' });
  const order = await company.createConfirmedOrder({ customerId: customer.id });
  const lines = [{ colour: 'Navy', size: 'M', qty: 1000, unitPrice: '10' }];
  return company.admin.post('/trade-docs', { type: 'invoice', orderId: order.id, lines });
}

/** The preview's share sheet downloads the file. */
async function shareAndGetFileName(app: App, buttonLabel: string) {
  const download = app.page.waitForEvent('download');
  await app.tapButton(buttonLabel);
  return (await download).suggestedFilename();
}

function getPreviewBody(app: App, title: string) {
  return app.page.getByTitle(title).contentFrame().locator('body');
}

test('acceptance check 9: a packing list that differs from its invoice blocks Share until it is corrected', async ({
  app,
  company,
}) => {
  const invoice = await createInvoice(company);
  const packingList = await company.admin.post('/trade-docs', {
    type: 'packing_list',
    orderId: invoice.orderId,
    invoiceId: invoice.id,
    lines: [{ ...CARTON, cartonCount: 41, contents: [{ colour: 'Navy', size: 'M', qty: 24 }] }],
  });
  await app.open(company.admin, `/trade-docs/${packingList.id}`);

  await app.expectText('Does not match invoice INV-0001');
  await app.expectText('Navy / M: 984 packed, 1,000 invoiced.');
  await expect(app.getButton('Share')).toBeDisabled();
  await expect(app.getButton('E-mail')).toBeDisabled();

  await app.tapButton('Pack the remaining 16 pcs');
  await app.tapButton('Pack 1 carton');
  await app.tapButton('Save');

  expect(await shareAndGetFileName(app, 'Share')).toBe('PL-0001.pdf');
});

test('an order is invoiced, packed by size and previewed', async ({ app, company }) => {
  await company.createConfirmedOrder();
  await app.open(await company.addUser('sales'), '/trade-docs');

  await app.tapButton('New invoice');
  await app.tapText('SO-0001');
  await app.fill('Vessel and voyage', 'Anna V.12');
  await app.tapButton('Save');
  await app.tapText('Create packing list');
  await app.tapButton('Pack by size');
  const carton = {
    'Pieces per carton': '24',
    'Net weight': '7.2',
    'Gross weight': '8.4',
    Length: '60',
    Width: '40',
    Height: '30',
  };
  for (const [label, value] of Object.entries(carton)) await app.fill(label, value);
  await app.tapButton('Pack 42 cartons');
  await app.expectText('Matches invoice INV-0001');
  await app.tapButton('Save');
  await app.expectText('Packing list PL-0001');
  await app.tapButton('Preview');

  await expect(getPreviewBody(app, 'PL-0001')).toContainText('SAY FORTY-TWO CARTONS ONLY');
  await expect(getPreviewBody(app, 'PL-0001')).toContainText('Anna V.12');
});

test('an invoice is e-mailed to the customer’s address', async ({ app, company }) => {
  const invoice = await createInvoice(company);
  await app.open(company.admin, `/trade-docs/${invoice.id}`);

  await app.tapButton('E-mail');
  await app.tapButton('Send');

  await app.expectText('Sent to elin@example.com');
  const [latestEntry] = (await company.admin.get(`/orders/${invoice.orderId}/activity`)).items;
  expect(latestEntry).toMatchObject({ code: 'trade_doc_emailed', params: { recipient: 'elin@example.com' } });
});

test('the proforma invoice is previewed and shared', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await app.open(company.admin, `/orders/${order.id}/proforma`);

  await expect(getPreviewBody(app, 'Proforma invoice')).toContainText('SAY CHINESE YUAN TEN THOUSAND ONLY');
  expect(await shareAndGetFileName(app, 'Share PDF')).toBe('Proforma-SO-0001.pdf');
});

test('the proforma invoice names its roles to a buyer', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await app.open(await company.addUser('buyer'), `/orders/${order.id}/proforma`);

  await app.expectText('Available to: Administrator, Merchandiser, Accountant.');
});

test('the status report is previewed and shared', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  await app.open(company.admin, `/orders/${order.id}/status-report`);

  await expect(getPreviewBody(app, 'Status report')).toContainText('Lab dip approved');
  expect(await shareAndGetFileName(app, 'Share PDF')).toBe('Status-SO-0001.pdf');
});

test('the purchase order is previewed and shared', async ({ app, company }) => {
  const lines = [{ materialId: (await company.createMaterial()).id, qty: '100', price: '10' }];
  const purchaseOrder = await company.admin.post('/purchase-orders', {
    supplierId: (await company.createSupplier()).id,
    lines,
  });
  await app.open(await company.addUser('buyer'), `/purchase-orders/${purchaseOrder.id}/print`);

  await expect(getPreviewBody(app, 'Purchase order')).toContainText('Cotton jersey');
  expect(await shareAndGetFileName(app, 'Share PDF')).toBe('PO-0001.pdf');
});

test('a letter of credit is recorded, presented and paid', async ({ app, company }) => {
  await company.createConfirmedOrder();
  await app.open(await company.addUser('finance'), '/letters-of-credit');

  await app.tapButton('Record letter of credit');
  await app.choose('Order', 'SO-0001');
  await app.fill('L/C no.', 'LC-778');
  await app.tapButton('Save');
  await app.expectText('90 days left');
  await app.tapButton('Mark as presented');
  await app.tapButton('Confirm');
  await app.tapButton('Mark as paid');
  await app.tapButton('Confirm');

  await app.expectText(/^Paid$/);
});

test('a letter of credit is amended', async ({ app, company }) => {
  const order = await company.createConfirmedOrder();
  const terms = { amount: '10000', currency: 'CNY', latestShipDate: getDate(90), expiry: getDate(111) };
  const credit = await company.admin.post('/letters-of-credit', { lcNo: 'LC-778', orderId: order.id, ...terms });
  await app.open(await company.addUser('finance'), `/letters-of-credit/${credit.id}`);

  await app.tapButton('Edit');
  await app.fill('Amount', '12000');
  await app.tapButton('Save');

  await app.expectText('CNY 12,000.00');
});

test('acceptance check 12: write-off is refused while one customs line is unbalanced', async ({ app, company }) => {
  const material = await company.createMaterial();
  const contract = await company.admin.post('/customs-contracts', {
    contractNo: 'B3101',
    expiry: getDate(180),
    materialAllowances: [{ materialId: material.id, qty: '1200' }],
    productAllowances: [{ styleNo: 'P2701', qty: 1000 }],
  });
  const entriesUrl = `/customs-contracts/${contract.id}/entries`;
  await company.admin.post(entriesUrl, { kind: 'usage', materialId: material.id, qty: '1150', date: getDate() });
  await company.admin.post(entriesUrl, { kind: 'export', styleNo: 'P2701', qty: 1000, date: getDate() });
  await app.open(await company.addUser('finance'), `/customs-contracts/${contract.id}`);

  await app.tapButton('Write off');

  await expect(app.getSheet()).toContainText('1 line does not balance');
  await expect(app.getSheet()).toContainText('Cotton jersey50 m left');
  expect((await company.admin.get(`/customs-contracts/${contract.id}`)).status).toBe('open');
});

test('a customs contract is filed, balanced and written off', async ({ app, company }) => {
  await company.createMaterial();
  await app.open(await company.addUser('finance'), '/customs-contracts');

  await app.tapButton('File contract');
  await app.fill('Contract no.', 'B3101');
  await app.choose('Material', 'Cotton jersey');
  await app.fill('Allowance', '1200');
  await app.fill('Style no.', 'P2701');
  await app.fill('Pieces to export', '1000');
  await app.tapButton('Save');
  await app.tapText('1,200 m left');
  await app.fill('Quantity', '1200');
  await app.tapButton('Save');
  await app.expectText('1 of 2 lines balanced');
  await app.tapText('1,000 pcs left');
  await app.fill('Pieces exported', '1000');
  await app.tapButton('Save');
  await app.expectText('2 of 2 lines balanced');
  await app.tapButton('Write off');
  await app.confirm('Write off');

  await app.expectText(/^Written off$/);
});
