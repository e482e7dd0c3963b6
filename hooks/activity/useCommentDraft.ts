import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';

const draftsByKey = new Map<string, string>();

/** Keeps the user's unsent comment on an order while the app runs, so that leaving the tab loses nothing. */
export function useCommentDraft(orderId: string): { initialText: string; saveDraft: (text: string) => void } {
  const key = `${useAccount().user.id}:${orderId}`;
  const [initialText] = useState(() => draftsByKey.get(key) ?? '');
  return { initialText, saveDraft: (text) => void draftsByKey.set(key, text) };
}
