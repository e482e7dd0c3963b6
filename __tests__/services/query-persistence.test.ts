import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildPage } from '@/dev/fakes/api';
import { getPartyOptions, listPartiesOptions } from '@/services/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/query-client';
import { MAX_CACHE_AGE_MS, MAX_CACHE_LENGTH, MAX_ENTRY_LENGTH } from '@/services/query-persistence';
import { endSession, updateAccount } from '@/services/session';

import { buildSession } from '../fixtures/account';
import { buildParty } from '../fixtures/base-data';
import { api, device, startTestApp } from '../support/render';
import { restartTestApp } from '../support/restart';

const getPartyQuery = (id = 'party-1') => getPartyOptions({ path: { id } });
const listCacheKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('query-cache'));

async function loadParty(id?: string) {
  await queryClient.fetchQuery(getPartyQuery(id));
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api.respond('GET /parties/{id}', buildParty());
  await startTestApp();
});

afterEach(() => jest.useRealTimers());

describe('the stored query cache', () => {
  it('restores a response after a restart', async () => {
    await loadParty();

    await restartTestApp();

    expect(queryClient.getQueryData(getPartyQuery().queryKey)).toEqual(buildParty());
  });

  it('drops a response after 30 days', async () => {
    await loadParty();
    jest.setSystemTime(Date.now() + MAX_CACHE_AGE_MS + 1);

    await restartTestApp();

    expect([queryClient.getQueryData(getPartyQuery().queryKey), await listCacheKeys()]).toEqual([undefined, []]);
  });

  it('is cleared at sign-out', async () => {
    await loadParty();

    await endSession(device.secureStore, 'signed_out');

    expect(await listCacheKeys()).toEqual([]);
  });

  it('is cleared when the role changes', async () => {
    await loadParty();

    await updateAccount(buildSession({ role: 'warehouse' }));

    expect(await listCacheKeys()).toEqual([]);
  });

  it('does not store search results', async () => {
    api.respond('GET /parties', buildPage([buildParty()]));

    await queryClient.fetchQuery(listPartiesOptions({ query: { search: 'nord' } }));

    expect(await listCacheKeys()).toEqual([]);
  });

  it('does not store a response above the entry limit', async () => {
    api.respond('GET /parties/{id}', buildParty({ address: 'x'.repeat(MAX_ENTRY_LENGTH) }));

    await loadParty();

    expect(await listCacheKeys()).toEqual([]);
  });

  it('evicts the oldest response above the total limit', async () => {
    api.respond('GET /parties/{id}', buildParty({ address: 'x'.repeat(MAX_CACHE_LENGTH / 4) }));
    const ids = ['a', 'b', 'c', 'd'];

    for (const id of ids) await loadParty(id);
    await restartTestApp();

    expect(ids.filter((id) => queryClient.getQueryData(getPartyQuery(id).queryKey))).toEqual(['b', 'c', 'd']);
  });
});
