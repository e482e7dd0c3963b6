import { type ApiCompany, getDate } from './support/api';
import type { App } from './support/app';
import { expect, test } from './support/test';

const LEAD_TIME_DAYS = 82;
/** Days from the order date to the lab dip, with the template's full lead time. */
const LAB_DIP_DAY = 10;

function createOrderAged(company: ApiCompany, ageDays: number) {
  return company.createConfirmedOrder({ orderDate: getDate(-ageDays), shipDate: getDate(LEAD_TIME_DAYS - ageDays) });
}

/** A draft that needs 1,260 m of fabric. It ships in 14 days, so its fabric is planned in 6. */
async function createRushDraft(company: ApiCompany) {
  const fabric = await company.createMaterial({ supplierId: (await company.createSupplier()).id, purchasePrice: '10' });
  const sample = await company.createSample({
    bom: [{ materialId: fabric.id, usagePerPiece: '1.2', wastagePct: '5' }],
  });
  await company.admin.post('/orders', {
    customerId: (await company.createCustomer()).id,
    sampleId: sample.id,
    currency: 'CNY',
    shipDate: getDate(14),
    lines: [{ colour: 'Navy', size: 'M', qty: 1000, unitPrice: '10' }],
  });
}

async function confirmDraftAndBuyShortage(app: App) {
  await app.tapTab('Orders');
  await app.tapText('Nordvik Apparel');
  await app.tapButton('Submit');
  await app.confirm('Submit');
  await expect(app.getButton('Amend')).toBeVisible();
  await app.tapTab('Materials');
  await app.expectText('1,260 short');
  await app.tapButton('Create PO for the shortage');
  await app.tapButton('Submit');
}

test('completes the fabric steps as the shortage is bought and received', async ({ app, company }) => {
  await createRushDraft(company);
  await app.open(company.admin);

  await confirmDraftAndBuyShortage(app);
  await app.tapButton('Receive');
  await app.tapButton('Receive into stock');
  await app.expectText('1,260 of 1,260 m received');
  await app.tapButton('Back');
  await app.tapTab('Follow-up');

  await app.expectText('Purchases and stock cover the fabric');
  await app.expectText('Stock and issues cover the fabric');
  await app.tapButton('Back');
  await app.expectText('On track');
});

test('shows a delayed fabric delivery in the forecast, on the list card and on Home', async ({ app, company }) => {
  await createRushDraft(company);
  await app.open(company.admin);
  await confirmDraftAndBuyShortage(app);

  await app.tapButton('Change date');
  await app.tapButton('In 14 days');
  await app.expectText('Expected date changed');

  await app.tapButton('Back');
  await app.tapTab('Follow-up');
  await app.expectText(/ · \+8 days$/);
  await app.tapButton('Back');
  await app.expectText('Forecast +8 days');
  await app.tapTab('Home');
  await app.expectText('Fabric on PO-0001 is expected 8 days late');
});

test('moves the forecast when a critical step is rescheduled', async ({ app, company }) => {
  const order = await createOrderAged(company, LAB_DIP_DAY);
  await app.open(company.admin, `/orders/${order.id}?tab=follow-up`);

  await app.tapButton('Reschedule');
  await app.tapButton('+3 days');
  await app.fill('Reason', 'Second submission');
  await app.tapButton('Save');

  await app.expectText(/ · \+3 days$/);
  await app.tapTab('Activity');
  await app.expectText(/Moved “Lab dip approved” from .* Second submission/);
});

test('shows why an order is at risk within 2 taps from Home', async ({ app, company }) => {
  await createOrderAged(company, LAB_DIP_DAY + 2);
  await app.open(company.admin);

  await app.tapText('Lab dip approved is 2 days late');

  await expect(app.page).toHaveURL(/\/orders\//);
  await expect(app.getButton('Lab dip approved is 2 days late')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(2);
});

test("completes today's step within 2 taps from Home", async ({ app, company }) => {
  await createOrderAged(company, LAB_DIP_DAY);
  await app.open(company.admin);

  await app.tapText('Due today');
  await app.tapButton('Mark done');

  await app.expectText('Done: Lab dip approved');
  await expect(app.getText('Due today')).toHaveCount(0);
  expect(app.tapCount).toBeLessThanOrEqual(2);
});

test('gives a step added to the template to the next confirmed order', async ({ app, company }) => {
  await app.open(company.admin, '/follow-up');
  await app.tapButton('Follow-up template');
  await app.tapButton('Add a step');
  await app.fill('Step name', 'Fit sample approved');
  await app.tapButton('Done');
  await app.tapButton('Save');
  await app.expectText('Saved');

  const order = await createOrderAged(company, 0);

  const { milestones } = await company.admin.get(`/orders/${order.id}/tracking`);
  expect(milestones).toContainEqual(
    expect.objectContaining({ name: 'Fit sample approved', plannedDate: getDate(LEAD_TIME_DAYS - 30) }),
  );
});

test('backdates a step, then adds one for a colleague', async ({ app, company }) => {
  const buyer = await company.addUser('buyer');
  const order = await createOrderAged(company, LAB_DIP_DAY + 1);
  await app.open(company.admin, `/orders/${order.id}?tab=follow-up`);

  await app.tapText(/^Lab dip approved$/);
  await app.tapText('Done on an earlier day');
  await app.tapButton('Yesterday');
  await app.expectText('Done: Lab dip approved');
  await expect(app.getText(/day late/)).toHaveCount(0);
  await app.tapButton('Add a step');
  await app.fill('Step name', 'Book the dye lot');
  await app.chooseDate('Planned date', getDate(2));
  await app.choose('Owner', 'Li Wei');
  await app.tapButton('Save');

  await app.expectText('Step added');
  const worklist = await buyer.get(`/milestones?ownerId=${buyer.session.user.id}`);
  expect(worklist.items).toMatchObject([{ name: 'Book the dye lot', dueInDays: 2 }]);
});
