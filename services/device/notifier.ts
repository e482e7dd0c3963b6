import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** Returned to the tap listener. */
  data: Record<string, unknown>;
}

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  /** `channelName` names the notifications in Android's settings. */
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  display: (notification: LocalNotification, channelName: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Reports each tap, including the one that launched the app, until the returned function is called. */
  subscribeToTaps: (onTap: (data: Record<string, unknown>) => void) => () => void;
}

const CHANNEL_ID = 'default';

async function saveChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports the status `denied` before its first prompt, so only `canAskAgain` shows that none was made. */
function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission(channelName) {
    // Android 13 shows its prompt only after a channel exists.
    await saveChannel(channelName);
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  async display(content, channelName) {
    // Without a handler, a notification is not shown while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await saveChannel(channelName);
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps(onTap) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
