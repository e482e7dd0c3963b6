import { readFile } from 'node:fs/promises';

import { getDate } from './support/api';
import { chooseCsvFile } from './support/spreadsheets';
import { expect, test } from './support/test';

test('imports materials after a preview', async ({ app, company }) => {
  await app.open(company.admin, '/materials');

  await app.tapButton('Import from a spreadsheet');
  await chooseCsvFile(app, 'Choose file', 'materials.csv', [
    '编码,名称,类别,单位',
    '2001,全棉汗布,面料,米',
    '2002,纽扣,辅料,个',
  ]);
  await app.tapButton('Import 2 rows');

  await app.expectText('2 rows imported');
  await app.expectText('2001 · Fabric');
});

test('imports two styles from the order editor as two drafts', async ({ app, company }) => {
  const customer = await company.createCustomer();
  await company.createSample({ styleNo: 'P2701', customerId: customer.id });
  await app.open(company.admin);

  await app.tapButton('New order');
  await app.tapButton('Import from a spreadsheet');
  await chooseCsvFile(app, 'Choose file', 'po.csv', ['Style,Colour,S,M,Price', 'P2701,Navy,5,10,8.5', 'T1,Red,1,2,4']);
  await app.chooseDate('Ship date', getDate(40));
  await app.tapButton('Create 2 draft orders');

  await app.expectText('2 draft orders created');
  await app.expectText('CNY 127.50');
  await app.expectText('CNY 12.00');
});

test('shares the order list as a workbook', async ({ app, page, company }) => {
  await company.createConfirmedOrder();
  await app.open(company.admin, '/orders');

  const download = page.waitForEvent('download');
  await app.tapButton('More actions');
  await app.tapButton('Export to Excel');

  expect((await download).suggestedFilename()).toBe(`Orders ${getDate()}.xlsx`);
  expect((await readFile(await (await download).path())).subarray(0, 2).toString()).toBe('PK');
});
