import { screen, waitFor } from '@testing-library/react-native';

import SizeListScreen from '@/app/(main)/base-data/sizes';
import WorkerListScreen from '@/app/(main)/base-data/workers';
import ImportScreen from '@/app/(main)/import';
import NewMaterialScreen from '@/app/(main)/materials/new';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { buildPage } from '@/dev/fakes/api';
import { exportStock, type ImportIssue, type ImportPreview, type OrderImportPreview } from '@/services/generated';

import { buildMaterial, buildParty, buildWorker, buildWorkshop } from '../fixtures/base-data';
import { api, device, fillField, pressButton, pressText, renderScreen, renderWithProviders } from '../support/render';

async function fillMaterialForm() {
  await fillField('Code', 'F-1001');
  await fillField('Name', 'Cotton piqué');
}

describe('material form', () => {
  it('reads a decimal comma', async () => {
    api.respond('POST /materials', buildMaterial());
    await renderScreen(NewMaterialScreen);

    await fillMaterialForm();
    await fillField('Purchase price', '18,5');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('POST /materials')[0]?.body).toMatchObject({ purchasePrice: '18.5', unit: 'm' });
  });

  it('shows a field error of the server until the field changes', async () => {
    const fields = { code: { code: 'duplicate_value', message: '', params: { value: 'F-1001' } } };
    api.reject('POST /materials', 422, 'duplicate_value', { fields });
    await renderScreen(NewMaterialScreen);
    await fillMaterialForm();
    await pressButton('Save');
    await screen.findAllByText('“F-1001” is already in use.');

    await fillField('Code', 'F-1002');

    expect(screen.queryByText('“F-1001” is already in use.')).toBeNull();
  });

  it('resends the same id and values after a timeout', async () => {
    api.timeOut('POST /materials');
    await renderScreen(NewMaterialScreen);
    await fillMaterialForm();
    await pressButton('Save');

    api.respond('POST /materials', buildMaterial());
    await pressButton('Try again');

    await screen.findByText('Saved');
    const [first, second] = api.getRequests('POST /materials');
    expect(second?.body).toEqual(first?.body);
  });
});

describe('lists edited in a sheet', () => {
  it('adds a worker to the chosen workshop', async () => {
    api.respond('GET /workers', buildPage([]));
    api.respond('GET /workshops', buildPage([buildWorkshop()]));
    api.respond('POST /workers', buildWorker());
    await renderScreen(WorkerListScreen);

    await screen.findByText('No workers yet');
    await pressButton('New worker');
    await fillField('Name', 'Zhang Xiuying');
    await fillField('Piece rate', '2');
    await pressButton('Workshop');
    await pressText('Line 1');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('POST /workers')[0]?.body).toMatchObject({ workshopId: 'workshop-1', pieceRate: '2' });
  });

  it('offers no action to a role other than administrator', async () => {
    api.respond('GET /sizes', buildPage([{ id: 'size-1', name: 'XL', position: 10, archived: false, version: 1 }]));
    await renderScreen(SizeListScreen, { role: 'sales' });

    await screen.findByText('XL');

    expect(screen.queryByRole('button', { name: /New size|XL/ })).toBeNull();
  });
});

describe('spreadsheets', () => {
  const preview: ImportPreview = {
    createdCount: 2,
    existingCount: 0,
    headers: ['Code'],
    rows: [{ isNew: true, cells: ['00731'] }],
    ignoredColumns: [],
  };
  const issue: ImportIssue = {
    code: 'import_not_a_number',
    message: '',
    params: { value: 'many' },
    sheet: null,
    row: 7,
    column: 'E',
    header: 'Stock',
  };

  async function chooseFile(subject: string) {
    device.filePicker.nextFile = { uri: 'file:///stock.csv', name: 'stock.csv', type: 'text/csv' };
    await renderScreen(ImportScreen, { params: { subject } });
    await pressButton('Choose file');
  }

  it('shows what was read before saving', async () => {
    api.respond('POST /imports/materials/preview', preview);

    await chooseFile('materials');

    expect(await screen.findByText('00731')).toBeOnTheScreen();
    expect(api.getRequests('POST /imports/materials')).toEqual([]);
  });

  it('names the row and column of each error', async () => {
    api.reject('POST /imports/materials/preview', 422, 'import_invalid', {
      params: { issueCount: 1, issues: [issue] },
    });

    await chooseFile('materials');

    expect(await screen.findByText('Row 7, column E · Stock')).toBeOnTheScreen();
    expect(screen.getByText('“many” is not a number.')).toBeOnTheScreen();
  });

  it('disables the import when every row exists', async () => {
    api.respond('POST /imports/materials/preview', { ...preview, createdCount: 0, existingCount: 2 });

    await chooseFile('materials');

    expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  });

  it('reports a stated total that differs from the cells', async () => {
    const order = {
      styleNo: 'P1',
      customerPoNo: '',
      sampleId: null,
      styleName: null,
      coverPhotoId: null,
      customerId: buildParty().id,
      currency: 'CNY',
    };
    const orderPreview: OrderImportPreview = {
      orders: [{ ...order, lines: [{ colour: 'Navy', size: 'M', qty: 1700, unitPrice: '8.5' }] }],
      warnings: [{ ...issue, code: 'import_total_mismatch', params: { statedQty: 1800, actualQty: 1700 } }],
      ignoredColumns: [],
    };
    api.respond('POST /imports/orders/preview', orderPreview);

    await chooseFile('orders');

    expect(await screen.findByText('It says 1,800, but the cells add up to 1,700.')).toBeOnTheScreen();
  });

  it('shares an export as a dated workbook', async () => {
    api.respond('GET /exports/stock', new ArrayBuffer(4));
    await renderWithProviders(<ExportButton name="Stock" request={exportStock} />);

    await pressButton('Export to Excel');

    await waitFor(() => expect(device.shareSheet.files[0]?.name).toMatch(/^Stock \d{4}-\d\d-\d\d\.xlsx$/));
  });
});
