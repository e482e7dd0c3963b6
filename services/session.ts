/** Stores the token in the secure store and the account in AsyncStorage, so that the app opens offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { useSessionStore } from '@/stores/session';

import type { SecureStore } from './device/secure-store';
import type { AccountRead, SessionRead } from './generated';
import { clearQueryCache, queryClient } from './query-client';
import { clearStoredQueries } from './query-persistence';

const TOKEN_KEY = 'token';
const ACCOUNT_KEY = 'account';

export async function restoreSession(secureStore: SecureStore): Promise<void> {
  const [token, accountJson] = await Promise.all([secureStore.getItem(TOKEN_KEY), AsyncStorage.getItem(ACCOUNT_KEY)]);
  if (token && accountJson) {
    const account: AccountRead = JSON.parse(accountJson);
    useSessionStore.setState({ session: { ...account, token } });
  } else {
    // The iOS keychain survives an uninstall, so a token without an account belongs to an earlier installation.
    await secureStore.removeItem(TOKEN_KEY);
  }
}

export async function startSession(secureStore: SecureStore, session: SessionRead): Promise<void> {
  const { token, ...account } = session;
  await secureStore.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function updateAccount(account: AccountRead): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== account.user.id) return;
  useSessionStore.setState({ session: { ...account, token: session.token } });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  // Cached responses may hold figures that the new role must not see.
  if (account.user.role !== session.user.role) {
    await clearStoredQueries();
    await queryClient.resetQueries();
  }
}

/** Clears the session, the cached responses and photos. The sync queue stays stored for this user's next sign-in. */
export async function endSession(secureStore: SecureStore, reason: 'signed_out' | 'expired'): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired: reason === 'expired' });
  await Promise.all([
    secureStore.removeItem(TOKEN_KEY),
    AsyncStorage.removeItem(ACCOUNT_KEY),
    clearQueryCache(),
    clearStoredQueries(),
    Image.clearDiskCache(),
  ]);
}
