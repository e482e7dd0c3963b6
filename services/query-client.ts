import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed request shows its error and a retry button; it is never retried or paused silently.
    queries: {
      staleTime: STALE_TIME_MS,
      // Unused queries stay readable offline. query-persistence.ts limits their total size.
      gcTime: Infinity,
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    mutations: { retry: false, networkMode: 'always' },
  },
});

export async function clearQueryCache(): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.clear();
}
