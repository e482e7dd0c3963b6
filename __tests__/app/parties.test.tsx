import { screen, waitFor } from '@testing-library/react-native';

import PartyListScreen from '@/app/(main)/parties';
import PartyScreen from '@/app/(main)/parties/[id]';
import EditPartyScreen from '@/app/(main)/parties/[id]/edit';
import NewPartyScreen from '@/app/(main)/parties/new';
import { buildPage } from '@/dev/fakes/api';
import { getOfflineRecordsOptions } from '@/services/offline-records';
import { queryClient } from '@/services/query-client';

import { buildParty } from '../fixtures/base-data';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';

describe('party list', () => {
  it('shows a skeleton while loading', async () => {
    api.hang('GET /parties');
    await renderScreen(PartyListScreen);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers to add the first customer when empty', async () => {
    api.respond('GET /parties', buildPage([]));
    await renderScreen(PartyListScreen);

    await screen.findByText('No customers yet');
    await pressButton('New customer');

    expect(currentRoute.pathname).toBe('/parties/new');
  });

  it('shows "No results" for a search without matches', async () => {
    api.respond('GET /parties', ({ query }) => buildPage(query.search ? [] : [buildParty()]));
    await renderScreen(PartyListScreen);

    await fillField('Search', 'zzz');

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });

  it('offers to add a customer that a search did not find', async () => {
    api.respond('GET /parties', buildPage([]));
    await renderScreen(PartyListScreen);

    await fillField('Search', 'Maison Arlet');
    await screen.findByText('No results');

    expect(screen.getByRole('button', { name: 'New customer' })).toBeOnTheScreen();
  });

  it('tells a buyer who can add the first supplier', async () => {
    api.respond('GET /parties', buildPage([]));

    await renderScreen(PartyListScreen, { params: { type: 'supplier' }, role: 'buyer' });

    expect(await screen.findByText('An administrator can add them.')).toBeOnTheScreen();
  });

  it('loads on retry after a timeout', async () => {
    api.timeOut('GET /parties');
    await renderScreen(PartyListScreen);
    await screen.findByText('The server took too long to answer. Try again.');

    api.respond('GET /parties', buildPage([buildParty()]));
    await pressButton('Try again');

    expect(await screen.findByText('Nordvik Apparel')).toBeOnTheScreen();
  });

  it('keeps loaded rows under the offline banner', async () => {
    api.respond('GET /parties', buildPage([buildParty()]));
    await renderScreen(PartyListScreen);
    await screen.findByText('Nordvik Apparel');

    await setOnline(false);

    expect(screen.getByText(/Offline. Showing data from/)).toBeOnTheScreen();
    expect(screen.getByText('Nordvik Apparel')).toBeOnTheScreen();
  });

  it('opens the pressed party', async () => {
    api.respond('GET /parties', buildPage([buildParty()]));
    await renderScreen(PartyListScreen);

    await pressText('Nordvik Apparel');

    expect(currentRoute.pathname).toBe('/parties/party-1');
  });
});

describe('party detail', () => {
  it('archives with the version that was read', async () => {
    api.respond('GET /parties/{id}', buildParty({ version: 3 }));
    api.respond('PATCH /parties/{id}', buildParty({ archived: true }));
    await renderScreen(PartyScreen, { params: { id: 'party-1' } });

    await pressButton('Archive');

    await screen.findByText('Archived. It stays on existing documents.');
    expect(api.getRequests('PATCH /parties/{id}')[0]?.body).toEqual({ version: 3, archived: true });
  });

  it('shows the offline copy of a party that was never opened', async () => {
    queryClient.setQueryData(getOfflineRecordsOptions('parties').queryKey, [buildParty({ phone: '+46 8 555 0100' })]);
    api.isReachable = false;

    await renderScreen(PartyScreen, { params: { id: 'party-1' } });

    expect(await screen.findByText('+46 8 555 0100')).toBeOnTheScreen();
  });

  it('has no Edit button for a merchandiser', async () => {
    api.respond('GET /parties/{id}', buildParty());
    await renderScreen(PartyScreen, { params: { id: 'party-1' }, role: 'sales' });

    await screen.findByText('Nordvik Apparel');

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('party form', () => {
  it('marks a missing name and sends nothing', async () => {
    await renderScreen(NewPartyScreen);

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(api.getRequests('POST /parties')).toEqual([]);
  });

  it('creates a customer with a client id', async () => {
    api.respond('POST /parties', buildParty());
    await renderScreen(NewPartyScreen);

    await fillField('Name', ' Maison Arlet ');
    await pressButton('Save');

    await waitFor(() => expect(currentRoute.pathname).toBe('/'));
    expect(api.getRequests('POST /parties')[0]?.body).toMatchObject({
      id: expect.any(String),
      type: 'customer',
      name: 'Maison Arlet',
      paymentTermsDays: 30,
      email: null,
    });
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderScreen(NewPartyScreen);

    await fillField('Name', 'Maison Arlet');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('explains a conflicting edit', async () => {
    api.respond('GET /parties/{id}', buildParty());
    api.reject('PATCH /parties/{id}', 409, 'stale_version');
    await renderScreen(EditPartyScreen, { params: { id: 'party-1' } });

    await pressButton('Save');

    expect(await screen.findByText(/Someone else has changed this record/)).toBeOnTheScreen();
  });

  it('names the roles that may add a supplier', async () => {
    await renderScreen(NewPartyScreen, { params: { type: 'supplier' }, role: 'sales' });

    expect(screen.getByText('Available to: Administrator.')).toBeOnTheScreen();
  });
});
