import type { Appearance } from '@/services/device/appearance';
import type { ThemePreference } from '@/stores/preferences';

export class FakeAppearance implements Appearance {
  theme: ThemePreference = 'system';

  setTheme = (theme: ThemePreference): void => void (this.theme = theme);
}
