import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/lib/tokens';

import { BottomBar, type BottomBarProps } from './Screen';

/** A `BottomBar` that rises with the keyboard. */
export function StickyBar({ onLayout, ...barProps }: BottomBarProps & Pick<ViewProps, 'onLayout'>) {
  // The keyboard covers the home indicator, so the bar gives up the padding that clears it.
  const insetPadding = Math.max(useBottomInset() - spacing.md, 0);
  return (
    <KeyboardStickyView offset={{ opened: insetPadding }} onLayout={onLayout}>
      <BottomBar {...barProps} />
    </KeyboardStickyView>
  );
}
