import { screen, waitFor } from '@testing-library/react-native';

import ImportScreen from '@/app/(main)/import';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { exportStock, type ImportIssue, type ImportPreview, type OrderImportPreview } from '@/services/generated';

import { buildParty } from '../fixtures/base-data';
import { api, device, pressButton, renderScreen, renderWithProviders } from '../support/render';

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

  it('reports a file that the picker cannot open', async () => {
    jest.spyOn(device.filePicker, 'pickFile').mockRejectedValue(new Error('Failed to copy the file'));

    await chooseFile('materials');

    expect(await screen.findByText(/The file could not be opened/)).toBeOnTheScreen();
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
