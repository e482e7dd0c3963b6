import { create } from 'zustand';

import type { SessionRead } from '@/services/generated';

interface SessionState {
  /** False until the stored preferences and session have been read. */
  isRestored: boolean;
  serverUrl: string;
  session: SessionRead | null;
  /** True when the server ended the last session, so that the sign-in screen can say why it is shown. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  serverUrl: '',
  session: null,
  hasExpired: false,
}));
