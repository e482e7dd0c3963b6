import type { App } from './support/app';
import { expect, test } from './support/test';

/** Unlike `app.fill`, this counts the tap that focuses the field. */
async function tapAndFill(app: App, label: string, text: string) {
  await app.tap(app.page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).last());
  await app.fill(label, text);
}

test('the keypad keeps the active cell of a 20 × 40 matrix in view', async ({ app, company }) => {
  const colours = Array.from({ length: 20 }, (_, index) => `C${index + 1}`);
  const sizes = Array.from({ length: 40 }, (_, index) => `W${index + 1}`);
  const sample = await company.createSample({ customerId: (await company.createCustomer()).id, colours, sizes });
  await app.open(company.admin, `/orders/new?sampleId=${sample.id}`);
  await app.tapButtons('90 days', 'Next');

  await app.tap(app.page.getByLabel('C10 W40', { exact: true }));
  await app.tapButton('Next cell');

  await expect(app.page.getByLabel('C11 W1', { exact: true })).toBeInViewport({ ratio: 0.9 });
});

test('a customer added from the picker is selected in the order', async ({ app, company }) => {
  await app.open(company.admin, '/orders/new');

  await app.tapButtons('Customer', 'New customer');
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
  await app.tapButtons('90 days', 'Next', 'Fill by ratio');
  await tapAndFill(app, 'Total pieces', '6000');
  for (const [size, weight] of Object.entries({ XS: '2', S: '4', M: '7', L: '5', XL: '2' }))
    await tapAndFill(app, size, weight);
  await app.tapButton('Fill');
  await tapAndFill(app, 'Unit price', '8');
  await app.tapButtons('Next', 'Submit');
  await app.expectText('SO-0001 is confirmed');

  const order = await company.admin.get(`/orders/${(await company.admin.get('/orders')).items[0].id}`);
  expect(order.lines.map((line: { qty: number }) => line.qty)).toEqual(Array(3).fill([200, 400, 700, 500, 200]).flat());
  expect(app.tapCount).toBeLessThanOrEqual(16);
});

test('a long colour name wraps in the matrix and stays level with its cells', async ({ app, page, company }) => {
  const colour = 'Heather charcoal melange 19-3907 TCX';
  const customerId = (await company.createCustomer()).id;
  const sample = await company.createSample({ customerId, colours: [colour, 'Navy'] });
  await page.setViewportSize({ width: 320, height: 800 });
  await app.open(company.admin, `/orders/new?sampleId=${sample.id}`);

  await app.tapButtons('90 days', 'Next');

  const getHeight = (element: Element) => element.scrollHeight;
  const nameHeight = await app.getText(colour).evaluate(getHeight);
  await expect.poll(() => app.getButton(`${colour} M`).evaluate(getHeight)).toBeGreaterThan(nameHeight);
});

test('a sheet keeps its focused field in view when it loses height', async ({ app, page, company }) => {
  await app.open(company.admin, '/samples/new');
  await app.tapButton('Colours');
  const field = page.getByRole('textbox', { name: 'Other colours' });
  await field.focus();

  await page.setViewportSize({ width: 390, height: 320 });

  await expect(field).toBeInViewport({ ratio: 1 });
});
