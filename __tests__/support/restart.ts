import { queryClient } from '@/services/query-client';
import { useSessionStore } from '@/stores/session';
import { useSyncQueueStore } from '@/stores/sync-queue';

import { startTestApp, stopTestApp } from './render';

/** Stops the services, drops everything in memory and starts again from what is stored. */
export async function restartTestApp(): Promise<void> {
  stopTestApp();
  useSessionStore.setState(useSessionStore.getInitialState());
  useSyncQueueStore.setState(useSyncQueueStore.getInitialState());
  queryClient.clear();
  await startTestApp({ role: null });
}
