import { buildPage } from '@/dev/fakes/api';
import { getPartyOptions, getTaskOptions } from '@/services/generated/@tanstack/react-query.gen';
import { INVALIDATION_DELAY_MS } from '@/services/live-events';
import { IDLE_TIMEOUT_MS } from '@/services/live-updates';
import { getOfflineRecordsOptions } from '@/services/offline-records';
import { queryClient } from '@/services/query-client';
import { endSession, startSession } from '@/services/session';
import { useSessionStore } from '@/stores/session';

import { buildSession } from '../fixtures/account';
import { buildParty } from '../fixtures/base-data';
import { buildTask } from '../fixtures/collaboration';
import { api, device, startTestApp } from '../support/render';
import { restartTestApp } from '../support/restart';

const FIRST_RECONNECT_WITHIN_MS = 3_000;
const PUSH = {
  type: 'push',
  title: 'New task',
  body: 'Li Wei assigned you a task.',
  target: { notificationId: 'notification-1', kind: 'task', refType: 'task', refId: 'task-1', senderId: null },
};

const getPartyQuery = () => getPartyOptions({ path: { id: 'party-1' } });
const getTaskQuery = () => getTaskOptions({ path: { id: 'task-1' } });

async function emitEvent(event: object) {
  device.liveSocket.emitEvent(event);
  await jest.advanceTimersByTimeAsync(INVALIDATION_DELAY_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api.respond('GET /parties/{id}', buildParty());
  api.respond('GET /tasks/{id}', buildTask());
  await startTestApp();
});

afterEach(() => jest.useRealTimers());

describe('live socket', () => {
  it('sends the token in the first frame and not in the URL', () => {
    expect(device.liveSocket.openRequest?.url).toBe('wss://seamport.test/live');
    expect(JSON.parse(device.liveSocket.openRequest?.firstFrame ?? '')).toEqual({
      token: 'token-1',
      pushToken: expect.any(String),
    });
  });

  it('reconnects after the server closes it', async () => {
    device.liveSocket.emitClose(1012);
    await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_WITHIN_MS);

    expect(device.liveSocket.requests).toHaveLength(2);
  });

  it('replaces a socket that has gone silent', async () => {
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(device.liveSocket.requests).toHaveLength(2);
  });

  it('keeps a socket that receives heartbeats', async () => {
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS / 2);
    await emitEvent({ type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS / 2);

    expect(device.liveSocket.requests).toHaveLength(1);
  });

  it('closes at sign-out', async () => {
    await endSession(device.secureStore, 'signed_out');

    expect(device.liveSocket.openRequest).toBeNull();
  });

  it('ends the session when the token is refused twice', async () => {
    device.liveSocket.emitClose(4401);
    await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_WITHIN_MS);
    device.liveSocket.emitClose(4401);

    expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
  });

  it('continues with the new token after a password change', async () => {
    device.liveSocket.emitClose(4401);
    await startSession(device.secureStore, { ...buildSession(), token: 'token-2' });

    expect(device.liveSocket.openRequest?.firstFrame).toContain('token-2');
  });
});

describe('live events', () => {
  it.each([
    [{ type: 'change', resource: 'tasks', ids: [] }, [true, false]],
    [{ type: 'change', resource: 'sales_orders', ids: [] }, [true, true]],
    [{ type: 'resync' }, [true, true]],
    [{ type: 'from_a_newer_server' }, [false, false]],
  ])('on %j, the task and party queries are invalidated: %j', async (event, expectedStates) => {
    await queryClient.fetchQuery(getTaskQuery());
    await queryClient.fetchQuery(getPartyQuery());

    await emitEvent(event);

    expect(
      [getTaskQuery(), getPartyQuery()].map(({ queryKey }) => queryClient.getQueryState(queryKey)?.isInvalidated),
    ).toEqual(expectedStates);
  });

  it('displays a push', async () => {
    await emitEvent(PUSH);

    expect(device.notifier.displayedNotifications).toEqual([{ title: PUSH.title, body: PUSH.body, data: PUSH.target }]);
  });

  it('displays nothing when the permission is denied', async () => {
    device.notifier.permission = 'denied';

    await emitEvent(PUSH);

    expect(device.notifier.displayedNotifications).toEqual([]);
  });

  it('copies every page of the base data on a resync', async () => {
    api.respond('GET /parties', ({ query }) =>
      query.cursor ? buildPage([buildParty({ id: 'party-2' })]) : { items: [buildParty()], nextCursor: 'next' },
    );

    await emitEvent({ type: 'resync' });
    await restartTestApp();

    expect(queryClient.getQueryData(getOfflineRecordsOptions('parties').queryKey)).toMatchObject([
      { id: 'party-1' },
      { id: 'party-2' },
    ]);
  });

  it('refreshes a copy twice for a burst of changes', async () => {
    api.respond('GET /materials', buildPage([]));

    for (let count = 0; count < 10; count += 1) await emitEvent({ type: 'change', resource: 'materials', ids: [] });
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS / 2);

    expect(api.getRequests('GET /materials')).toHaveLength(2);
  });
});
