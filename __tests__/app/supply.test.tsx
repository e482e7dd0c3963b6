import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import SupplyScreen from '@/app/(main)/(tabs)/supply';
import { buildPage } from '@/dev/fakes/api';

import { buildParty } from '../fixtures/base-data';
import { buildPurchaseOrder, buildSuggestion } from '../fixtures/purchasing';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';

const CREATE_ROUTE = 'POST /purchase-orders/from-suggestions';
const jersey = buildSuggestion();
const rib = buildSuggestion({ materialId: 'material-2', name: 'Rib', suggestedQty: '340' });
const polybag = buildSuggestion({
  materialId: 'material-3',
  name: 'Polybag',
  supplierId: 'supplier-2',
  supplierName: 'Yiwu Packaging',
});

async function pressCheckbox(name: string) {
  const checkbox = await screen.findByRole('checkbox', { name });
  await act(async () => fireEvent.press(checkbox));
}

function renderSuggestions(suggestions = [jersey, rib, polybag]) {
  api.respond('GET /purchase-suggestions', buildPage(suggestions));
  api.respond(CREATE_ROUTE, { items: [buildPurchaseOrder()] }, 201);
  return renderScreen(SupplyScreen, { role: 'buyer' });
}

describe('suggestions', () => {
  it('shows the suggested quantity with its unit', async () => {
    await renderSuggestions([jersey]);

    expect(await screen.findByText('1,260 m')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderSuggestions([]);

    expect(await screen.findByText('Nothing to buy')).toBeOnTheScreen();
  });

  it('offers a buyer a new purchase order when the list is empty', async () => {
    await renderSuggestions([]);

    await pressButton('New purchase order');

    expect(currentRoute.pathname).toBe('/purchase-orders/new');
  });

  it('offers a retry after a timeout', async () => {
    api.timeOut('GET /purchase-suggestions');
    await renderScreen(SupplyScreen);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows "No results" for a search without matches', async () => {
    await renderSuggestions();

    await pressButton('Show search');
    await fillField('Search', 'zipper');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('disables Create PO until something is selected', async () => {
    await renderSuggestions();

    expect(await screen.findByRole('button', { name: 'Create PO' })).toBeDisabled();
  });

  it("totals a supplier's materials when the supplier is selected", async () => {
    await renderSuggestions();

    await pressCheckbox('Keqiao Mill');

    expect(screen.getByText('2 selected · 1 supplier')).toBeOnTheScreen();
    expect(screen.getByText('About CNY 16,000.00')).toBeOnTheScreen();
  });

  it('creates one draft from the selected materials and opens it', async () => {
    await renderSuggestions();

    await pressCheckbox('Cotton jersey');
    await pressCheckbox('Rib');
    await pressButton('Create PO');

    await waitFor(() => expect(currentRoute.pathname).toBe('/purchase-orders/purchase-order-1'));
    expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({
      lines: [
        { materialId: 'material-1', qty: '1260' },
        { materialId: 'material-2', qty: '340' },
      ],
    });
  });

  it('shows the purchase order list after creating several drafts', async () => {
    await renderSuggestions();
    api.respond(CREATE_ROUTE, { items: [buildPurchaseOrder(), buildPurchaseOrder({ id: 'purchase-order-2' })] }, 201);

    await pressCheckbox('Keqiao Mill');
    await pressCheckbox('Yiwu Packaging');
    await pressButton('Create PO');

    expect(await screen.findByRole('tab', { name: 'Purchase orders', selected: true })).toBeOnTheScreen();
  });

  it('buys the quantity that the buyer entered', async () => {
    await renderSuggestions([jersey]);

    await pressText('Cotton jersey');
    await fillField('Quantity to buy', '1300');
    await pressButton('Select for purchase');
    await pressButton('Create PO');

    expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({ lines: [{ qty: '1300' }] });
  });

  it('asks for the supplier of a material that has none', async () => {
    api.respond(
      'GET /parties',
      buildPage([buildParty({ id: 'supplier-9', type: 'supplier', name: 'Shengze Weaving' })]),
    );
    await renderSuggestions([buildSuggestion({ supplierId: null, supplierName: null })]);

    await pressCheckbox('Cotton jersey');
    await pressButton('Create PO');
    await pressText('Shengze Weaving');

    expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({ lines: [{ supplierId: 'supplier-9' }] });
  });

  describe('with two materials that have no supplier', () => {
    async function startPurchase() {
      const suppliers = [
        buildParty({ id: 'supplier-8', type: 'supplier', name: 'Qiaotou Buttons' }),
        buildParty({ id: 'supplier-9', type: 'supplier', name: 'Shengze Weaving' }),
      ];
      api.respond('GET /parties', buildPage(suppliers));
      await renderSuggestions([jersey, rib].map((item) => ({ ...item, supplierId: null, supplierName: null })));
      await pressCheckbox('No supplier yet');
      await pressButton('Create PO');
    }

    it('asks for the supplier of each', async () => {
      await startPurchase();

      await pressText('Shengze Weaving');
      await screen.findByText('Who supplies Rib?');
      await pressText('Qiaotou Buttons');

      expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({
        lines: [{ supplierId: 'supplier-9' }, { supplierId: 'supplier-8' }],
      });
    });

    it('applies one supplier to both on request', async () => {
      await startPurchase();

      fireEvent(await screen.findByLabelText('Same supplier for these 2 materials'), 'valueChange', true);
      await pressText('Shengze Weaving');

      expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({
        lines: [{ supplierId: 'supplier-9' }, { supplierId: 'supplier-9' }],
      });
    });
  });

  it('says that Create PO needs a connection', async () => {
    await renderSuggestions();
    await pressCheckbox('Keqiao Mill');

    await setOnline(false);
    await pressButton('Create PO');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('hides selection from a role that cannot buy', async () => {
    api.respond('GET /purchase-suggestions', buildPage([jersey]));
    await renderScreen(SupplyScreen, { role: 'sales' });

    await screen.findByText('Cotton jersey');

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Create PO' })).toBeNull();
  });
});

describe('purchase order list', () => {
  const params = { segment: 'purchase-orders' };

  it('offers the first purchase order when empty', async () => {
    api.respond('GET /purchase-orders', buildPage([]));
    await renderScreen(SupplyScreen, { params, role: 'buyer' });

    await screen.findByText('No purchase orders yet');
    await pressButton('New purchase order');

    expect(currentRoute.pathname).toBe('/purchase-orders/new');
  });

  it('starts with the expected deliveries for a warehouse clerk', async () => {
    api.respond('GET /purchase-orders', ({ query }) => buildPage(query.status ? [] : [buildPurchaseOrder()]));

    await renderScreen(SupplyScreen, { params, role: 'warehouse' });

    expect(await screen.findByText('Nothing to receive')).toBeOnTheScreen();
  });

  it('marks an overdue purchase order', async () => {
    api.respond('GET /purchase-orders', buildPage([buildPurchaseOrder({ status: 'ordered', overdueDays: 3 })]));
    await renderScreen(SupplyScreen, { params });

    expect(await screen.findByText('3 days late')).toBeOnTheScreen();
  });

  it('shows "No results" when no purchase order is overdue', async () => {
    api.respond('GET /purchase-orders', ({ query }) =>
      buildPage(query.overdue === 'true' ? [] : [buildPurchaseOrder()]),
    );
    await renderScreen(SupplyScreen, { params });

    await pressButton('Overdue');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
