import { createContext, useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

import { spacing } from '@/lib/tokens';

/** Asks the enclosing scroll view to keep a view visible, or with null to stop doing so. */
export const RevealViewContext = createContext<(view: View | null) => void>(() => undefined);

/** Keeps one view of a vertical scroll view visible, also when the keypad opens and shrinks the viewport. */
export function useRevealedView<Scroller extends Pick<ScrollView, 'scrollTo'>>() {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<Scroller>(null);
  const revealedView = useRef<View | null>(null);
  const scrollOffset = useRef(0);

  const scrollToRevealedView = useCallback(() => {
    viewportRef.current?.measureInWindow((_viewportX, viewportTop, _viewportWidth, viewportHeight) => {
      revealedView.current?.measureInWindow((_x, top, _width, height) => {
        const overflowAbove = Math.max(viewportTop + spacing.xl - top, 0);
        const overflowBelow = Math.max(top + height + spacing.xl - viewportTop - viewportHeight, 0);
        const distance = overflowBelow - overflowAbove;
        if (distance !== 0) scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
      });
    });
  }, []);

  const revealView = useCallback(
    (view: View | null) => {
      revealedView.current = view;
      scrollToRevealedView();
    },
    [scrollToRevealedView],
  );

  function recordScrollOffset(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  return { viewportRef, scrollRef, revealView, scrollToRevealedView, recordScrollOffset };
}
