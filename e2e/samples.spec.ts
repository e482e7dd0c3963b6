import { expect, test } from './support/test';

test('a sample with a photo and a bill of materials becomes an order', async ({ app, company }) => {
  await company.createCustomer();
  await company.createMaterial();
  await app.open(company.admin, '/samples');

  await app.tapButton('New sample');
  await app.tapButton('Add photo');
  await app.tapButton('Take photo');
  await app.tapButton('Take photo');
  await app.fill('Style no.', 'P2701');
  await app.fill('Style name', 'Piqué polo');
  await app.choose('Customer', 'Nordvik Apparel');
  await app.tapButton('Colours');
  await app.tapButton('Navy');
  await app.tapButton('Done');
  await app.tapButton('Size range');
  await app.fill('Other sizes', '00, 3-4');
  await app.tapButton('Done');
  await app.tapText('Add material');
  await app.choose('Material', 'Cotton jersey');
  await app.fill('Usage per piece', '1.2');
  await app.tapButton('Done');
  await app.tapButton('Save');

  await expect(app.getButton('Enlarge photo').locator('img')).toHaveJSProperty('naturalWidth', 900);

  await app.tapButton('Convert to order');
  await app.tapButton('90 days');
  await app.tapButton('Next');
  await expect(app.getButton('Navy 00')).toBeVisible();
  for (const name of ['Navy 3-4', '5', '00']) await app.tapButton(name);
  await app.fill('Unit price', '8.50');
  await app.tapButton('Next');
  await app.tapButton('Submit');

  await app.expectText('SO-0001 is confirmed');
  await app.tapTab('Materials');
  await app.expectText(/Needs 600 m/);
});

test('a material added from the picker of a BOM line is selected in that line', async ({ app, company }) => {
  await app.open(company.admin, '/samples/new');

  await app.tapText('Add material');
  await app.tapButton('Material');
  await app.tapButton('New material');
  await app.fill('Code', 'F-2002');
  await app.fill('Name', 'Cotton twill');
  await app.tapButton('Save');

  await expect(app.getSheet().getByRole('button', { name: 'Material', exact: true })).toContainText('Cotton twill');
});
