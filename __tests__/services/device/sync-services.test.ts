import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';

import { attachmentStore } from '@/services/device/attachment-store';
import { liveSocket } from '@/services/device/live-socket';
import { notifier } from '@/services/device/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => ({
    notification: { request: { content: { data: { refId: 'task-1' } } } },
  })),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied', canAskAgain: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe('notifier', () => {
  it('reports the denied status of a new Android 13 install as undetermined', async () => {
    expect(await notifier.getPermission()).toBe('undetermined');
  });

  it('creates the Android channel before it asks for permission', async () => {
    const permission = await notifier.requestPermission('Alerts');

    const [channelOrder = Infinity] = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
    expect(jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder[0]).toBeGreaterThan(
      channelOrder,
    );
    expect(permission).toBe('denied');
  });

  it('displays at once on its channel', async () => {
    const content = { title: 'New task', body: 'Send sample', data: {} };

    await notifier.display(content, 'Alerts');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content,
      trigger: { channelId: 'default' },
    });
  });

  it('reports the tap that launched the app and clears it', () => {
    const onTap = jest.fn();

    notifier.subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledWith({ refId: 'task-1' });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('attachmentStore', () => {
  function writeCacheFile() {
    const file = new File(Paths.cache, 'photo.jpg');
    file.create({ overwrite: true });
    return file;
  }

  it('keeps a file after the system purges the cache', async () => {
    const cacheFile = writeCacheFile();

    await attachmentStore.save('photo-1', cacheFile.uri);
    cacheFile.delete();

    expect(await attachmentStore.getUri('photo-1')).toContain(Paths.document.uri);
  });

  it('has no URI for a removed file', async () => {
    await attachmentStore.save('photo-2', writeCacheFile().uri);

    await attachmentStore.remove('photo-2');

    expect(await attachmentStore.getUri('photo-2')).toBeNull();
  });
});

describe('liveSocket', () => {
  const originalWebSocket = globalThis.WebSocket;
  afterEach(() => Object.assign(globalThis, { WebSocket: originalWebSocket }));

  function connect() {
    const socket = { send: jest.fn(), close: jest.fn(), onopen: jest.fn(), onclose: jest.fn() };
    Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
    return {
      socket,
      close: liveSocket.connect({
        url: 'wss://seamport.test/live',
        firstFrame: 'credentials',
        onFrame: jest.fn(),
        onClose: jest.fn(),
      }),
    };
  }

  it('sends the first frame when it opens', () => {
    const { socket } = connect();

    socket.onopen();

    expect(socket.send).toHaveBeenCalledWith('credentials');
  });

  it('does not report a close that the app requested', () => {
    const { socket, close } = connect();

    close();

    expect(socket.close).toHaveBeenCalled();
    expect(socket.onclose).toBeNull();
  });
});
