import { type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Screen } from '@/components/common/Screen';
import { StickyBar } from '@/components/common/StickyBar';
import { FormError, FormFields, SubmitButton } from '@/components/form/FormControls';
import type { FormScreenProps } from '@/components/form/FormScreen';
import { RevealViewContext, useRevealedView } from '@/hooks/useRevealedView';
import type { SizeMatrix } from '@/hooks/useSizeMatrix';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { spacing } from '@/lib/tokens';

import { QuantityKeypad } from './QuantityKeypad';

export interface MatrixFormScreenHandle {
  scrollToTop: () => void;
  scrollToEnd: () => void;
}

interface MatrixFormScreenProps extends FormScreenProps {
  ref?: Ref<MatrixFormScreenHandle>;
  /** Call its `markSaved` before leaving the screen after a save. */
  matrix: SizeMatrix;
  /** The content returns to the top when this changes, as between the steps of a form. */
  scrollKey?: string | number;
}

/** A `FormScreen` that contains a `SizeMatrixEditor`. It shows the keypad and keeps the active cell above it. */
export function MatrixFormScreen({ ref, ...props }: MatrixFormScreenProps) {
  const { matrix, form, submitLabel, isDestructive, footerStart, footerButton, scrollKey, children, ...screenProps } =
    props;
  const [barHeight, setBarHeight] = useState(0);
  const { viewportRef, scrollRef, contentRef, revealView, scrollToRevealedView } =
    useRevealedView<KeyboardAwareScrollViewRef>();
  const isMatrixDirty = useStore(matrix.store, (state) => state.isDirty);
  const hasActiveCell = useStore(matrix.store, (state) => state.activeCell !== null);
  const isKeypadOpen = hasActiveCell && !form.isSubmitting && !form.isLocked;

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
      <StickyBar
        above={<FormError form={form} />}
        hasBottomInset={!isKeypadOpen}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        {footerStart}
        {footerButton ?? <SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
      </StickyBar>
      {isKeypadOpen && <QuantityKeypad matrix={matrix} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
