import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const IsTabScreenContext = createContext(false);

/** The home indicator's height, or zero on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsTabScreenContext) ? 0 : bottom;
}
