import { screen, waitFor } from '@testing-library/react-native';

import ProformaPreviewScreen from '@/app/(main)/orders/[id]/proforma';
import TradeDocListScreen from '@/app/(main)/trade-docs';
import TradeDocScreen from '@/app/(main)/trade-docs/[id]';
import EditTradeDocScreen from '@/app/(main)/trade-docs/[id]/edit';
import NewInvoiceScreen from '@/app/(main)/trade-docs/new-invoice';
import NewPackingListScreen from '@/app/(main)/trade-docs/new-packing-list';
import { OrderDocumentsCard } from '@/components/trade/OrderDocumentsCard';
import { buildPage } from '@/dev/fakes/api';
import type { InvoiceRead, PackingListRead } from '@/services/generated';

import { buildOrder } from '../fixtures/orders';
import { buildInvoice, buildInvoiceDraft, buildPackingList } from '../fixtures/trade';
import {
  api,
  currentRoute,
  device,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  renderWithProviders,
  setOnline,
} from '../support/render';
import { waitForRequestBody } from '../support/requests';

const HTML = '<title>SO-0001</title>';

function renderDocument(document: InvoiceRead | PackingListRead) {
  api.respond('GET /trade-docs/{id}', document);
  api.respond('GET /trade-docs/{id}/html', () => HTML);
  return renderScreen(TradeDocScreen, { params: { id: document.id } });
}

describe('document list', () => {
  it('offers the first invoice when empty', async () => {
    api.respond('GET /trade-docs', buildPage([]));
    await renderScreen(TradeDocListScreen);
    await screen.findByText('No invoices yet');

    await pressButton('New invoice');

    expect(currentRoute.pathname).toBe('/trade-docs/new-invoice');
  });

  it('names its roles to a warehouse clerk', async () => {
    await renderScreen(TradeDocListScreen, { role: 'warehouse' });

    expect(screen.getByText('Available to: Administrator, Merchandiser, Accountant.')).toBeOnTheScreen();
  });
});

describe('invoice', () => {
  it('shows a unit price that all lines share once', async () => {
    await renderDocument(buildInvoice());

    expect(await screen.findByText('USD 8.50')).toBeOnTheScreen();
  });
});

describe('sending a document', () => {
  it('disables Share and names the cell when packed qty differs from invoice qty', async () => {
    const cells = [{ colour: 'Navy', size: 'M', invoicedQty: 1014, packedQty: 1000 }];
    const mismatch = { invoice: buildInvoice(), packingList: buildPackingList(), cells };
    await renderDocument(buildPackingList({ mismatch, allowedActions: ['edit', 'void'] }));

    expect(await screen.findByText(/Navy \/ M: 1,000 packed, 1,014 invoiced/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('shares a PDF named after the document', async () => {
    await renderDocument(buildInvoice());

    await pressButton('Share');

    await waitFor(() => expect(device.shareSheet.files).toMatchObject([{ name: 'INV-0001.pdf' }]));
  });

  it('shares nothing when the server finds a mismatch that the screen has not loaded', async () => {
    await renderDocument(buildInvoice());
    const params = { invoiceNo: 'INV-0001', packingListNo: 'PL-0001', cellNames: 'Navy / M' };
    api.reject('GET /trade-docs/{id}/html', 422, 'packing_list_mismatch', { params });

    await pressButton('Share');

    expect(await screen.findByText('PL-0001 does not match INV-0001: Navy / M.')).toBeOnTheScreen();
    expect(device.shareSheet.files).toEqual([]);
  });

  it('e-mails the customer’s address by default', async () => {
    await renderDocument(buildInvoice());
    api.respond('POST /trade-docs/{id}/email', buildInvoice());

    await pressButton('E-mail');
    await pressButton('Send');

    expect(await screen.findByText('Sent to elin@example.com')).toBeOnTheScreen();
  });

  it('offers the share sheet after a 502', async () => {
    await renderDocument(buildInvoice());
    api.reject('POST /trade-docs/{id}/email', 502, 'mail_delivery_failed');
    await pressButton('E-mail');
    await pressButton('Send');

    await pressButton('Share the PDF instead');

    await waitFor(() => expect(device.shareSheet.files).toHaveLength(1));
  });

  it('has no Share button for a voided document', async () => {
    await renderDocument(
      buildInvoice({ voidedAt: '2027-03-02T00:00:00Z', voidReason: 'Duplicate', allowedActions: [] }),
    );

    await screen.findByText('Duplicate');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('prints a loaded proforma invoice while offline', async () => {
    api.respond('GET /orders/{id}/proforma/html', () => HTML);
    await renderScreen(ProformaPreviewScreen, { params: { id: 'order-1' } });
    await screen.findByText(HTML);
    await setOnline(false);

    await pressButton('Share PDF');

    await waitFor(() => expect(device.printer.pages).toEqual([HTML]));
  });
});

describe('invoice editor', () => {
  it('applies an edited price to the sizes that shared it', async () => {
    const lines = [
      { colour: 'Navy', size: 'M', qty: 10, unitPrice: '8.50' },
      { colour: 'Navy', size: 'L', qty: 20, unitPrice: '9' },
    ];
    api.respond('GET /orders/{id}/invoice-draft', buildInvoiceDraft({ lines }));
    api.respond('POST /trade-docs', buildInvoice());
    await renderScreen(NewInvoiceScreen, { params: { orderId: 'order-1' } });

    await fillField('Unit price, L', '9.25');
    await pressButton('Save');

    expect(await waitForRequestBody('POST /trade-docs')).toMatchObject({
      lines: [
        { size: 'M', unitPrice: '8.5' },
        { size: 'L', unitPrice: '9.25' },
      ],
    });
  });

  it('requires a quantity when the order is fully invoiced', async () => {
    const lines = buildInvoiceDraft().lines.map((line) => ({ ...line, qty: 0 }));
    api.respond('GET /orders/{id}/invoice-draft', buildInvoiceDraft({ lines }));
    await renderScreen(NewInvoiceScreen, { params: { orderId: 'order-1' } });

    await pressButton('Save');

    expect(await screen.findByText('Enter at least one quantity.')).toBeOnTheScreen();
  });

  it('saves an edit with the invoice’s own lines and version', async () => {
    const lines = [{ colour: 'Navy', size: 'M', qty: 400, unitPrice: '8' }];
    api.respond('GET /trade-docs/{id}', buildInvoice({ version: 3, lines }));
    api.respond('GET /orders/{id}/invoice-draft', buildInvoiceDraft());
    api.respond('PATCH /trade-docs/{id}', buildInvoice());
    await renderScreen(EditTradeDocScreen, { params: { id: 'invoice-1' } });

    await pressButton('Save');

    expect(await waitForRequestBody('PATCH /trade-docs/{id}')).toMatchObject({ version: 3, lines });
  });
});

describe('packing list editor', () => {
  async function renderFirstRange(invoice = buildInvoice()) {
    api.respond('GET /trade-docs/invoice-1', invoice);
    api.respond('GET /trade-docs/packing-1', buildPackingList());
    await renderScreen(EditTradeDocScreen, { params: { id: 'packing-1', range: '0' } });
  }

  it('shows the mismatch as soon as a range changes', async () => {
    await renderFirstRange();

    await fillField('M', '9');
    await pressButton('Done');

    expect(await screen.findByText(/Navy \/ M: 900 packed, 1,000 invoiced/)).toBeOnTheScreen();
  });

  it('refuses a gross weight below the net weight', async () => {
    await renderFirstRange();

    await fillField('Gross weight', '7');
    await pressButton('Done');

    expect(await screen.findByText('Gross weight cannot be below net weight.')).toBeOnTheScreen();
  });

  it('marks a weight that is not a number', async () => {
    await renderFirstRange();

    await fillField('Net weight', 'abc');
    await pressButton('Done');

    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
  });

  it('names an invalid quantity of a colour that is not selected', async () => {
    await renderFirstRange(buildInvoice({ colours: ['Navy', 'White'] }));
    await fillField('M', 'abc');
    await pressButton('White');

    await pressButton('Done');

    expect(await screen.findByText('Navy / M: Enter a number.')).toBeOnTheScreen();
  });

  it('opens the only unpacked invoice of an order', async () => {
    api.respond('GET /trade-docs', buildPage([buildInvoice()]));
    api.respond('GET /trade-docs/{id}', buildInvoice());
    await renderScreen(NewPackingListScreen, { params: { orderId: 'order-1' } });

    expect(await screen.findByText('2,400 pcs to pack')).toBeOnTheScreen();
  });

  it('packs the invoice chosen from several unpacked ones', async () => {
    const secondInvoice = buildInvoice({ id: 'invoice-2', docNo: 'INV-0002', lines: buildInvoice().lines.slice(0, 1) });
    api.respond('GET /trade-docs', buildPage([buildInvoice(), secondInvoice]));
    api.respond('GET /trade-docs/invoice-2', secondInvoice);
    await renderScreen(NewPackingListScreen, { params: { orderId: 'order-1' } });

    await pressText('INV-0002');

    expect(await screen.findByText('1,000 pcs to pack')).toBeOnTheScreen();
  });

  it('offers an invoice when the order has none to pack', async () => {
    api.respond('GET /trade-docs', buildPage([buildPackingList(), buildInvoice()]));
    await renderScreen(NewPackingListScreen, { params: { orderId: 'order-1' } });

    await pressButton('New invoice');

    expect(currentRoute.pathname).toBe('/trade-docs/new-invoice');
  });
});

describe('OrderDocumentsCard', () => {
  it('offers a packing list for an invoice that has none', async () => {
    api.respond('GET /trade-docs', buildPage([buildInvoice()]));
    api.respond('GET /letters-of-credit', buildPage([]));
    await renderWithProviders(<OrderDocumentsCard order={buildOrder({ stage: 'confirmed' })} />);

    await pressText('Packing list for INV-0001');

    expect(currentRoute).toMatchObject({
      pathname: '/trade-docs/new-packing-list',
      params: { invoiceId: 'invoice-1' },
    });
  });

  it('requests no documents for a buyer', async () => {
    await renderWithProviders(<OrderDocumentsCard order={buildOrder()} />, { role: 'buyer' });

    expect(api.getRequests('GET /trade-docs')).toEqual([]);
  });
});
