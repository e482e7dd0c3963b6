import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Screen, type ScreenProps } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { FormError, FormFields, SubmitButton, type SubmitButtonProps } from '@/components/form/FormControls';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import { RevealViewContext, useRevealedView } from '@/hooks/useRevealedView';
import type { SizeMatrix } from '@/hooks/useSizeMatrix';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { spacing } from '@/lib/tokens';

import { QuantityKeypad } from './QuantityKeypad';

export interface MatrixFormScreenHandle {
  scrollToTop: () => void;
  scrollToEnd: () => void;
}

interface MatrixFormScreenProps extends Omit<ScreenProps, 'isTab'>, SubmitButtonProps {
  ref?: Ref<MatrixFormScreenHandle>;
  /** Call its `markSaved` before leaving the screen after a save. */
  matrix: SizeMatrix;
  /** Shown left of the submit button: a total or a second button. */
  footerStart?: ReactNode;
  /** Replaces the submit button, for a step that ends in "Next". */
  footerButton?: ReactNode;
  /** The content returns to the top when this changes, as between the steps of a form. */
  scrollKey?: string | number;
}

/** A `FormScreen` that contains a `SizeMatrixEditor`. It shows the keypad and keeps the active cell above it. */
export function MatrixFormScreen({ ref, ...props }: MatrixFormScreenProps) {
  const { matrix, form, submitLabel, isDestructive, footerStart, footerButton, scrollKey, children, ...screenProps } =
    props;
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [barHeight, setBarHeight] = useState(0);
  const { viewportRef, scrollRef, contentRef, revealView, scrollToRevealedView } =
    useRevealedView<KeyboardAwareScrollViewRef>();
  const isMatrixDirty = useStore(matrix.store, (state) => state.isDirty);
  const hasActiveCell = useStore(matrix.store, (state) => state.activeCell !== null);
  const isKeypadOpen = hasActiveCell && !form.isSubmitting && !form.isLocked;
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    paddingBottom: isKeypadOpen ? spacing.md : Math.max(bottomInset, spacing.md),
  };
  useUnsavedChangesGuard((form.isDirty || (isMatrixDirty && !form.isLocked)) && !form.isSubmitting);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollRef.current?.scrollTo({ y: 0 }),
    scrollToEnd: () => scrollRef.current?.scrollToEnd(),
  }));

  return (
    <Screen {...screenProps}>
      <View ref={viewportRef} onLayout={scrollToRevealedView} style={styles.viewport}>
        <KeyboardAwareScrollView
          key={scrollKey}
          ref={scrollRef}
          bottomOffset={barHeight + spacing.lg}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <RevealViewContext value={revealView}>
              <FormFields form={form} gap="md">
                {children}
              </FormFields>
            </RevealViewContext>
          </View>
        </KeyboardAwareScrollView>
      </View>
      <KeyboardStickyView
        offset={{ opened: Math.max(bottomInset - spacing.md, 0) }}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        <Column gap="sm" style={[styles.bar, barStyle]}>
          <FormError form={form} />
          <Row gap="md">
            {footerStart}
            {footerButton ?? <SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
          </Row>
        </Column>
      </KeyboardStickyView>
      {isKeypadOpen && <QuantityKeypad matrix={matrix} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.md },
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
