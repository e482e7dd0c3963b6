import { useTheme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from '@/lib/tokens';

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
