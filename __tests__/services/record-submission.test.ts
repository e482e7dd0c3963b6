import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { StorageWriteError, UnconfirmedCreateError } from '@/services/api-errors';
import { createSample, createTask, issueStock } from '@/services/generated';
import { endSession, startSession } from '@/services/session';
import { submitSamplePhotos } from '@/services/sync/photos';
import { getQueuedRecords, retryRecord } from '@/services/sync/queue';

import { buildSession } from '../fixtures/account';
import { api, device, startTestApp } from '../support/render';
import { restartTestApp } from '../support/restart';
import { buildTaskRequest, flushQueue, LONGEST_RETRY_DELAY_MS, openForm, PHOTO, setConnection } from '../support/sync';

const TASKS = 'POST /tasks';
const ISSUES = 'POST /stock/issue';
const SAMPLES = 'POST /samples';
const PHOTOS = 'POST /samples/{id}/photos';
const TASK = buildTaskRequest('Book space');
const ISSUE = { body: { materialId: 'material-1', qty: '5' } };
const SAMPLE = { body: { styleNo: 'P2701', name: 'Polo' } };

function acceptAll() {
  for (const route of [TASKS, ISSUES, SAMPLES, PHOTOS]) api.respond(route, { id: 'stored' }, 201);
}

function listSentIds(route: string) {
  return api.getRequests(route).map(({ body }) => (body as { id: string }).id);
}

/** Restarts the app against a server that accepts everything, and lets the queue run. */
async function restartAndReplay() {
  acceptAll();
  await restartTestApp();
  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);
}

function failNextStorageWrite() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
}

beforeEach(async () => {
  jest.useFakeTimers();
  acceptAll();
  api.respond('HEAD /health', {}, 204);
  await startTestApp();
  await flushQueue();
});

afterEach(() => jest.useRealTimers());

describe('a request in flight', () => {
  beforeEach(async () => {
    api.hang(TASKS);
    void openForm(createTask).create(TASK);
    await flushQueue();
  });

  it('is resent under its id when the app is killed', async () => {
    const [id] = listSentIds(TASKS);

    await restartAndReplay();

    expect(listSentIds(TASKS)).toEqual([id, id]);
    expect(getQueuedRecords()).toEqual([]);
  });

  it('is not listed as pending', () => {
    expect(getQueuedRecords()).toEqual([]);
  });

  it('is not replayed when the queue is loaded again', async () => {
    await endSession(device.secureStore, 'signed_out');
    await startSession(device.secureStore, buildSession());
    await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

    expect(api.getRequests(TASKS)).toHaveLength(1);
  });
});

describe('an answered request', () => {
  it('is not resent after it was accepted', async () => {
    await openForm(createTask).create(TASK);

    await restartAndReplay();

    expect(api.getRequests(TASKS)).toHaveLength(1);
  });

  it('leaves nothing behind when the open form shows its refusal', async () => {
    api.reject(TASKS, 422, 'user_deactivated');
    await expect(openForm(createTask).create(TASK)).rejects.toMatchObject({ response: { status: 422 } });

    await restartAndReplay();

    expect(getQueuedRecords()).toEqual([]);
    expect(api.getRequests(TASKS)).toHaveLength(1);
  });

  it('stays as a rejected record when its form has closed', async () => {
    api.reject(TASKS, 422, 'user_deactivated');
    const form = openForm(createTask);

    const result = form.create(TASK);
    form.close();

    await expect(result).rejects.toBeInstanceOf(AxiosError);
    expect(getQueuedRecords()).toMatchObject([{ isUnconfirmed: false, rejection: { code: 'user_deactivated' } }]);
  });

  it('is kept for the next sign-in when the token has expired', async () => {
    api.reject(TASKS, 401, 'invalid_token');
    await expect(openForm(createTask).create(TASK)).rejects.toThrow();
    const [id] = listSentIds(TASKS);

    acceptAll();
    await startSession(device.secureStore, buildSession());
    await flushQueue();

    expect(listSentIds(TASKS)).toEqual([id, id]);
  });
});

describe('an unanswered request', () => {
  it.each([
    ['the connection fails', () => (api.isReachable = false)],
    ['a proxy answers 504', () => api.respond(TASKS, () => 'Gateway Timeout', 504)],
    ['a captive portal answers', () => api.respond(TASKS, () => '<html>Sign in</html>')],
  ])('is queued when %s', async (_name, arrangeFailure) => {
    arrangeFailure();

    const { record } = await openForm(createTask).create(TASK);

    expect(record).toBeUndefined();
    expect(getQueuedRecords()).toMatchObject([{ body: TASK.body, isUnconfirmed: true }]);
  });

  it('offers a retry after one timeout and is queued under the same id after a second', async () => {
    api.timeOut(TASKS);
    const { create } = openForm(createTask);

    await expect(create(TASK)).rejects.toBeInstanceOf(UnconfirmedCreateError);
    await create(TASK);

    expect(getQueuedRecords()).toMatchObject([{ id: listSentIds(TASKS)[0] }]);
  });

  it('is replayed when the user leaves the form instead of retrying', async () => {
    api.timeOut(TASKS);
    const form = openForm(createTask);
    await expect(form.create(TASK)).rejects.toMatchObject({ isStored: true });
    const [id] = listSentIds(TASKS);
    acceptAll();

    form.close();
    await flushQueue();

    expect(listSentIds(TASKS)).toEqual([id, id]);
  });
});

describe('full storage', () => {
  it('does not block a save that the server confirms', async () => {
    failNextStorageWrite();

    expect(await openForm(createTask).create(TASK)).toMatchObject({ record: { id: 'stored' } });
  });

  it('keeps an unanswered record in its form', async () => {
    api.isReachable = false;
    failNextStorageWrite();

    await expect(openForm(createTask).create(TASK)).rejects.toMatchObject({ isStored: false });
    expect(getQueuedRecords()).toEqual([]);
  });

  it('fails an offline save', async () => {
    setConnection(false);
    failNextStorageWrite();

    await expect(openForm(createTask).create(TASK)).rejects.toBeInstanceOf(StorageWriteError);
    expect(getQueuedRecords()).toEqual([]);
  });

  it('sends no sample whose photo cannot be stored', async () => {
    device.attachmentStore.save = () => Promise.reject(new Error('No space left on device'));

    await expect(openForm(createSample).create(SAMPLE, [PHOTO])).rejects.toBeInstanceOf(StorageWriteError);
    expect(api.getRequests(SAMPLES)).toEqual([]);
  });
});

describe('photos', () => {
  it('are uploaded after a kill during the request of their sample', async () => {
    api.hang(SAMPLES);
    void openForm(createSample).create(SAMPLE, [PHOTO, PHOTO]);
    await flushQueue();

    await restartAndReplay();

    expect(api.getRequests(`POST /samples/${listSentIds(SAMPLES)[0]}/photos`)).toHaveLength(2);
  });

  it('are all uploaded after a kill during the first upload', async () => {
    api.hang(PHOTOS);
    void submitSamplePhotos(device, 'sample-1', [PHOTO, PHOTO]);
    await flushQueue();

    await restartAndReplay();

    expect(api.getRequests(PHOTOS)).toHaveLength(3);
    expect(device.attachmentStore.urisById.size).toBe(0);
  });

  it('are deleted with a refused sample', async () => {
    api.reject(SAMPLES, 422, 'duplicate_value');
    await expect(openForm(createSample).create(SAMPLE, [PHOTO])).rejects.toThrow();

    await restartAndReplay();

    expect([getQueuedRecords().length, device.attachmentStore.urisById.size]).toEqual([0, 0]);
  });

  it('stay as rejected records when the server refuses them', async () => {
    api.reject(PHOTOS, 422, 'invalid_image');

    await openForm(createSample).create(SAMPLE, [PHOTO]);

    expect(getQueuedRecords()).toMatchObject([{ rejection: { code: 'invalid_image' } }]);
  });
});

describe('a stock issue', () => {
  async function killDuringIssue() {
    api.hang(ISSUES);
    void openForm(issueStock).create(ISSUE);
    await flushQueue();
    await restartAndReplay();
    return listSentIds(ISSUES)[0] ?? '';
  }

  it('is refused offline instead of queued', async () => {
    setConnection(false);

    await expect(openForm(issueStock).create(ISSUE)).rejects.toMatchObject({ code: AxiosError.ERR_NETWORK });
    expect(getQueuedRecords()).toEqual([]);
  });

  it('offers a retry when the connection fails', async () => {
    api.isReachable = false;

    await expect(openForm(issueStock).create(ISSUE)).rejects.toBeInstanceOf(UnconfirmedCreateError);
  });

  it('waits for the user after a kill instead of replaying', async () => {
    await killDuringIssue();

    expect(api.getRequests(ISSUES)).toHaveLength(1);
    expect(getQueuedRecords()).toMatchObject([{ rejection: { code: 'request_unanswered' } }]);
  });

  it('is retried under its id', async () => {
    const id = await killDuringIssue();

    await retryRecord(id);
    await flushQueue();

    expect(listSentIds(ISSUES)).toEqual([id, id]);
    expect(getQueuedRecords()).toEqual([]);
  });

  it('cannot be retried offline', async () => {
    const id = await killDuringIssue();
    setConnection(false);

    await expect(retryRecord(id)).rejects.toMatchObject({ code: AxiosError.ERR_NETWORK });
  });

  it('waits for the user again when the retry gets no answer', async () => {
    const id = await killDuringIssue();
    api.timeOut(ISSUES);

    await retryRecord(id);
    await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

    expect(api.getRequests(ISSUES)).toHaveLength(2);
    expect(getQueuedRecords()).toMatchObject([{ rejection: { code: 'request_unanswered' } }]);
  });
});
