import { Appearance as NativeAppearance } from 'react-native';

import type { ThemePreference } from '@/stores/preferences';

export interface Appearance {
  /** Sets the theme of what the system draws inside the app, such as the keyboard and the share sheet on iOS. */
  setTheme: (theme: ThemePreference) => void;
}

export const appearance: Appearance = {
  setTheme: (theme) => NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
