/** Keeps each query's last response in AsyncStorage, per server and user, so that screens open offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type DehydratedState, hydrate, type Query } from '@tanstack/react-query';

import { getAccountScope } from './account-scope';
import { queryClient } from './query-client';
import { listStoredKeys, readStoredJson } from './stored-json';

export const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read a row above 2 MB and holds 6 MB in all, part of which the sync queue needs.
// A character takes up to 3 bytes.
export const MAX_ENTRY_LENGTH = 600_000;
export const MAX_CACHE_LENGTH = 2_000_000;

const KEY_PREFIX = 'query-cache|';

interface StoredEntry {
  queryHash: string;
  length: number;
}

/** By storage key, least recently updated first. */
const storedEntries = new Map<string, StoredEntry>();

function getUpdatedAt(state: DehydratedState): number {
  return state.queries[0]?.state.dataUpdatedAt ?? 0;
}

function isSearch({ queryKey: [key] }: Query): boolean {
  return /"search":"[^"]/.test(JSON.stringify(key));
}

/** Search results are not stored, and only those on screen stay in memory. */
function removeEarlierSearches(currentQuery: Query): void {
  queryClient.removeQueries({ type: 'inactive', predicate: (query) => query !== currentQuery && isSearch(query) });
}

async function evictOldestEntries(): Promise<void> {
  let totalLength = [...storedEntries.values()].reduce((sum, { length }) => sum + length, 0);
  const evictedKeys = [];
  for (const [key, { queryHash, length }] of storedEntries) {
    if (totalLength <= MAX_CACHE_LENGTH) break;
    totalLength -= length;
    storedEntries.delete(key);
    evictedKeys.push(key);
    queryClient.removeQueries({ type: 'inactive', predicate: (query) => query.queryHash === queryHash });
  }
  if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
}

async function storeQuery(query: Query): Promise<void> {
  const scope = getAccountScope();
  if (!scope) return;
  if (isSearch(query)) return removeEarlierSearches(query);
  const key = `${KEY_PREFIX}${scope}|${query.queryHash}`;
  const state = dehydrate(queryClient, {
    shouldDehydrateQuery: (other) => other === query,
    shouldDehydrateMutation: () => false,
  });
  const json = JSON.stringify(state);
  storedEntries.delete(key);
  if (json.length > MAX_ENTRY_LENGTH) return AsyncStorage.removeItem(key);
  storedEntries.set(key, { queryHash: query.queryHash, length: json.length });
  await Promise.all([evictOldestEntries(), AsyncStorage.setItem(key, json)]);
}

async function restoreQueries(): Promise<void> {
  storedEntries.clear();
  const scope = getAccountScope();
  const entries = scope ? await readStoredJson<DehydratedState>(`${KEY_PREFIX}${scope}|`) : [];
  for (const { key, value, length } of entries.sort((a, b) => getUpdatedAt(a.value) - getUpdatedAt(b.value))) {
    if (Date.now() - getUpdatedAt(value) > MAX_CACHE_AGE_MS) continue;
    hydrate(queryClient, value);
    storedEntries.set(key, { queryHash: value.queries[0]?.queryHash ?? '', length });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  // Expired entries, and those of a sign-out that was interrupted.
  await AsyncStorage.multiRemove((await listStoredKeys(KEY_PREFIX)).filter((key) => !storedEntries.has(key)));
}

export async function clearStoredQueries(): Promise<void> {
  storedEntries.clear();
  await AsyncStorage.multiRemove(await listStoredKeys(KEY_PREFIX));
}

/** Restores the signed-in user's queries and stores each new response. Resolves to a function that stops storing. */
export async function startQueryPersistence(): Promise<() => void> {
  // The cache is optional: without it the app loads from the server.
  await restoreQueries().catch(() => undefined);
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') storeQuery(event.query).catch(() => undefined);
  });
}
