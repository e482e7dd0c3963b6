import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { configureApiClient, setServerUrl } from './api-client';
import { startConnectivityMonitor } from './connectivity';
import type { DeviceServices } from './device';
import { sendLanguagePreference } from './language';
import { startLiveUpdates } from './live-updates';
import { startQueryPersistence } from './query-persistence';
import { endSession, restoreSession } from './session';
import { startSyncQueue } from './sync/replay';
import { startThemeSync } from './theme';

/** Restores stored state and starts the services outside React. Resolves to a function that stops them. */
export async function startApp(device: DeviceServices, defaultServerUrl: string): Promise<() => void> {
  configureApiClient(() => endSession(device.secureStore, 'expired'));
  const stopFunctions: (() => void)[] = [];
  try {
    await usePreferencesStore.persist.rehydrate();
    const { language, serverUrl } = usePreferencesStore.getState();
    stopFunctions.push(startThemeSync(device.appearance));
    await i18n.changeLanguage(language);
    setServerUrl(serverUrl ?? defaultServerUrl);
    // If the stored session is unreadable, the app opens on the sign-in screen.
    await restoreSession(device.secureStore).catch(() => undefined);
    stopFunctions.push(startConnectivityMonitor(device.connectivity));
    stopFunctions.push(await startQueryPersistence());
    stopFunctions.push(await startSyncQueue(device));
    stopFunctions.push(await startLiveUpdates(device));
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
  void sendLanguagePreference();
  return () => stopFunctions.forEach((stop) => stop());
}
