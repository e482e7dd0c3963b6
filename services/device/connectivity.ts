import NetInfo from '@react-native-community/netinfo';

import { httpClient } from '../api-client';

export interface Connectivity {
  /** Reports whether `healthUrl` is reachable, until the returned function is called. */
  subscribe: (healthUrl: string, onChange: (isOnline: boolean) => void) => () => void;
  refresh: () => Promise<void>;
}

export const ONLINE_POLL_INTERVAL_MS = 60_000;
export const OFFLINE_POLL_INTERVAL_MS = 5_000;

/** Reports the result of each health check. Returns a function that stops polling. */
function startPolling(healthUrl: string, onResult: (isReachable: boolean) => void): () => void {
  let isStopped = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function checkHealth(): Promise<void> {
    const response = await httpClient.head(healthUrl).catch(() => undefined);
    if (isStopped) return;
    const isReachable = response?.status === 204;
    timeout = setTimeout(checkHealth, isReachable ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS);
    onResult(isReachable);
  }

  void checkHealth();
  return () => {
    isStopped = true;
    clearTimeout(timeout);
  };
}

export const connectivity: Connectivity = {
  // NetInfo supplies only `isConnected`. On Android, even with `useNativeReachability` off, its events carry the
  // system's `isInternetReachable`, which is false on a LAN without internet and where Google's hosts are blocked.
  subscribe(healthUrl, onChange) {
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let stopPolling: (() => void) | undefined;
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      stopPolling?.();
      if (isConnected === false) onChange(false);
      else stopPolling = startPolling(healthUrl, onChange);
    });
    return () => {
      unsubscribe();
      stopPolling?.();
    };
  },
  async refresh() {
    await NetInfo.refresh();
  },
};
