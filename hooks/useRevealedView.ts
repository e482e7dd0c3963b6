import { createContext, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/lib/tokens';

/** Asks the enclosing scroll view to keep a view visible, or with null to stop doing so. */
export const RevealViewContext = createContext<(view: View | null) => void>(() => undefined);

function measureEdges(view: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/**
 * Keeps one view of a vertical scroll view visible, also when the keypad opens and shrinks the viewport.
 * `viewportRef` goes on a view around the scroll view, and `contentRef` on a view around its content.
 */
export function useRevealedView<Scroller extends Pick<ScrollView, 'scrollTo'>>() {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const revealedView = useRef<View | null>(null);

  const scrollToRevealedView = useCallback(async () => {
    if (!viewportRef.current || !contentRef.current || !revealedView.current) return;
    const [viewport, content, target] = await Promise.all([
      measureEdges(viewportRef.current),
      measureEdges(contentRef.current),
      measureEdges(revealedView.current),
    ]);
    const overflowAbove = Math.max(viewport.top + spacing.xl - target.top, 0);
    const overflowBelow = Math.max(target.bottom + spacing.xl - viewport.bottom, 0);
    const distance = overflowBelow - overflowAbove;
    if (distance !== 0) scrollRef.current?.scrollTo({ y: viewport.top - content.top + distance });
  }, []);

  const revealView = useCallback(
    (view: View | null) => {
      revealedView.current = view;
      void scrollToRevealedView();
    },
    [scrollToRevealedView],
  );

  return { viewportRef, scrollRef, contentRef, revealView, scrollToRevealedView };
}
