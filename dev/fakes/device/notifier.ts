import type { LocalNotification, NotificationPermission, Notifier } from '@/services/device/notifier';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  hasOpenedSettings = false;
  displayedNotifications: LocalNotification[] = [];
  private readonly tapListeners = new Set<(data: Record<string, unknown>) => void>();

  getPermission = async (): Promise<NotificationPermission> => this.permission;
  requestPermission = async (): Promise<NotificationPermission> => (this.permission = this.promptAnswer);
  openSettings = async (): Promise<void> => void (this.hasOpenedSettings = true);
  display = async (notification: LocalNotification): Promise<void> =>
    void this.displayedNotifications.push(notification);
  dismissAll = async (): Promise<void> => void (this.displayedNotifications = []);

  subscribeToTaps(onTap: (data: Record<string, unknown>) => void): () => void {
    this.tapListeners.add(onTap);
    return () => this.tapListeners.delete(onTap);
  }

  tapNotification({ data }: LocalNotification): void {
    this.tapListeners.forEach((listener) => listener(data));
  }
}
