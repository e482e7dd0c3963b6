import { getDate } from './support/api';
import { test } from './support/test';

test('targets set for a year are compared with the orders of each month', async ({ app, company }) => {
  await company.createConfirmedOrder({ shipDate: getDate() });
  await app.open(company.admin, '/sales-plan');

  await app.tapButton('Set targets');
  await app.fill('January amount', '40000');
  await app.tapButton('Copy January to all months');
  await app.tapButton('Save');

  await app.expectText('25% booked');
  await app.tapText('Nordvik Apparel');
  await app.expectText('This order is 25% of the target.');
});
