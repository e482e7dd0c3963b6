import { createContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRevealedView } from '@/hooks/useRevealedView';
import { spacing } from '@/lib/tokens';

/** Tells the enclosing sheet which field has the focus, or with null that none has. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

/** The scrolling content of a sheet. It keeps the focused field in view when the keyboard shortens the sheet. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const { viewportRef, scrollRef, contentRef, revealView, scrollToRevealedView } = useRevealedView<ScrollView>();
  return (
    <View ref={viewportRef} onLayout={scrollToRevealedView} style={styles.viewport}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FocusedFieldContext value={revealView}>{children}</FocusedFieldContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexShrink: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.lg },
});
