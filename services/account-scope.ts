import { useSessionStore } from '@/stores/session';

/** Identifies the signed-in user on the current server in storage keys. Null while signed out. */
export function getAccountScope(): string | null {
  const { serverUrl, session } = useSessionStore.getState();
  return session && `${serverUrl}|${session.user.id}`;
}

export function requireAccountScope(): string {
  const scope = getAccountScope();
  if (!scope) throw new Error('requireAccountScope requires a signed-in session');
  return scope;
}

/** Calls `listener` after each sign-in, sign-out and change of server. */
export function subscribeToAccountScope(listener: (scope: string | null) => void): () => void {
  let lastScope = getAccountScope();
  return useSessionStore.subscribe(() => {
    const scope = getAccountScope();
    if (scope === lastScope) return;
    lastScope = scope;
    listener(scope);
  });
}
