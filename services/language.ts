import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { type Language, updateProfile } from './generated';
import { queryClient } from './query-client';

export async function changeLanguage(language: Language): Promise<void> {
  usePreferencesStore.setState({ language });
  await i18n.changeLanguage(language);
  await sendLanguagePreference();
}

/** Tells the server the phone's language, in which it then writes notifications and exports. */
export async function sendLanguagePreference(): Promise<void> {
  const { language } = usePreferencesStore.getState();
  const { session } = useSessionStore.getState();
  if (!session || session.user.language === language) return;
  // A failure is not reported: the interface has already switched, and the next start sends the language again.
  const { data } = await updateProfile({ body: { language }, throwOnError: false });
  if (data) await queryClient.invalidateQueries();
}
