import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import type { ApiRequest } from '@/dev/fakes/api';
import { createOrder, createParty, createSample, createTask } from '@/services/generated';
import { endSession, startSession } from '@/services/session';
import { discardRecord, editRecord, getQueuedRecords, retryRecord } from '@/services/sync/queue';
import { MAX_SERVER_ERROR_COUNT } from '@/services/sync/replay';
import { useSessionStore } from '@/stores/session';

import { buildSession } from '../fixtures/account';
import { api, device, startTestApp } from '../support/render';
import { restartTestApp } from '../support/restart';
import { buildTaskRequest, flushQueue, LONGEST_RETRY_DELAY_MS, openForm, PHOTO, setConnection } from '../support/sync';

/** What the server holds, by client id, in order of arrival. */
let storedBodies: Map<string, Record<string, unknown>>;

function storeRecord({ body }: ApiRequest) {
  const record = body as { id: string };
  if (!storedBodies.has(record.id)) storedBodies.set(record.id, record);
  return record;
}

const listStoredTitles = () => [...storedBodies.values()].map(({ title }) => title);

async function reconnect() {
  setConnection(true);
  await flushQueue();
}

async function queueTasks(...titles: string[]) {
  setConnection(false);
  const { create } = openForm(createTask);
  const ids = [];
  for (const title of titles) ids.push((await create(buildTaskRequest(title))).id);
  return ids;
}

async function queueCustomerAndOrder() {
  setConnection(false);
  const customer = await openForm(createParty).create({
    body: { type: 'customer', name: 'Maison Arlet', country: 'France', currency: 'CNY', paymentTermsDays: 30 },
  });
  const order = await openForm(createOrder).create({
    body: {
      customerId: customer.id,
      currency: 'CNY',
      shipDate: '2030-03-15',
      lines: [{ colour: 'Navy', size: 'M', qty: 100, unitPrice: '10' }],
    },
  });
  return { customerId: customer.id, orderId: order.id };
}

async function queueSampleWithPhoto() {
  setConnection(false);
  const sample = await openForm(createSample).create({ body: { styleNo: 'P2701', name: 'Polo' } }, [PHOTO]);
  return sample.id;
}

function rejectTitle(rejectedTitle: string) {
  api.respond('POST /tasks', (request) => {
    if ((request.body as { title: string }).title !== rejectedTitle) return storeRecord(request);
    const data = { code: 'user_deactivated', message: '', params: {}, fields: {} };
    throw Object.assign(new AxiosError('rejected'), { response: { status: 422, data } });
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  storedBodies = new Map();
  for (const path of ['/tasks', '/parties', '/orders', '/samples']) api.respond(`POST ${path}`, storeRecord, 201);
  api.respond('POST /samples/{id}/photos', { id: 'sample' }, 201);
  api.respond('HEAD /health', {}, 204);
  await startTestApp();
});

afterEach(() => jest.useRealTimers());

describe('exactly-once delivery', () => {
  it('resends the same id when the response is lost after the server commits', async () => {
    const [id] = await queueTasks('Send sample');
    api.respond('POST /tasks', (request) => {
      const record = storeRecord(request);
      if (api.getRequests('POST /tasks').length === 1) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      return record;
    });

    await reconnect();
    await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

    expect(api.getRequests('POST /tasks').map(({ body }) => body)).toMatchObject([{ id }, { id }]);
    expect(listStoredTitles()).toEqual(['Send sample']);
    expect(getQueuedRecords()).toEqual([]);
  });

  it('keeps the order of records across a restart', async () => {
    await queueTasks('First', 'Second');

    await restartTestApp();
    await queueTasks('Third');
    await reconnect();

    expect(listStoredTitles()).toEqual(['First', 'Second', 'Third']);
  });

  it('does not resend a synced record after a restart', async () => {
    await queueTasks('First');
    await reconnect();

    await restartTestApp();
    await flushQueue();

    expect(api.getRequests('POST /tasks')).toHaveLength(1);
  });

  it('replays after the next sign-in when the token expires', async () => {
    await queueTasks('First', 'Second');
    api.reject('POST /tasks', 401, 'invalid_token');
    await reconnect();
    expect(useSessionStore.getState().hasExpired).toBe(true);

    api.respond('POST /tasks', storeRecord, 201);
    await startSession(device.secureStore, { ...buildSession(), token: 'token-2' });
    await flushQueue();

    expect(listStoredTitles()).toEqual(['First', 'Second']);
  });

  it('syncs both neighbours of a rejected record and keeps it with its reason', async () => {
    await queueTasks('First', 'Refused', 'Third');
    rejectTitle('Refused');

    await reconnect();

    expect(listStoredTitles()).toEqual(['First', 'Third']);
    expect(getQueuedRecords()).toMatchObject([{ body: { title: 'Refused' }, rejection: { code: 'user_deactivated' } }]);
  });

  it('sends a customer created offline before the order that refers to it', async () => {
    const { customerId, orderId } = await queueCustomerAndOrder();

    await reconnect();

    expect([...storedBodies.keys()]).toEqual([customerId, orderId]);
  });

  it('never replays the queue of one user as another', async () => {
    await queueTasks('Of the first user');
    await endSession(device.secureStore, 'signed_out');
    await startSession(device.secureStore, { ...buildSession({ id: 'user-2' }), token: 'token-2' });
    await reconnect();
    expect(getQueuedRecords()).toEqual([]);

    await endSession(device.secureStore, 'signed_out');
    await startSession(device.secureStore, buildSession());
    await flushQueue();

    expect(api.getRequests('POST /tasks').map(({ authorization }) => authorization)).toEqual(['Bearer token-1']);
  });

  it('sends 500 records once each and in order', async () => {
    const titles = Array.from({ length: 500 }, (_, index) => `Task ${index}`);
    await queueTasks(...titles);
    await restartTestApp();

    await reconnect();

    expect(listStoredTitles()).toEqual(titles);
    expect(api.getRequests('POST /tasks')).toHaveLength(500);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('sync-queue'))).toEqual([]);
  });
});

describe('failures', () => {
  it('rejects a record after five 500s from a healthy server', async () => {
    await queueTasks('Crashes the server');
    api.reject('POST /tasks', 500, 'internal_error');

    await reconnect();
    await jest.advanceTimersByTimeAsync(10 * LONGEST_RETRY_DELAY_MS);

    expect(api.getRequests('POST /tasks')).toHaveLength(MAX_SERVER_ERROR_COUNT);
    expect(getQueuedRecords()[0]?.rejection?.code).toBe('internal_error');
  });

  it.each([
    [
      '500s from an unhealthy server',
      () => [api.reject('POST /tasks', 500, 'internal_error'), api.reject('HEAD /health', 503, 'database_unavailable')],
    ],
    ['503s', () => api.reject('POST /tasks', 503, 'database_unavailable')],
    ['429s', () => api.reject('POST /tasks', 429, 'too_many_attempts')],
    ['the page of a captive portal', () => api.respond('POST /tasks', () => '<html>Sign in</html>')],
    ['404s from a proxy', () => api.respond('POST /tasks', () => 'Not Found', 404)],
  ])('keeps a record pending through %s', async (_name, arrangeFailure) => {
    await queueTasks('First');
    arrangeFailure();

    await reconnect();
    await jest.advanceTimersByTimeAsync(10 * LONGEST_RETRY_DELAY_MS);

    expect(getQueuedRecords()).toMatchObject([{ rejection: null }]);
  });

  it('holds an order while its customer is rejected, and sends both after a retry', async () => {
    const { customerId, orderId } = await queueCustomerAndOrder();
    api.reject('POST /parties', 403, 'role_required');
    await reconnect();
    expect(api.getRequests('POST /orders')).toEqual([]);

    api.respond('POST /parties', storeRecord, 201);
    await retryRecord(customerId);
    await flushQueue();

    expect([...storedBodies.keys()]).toEqual([customerId, orderId]);
  });

  it('refuses to edit a record that the server may hold', async () => {
    const [id = ''] = await queueTasks('First');
    api.timeOut('POST /tasks');
    await reconnect();

    await expect(editRecord(id, { title: 'Changed' })).rejects.toThrow('cannot be edited');
  });
});

describe('a create while online', () => {
  it('does not overtake a waiting record of its kind', async () => {
    await queueTasks('First');
    api.reject('POST /tasks', 503, 'database_unavailable');
    await reconnect();
    api.respond('POST /tasks', storeRecord, 201);

    await openForm(createTask).create(buildTaskRequest('Second'));
    await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

    expect(listStoredTitles()).toEqual(['First', 'Second']);
  });
});

describe('sample photos', () => {
  it('uploads a photo after its sample and then deletes the file', async () => {
    const sampleId = await queueSampleWithPhoto();

    await reconnect();

    expect(api.requests.map(({ route }) => route).filter((route) => route.startsWith('POST'))).toEqual([
      'POST /samples',
      `POST /samples/${sampleId}/photos`,
    ]);
    expect(device.attachmentStore.urisById.size).toBe(0);
  });

  it('rejects a photo whose file is missing', async () => {
    await queueSampleWithPhoto();
    device.attachmentStore.urisById.clear();

    await reconnect();

    expect(getQueuedRecords()).toMatchObject([{ rejection: { code: 'attachment_missing' } }]);
  });

  it('discards the photos of a discarded sample', async () => {
    await discardRecord(await queueSampleWithPhoto(), device.attachmentStore);

    expect([getQueuedRecords().length, device.attachmentStore.urisById.size]).toEqual([0, 0]);
  });
});
