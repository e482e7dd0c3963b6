import { usePreferencesStore } from '@/stores/preferences';

import type { Appearance } from './device/appearance';

/** Applies the theme preference to `appearance` now and on each change. Returns a function that stops doing so. */
export function startThemeSync(appearance: Appearance): () => void {
  appearance.setTheme(usePreferencesStore.getState().theme);
  return usePreferencesStore.subscribe(({ theme }, previousState) => {
    if (theme !== previousState.theme) appearance.setTheme(theme);
  });
}
