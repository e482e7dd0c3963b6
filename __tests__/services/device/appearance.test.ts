import { Appearance } from 'react-native';

import { appearance } from '@/services/device/appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
