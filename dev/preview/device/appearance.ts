import type { Appearance } from '@/services/device/appearance';

/** Sets the theme of the browser's scroll bars. */
export const appearance: Appearance = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
