import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { configureApiClient, setServerUrl } from './api-client';
import { startConnectivityMonitor } from './connectivity';
import type { DeviceServices } from './device';
import { sendLanguagePreference } from './language';
import { endSession, restoreSession } from './session';

/** Restores stored state and starts the services outside React. Resolves to a function that stops them. */
export async function startApp(device: DeviceServices, defaultServerUrl: string): Promise<() => void> {
  configureApiClient(() => endSession(device.secureStore, 'expired'));
  try {
    await usePreferencesStore.persist.rehydrate();
    const { language, serverUrl } = usePreferencesStore.getState();
    await i18n.changeLanguage(language);
    setServerUrl(serverUrl ?? defaultServerUrl);
    await restoreSession(device.secureStore);
  } finally {
    // If the stored session is unreadable, the app opens on the sign-in screen.
    useSessionStore.setState({ isRestored: true });
  }
  void sendLanguagePreference();
  return startConnectivityMonitor(device.connectivity);
}
