import * as Notifications from 'expo-notifications';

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
