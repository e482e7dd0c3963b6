import { screen } from '@testing-library/react-native';

import SearchScreen from '@/app/(main)/search';

import { buildSearchResults, ORDER_REFERENCE } from '../fixtures/follow-up';
import { api, currentRoute, fillField, pressText, renderScreen } from '../support/render';

describe('search', () => {
  it('sends no request until the user types', async () => {
    await renderScreen(SearchScreen);

    expect(screen.getByText('Find any record')).toBeOnTheScreen();
    expect(api.getRequests('GET /search')).toEqual([]);
  });

  it('opens an order found by its customer PO number', async () => {
    api.respond('GET /search', buildSearchResults({ orders: [{ ...ORDER_REFERENCE, customerPoNo: '45001' }] }));
    await renderScreen(SearchScreen);

    await fillField('Search', '45001');
    await pressText(/PO 45001/);

    expect(currentRoute.pathname).toBe('/orders/order-1');
  });

  it('reveals further matches with "Show more"', async () => {
    const samples = ['A1', 'A2', 'A3', 'A4', 'A5'].map((id) => ({ id, styleNo: id, name: 'Polo', coverPhotoId: null }));
    api.respond('GET /search', buildSearchResults({ samples }));
    await renderScreen(SearchScreen);
    await fillField('Search', 'A');
    await screen.findByText('A4');
    expect(screen.queryByText('A5')).toBeNull();

    await pressText('Show more');

    expect(screen.getByText('A5')).toBeOnTheScreen();
  });

  it('shows "No results" when nothing matches', async () => {
    api.respond('GET /search', buildSearchResults());
    await renderScreen(SearchScreen);

    await fillField('Search', 'zzz');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
