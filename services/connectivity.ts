import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

import type { Connectivity } from './device/connectivity';

function setOnline(isOnline: boolean): void {
  useConnectivityStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

/** Tracks whether the current server is reachable, and returns a function that stops tracking. */
export function startConnectivityMonitor(connectivity: Connectivity): () => void {
  const subscribe = (serverUrl: string) => connectivity.subscribe(`${serverUrl}/health`, setOnline);
  let unsubscribeFromDevice = subscribe(useSessionStore.getState().serverUrl);
  const unsubscribeFromStore = useSessionStore.subscribe((state, previousState) => {
    if (state.serverUrl === previousState.serverUrl) return;
    unsubscribeFromDevice();
    unsubscribeFromDevice = subscribe(state.serverUrl);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') void connectivity.refresh();
  });
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
