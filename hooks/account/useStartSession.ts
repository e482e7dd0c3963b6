import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { SessionRead } from '@/services/generated';
import { sendLanguagePreference } from '@/services/language';
import { startSession } from '@/services/session';

/** Returns a function that signs in with the response of a login, registration, join or password request. */
export function useStartSession(): (response: { data: SessionRead }) => Promise<void> {
  const { secureStore } = useDeviceServices();
  return async ({ data: session }) => {
    await startSession(secureStore, session);
    void sendLanguagePreference();
  };
}
