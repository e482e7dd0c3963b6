import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { useSessionStore } from '@/stores/session';
import { useSyncQueueStore } from '@/stores/sync-queue';

import { client } from './generated/client.gen';
import { queryClient } from './query-client';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function getAuthorizationHeader(): string | undefined {
  const token = useSessionStore.getState().session?.token;
  return token && `Bearer ${token}`;
}

export function setServerUrl(serverUrl: string): void {
  client.setConfig({ baseURL: serverUrl });
  httpClient.defaults.baseURL = serverUrl;
  useSessionStore.setState({ serverUrl });
}

// One write can change many figures (a receipt moves stock, payables, steps and risks), so every query goes stale.
function invalidateQueriesAfterWrite(response: AxiosResponse): AxiosResponse {
  // A replay invalidates once when it ends, instead of once per record.
  if (useSyncQueueStore.getState().isReplaying) return response;
  const { method, url } = response.config;
  if (method !== 'get' && method !== 'head' && !url?.includes('/auth/')) void queryClient.invalidateQueries();
  return response;
}

function isCurrentTokenRejected(error: unknown): boolean {
  if (!isAxiosError(error) || error.response?.status !== 401) return false;
  const sentHeader = error.config?.headers.Authorization;
  return sentHeader !== undefined && sentHeader === getAuthorizationHeader();
}

/** Binds the generated request functions to `httpClient`. `onUnauthorized` runs on a 401 for the current token. */
export function configureApiClient(onUnauthorized: () => Promise<void>): void {
  client.setConfig({ axios: httpClient, auth: () => useSessionStore.getState().session?.token });
  httpClient.interceptors.response.clear();
  httpClient.interceptors.response.use(invalidateQueriesAfterWrite, async (error: unknown) => {
    if (isCurrentTokenRejected(error)) await onUnauthorized();
    throw error;
  });
}
