import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/services/generated';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  language: Language;
  theme: ThemePreference;
  /** The address that the user entered; null while the build's default applies. */
  serverUrl: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
      theme: 'system',
      serverUrl: null,
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
