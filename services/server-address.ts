import { usePreferencesStore } from '@/stores/preferences';

import { setServerUrl } from './api-client';
import { probeHealth } from './generated';

/** Adds `https://` to an address without a scheme and removes trailing slashes. */
export function normalizeServerUrl(address: string): string {
  const trimmedAddress = address.trim().replace(/\/+$/, '');
  return /^https?:\/\//i.test(trimmedAddress) ? trimmedAddress : `https://${trimmedAddress}`;
}

/** Switches to the server at `address` and returns true, if it answers the health check. */
export async function connectToServer(address: string): Promise<boolean> {
  const serverUrl = normalizeServerUrl(address);
  const { status } = await probeHealth({ baseURL: serverUrl, throwOnError: false });
  if (status !== 204) return false;
  usePreferencesStore.setState({ serverUrl });
  setServerUrl(serverUrl);
  return true;
}
