import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { BottomBar, Screen, type ScreenProps } from '@/components/common/Screen';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { spacing } from '@/lib/tokens';

import { FormError, FormFields, SubmitButton, type SubmitButtonProps } from './FormControls';

interface FormScreenProps extends Omit<ScreenProps, 'isTab'>, SubmitButtonProps {
  /** Shown left of the submit button: a total or a second button. */
  footerStart?: ReactNode;
  /** Replaces the submit button, for a step that ends in "Next". */
  footerButton?: ReactNode;
}

/** A form of cards, with its main button fixed above the keyboard. Leaving with unsaved changes asks first. */
export function FormScreen({
  form,
  submitLabel,
  isDestructive,
  footerStart,
  footerButton,
  children,
  ...screenProps
}: FormScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  useUnsavedChangesGuard(form.isDirty && !form.isSubmitting);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: spacing.lg, paddingTop: spacing.md }}
      >
        <FormFields form={form} gap="md">
          {children}
        </FormFields>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(bottomInset - spacing.md, 0) }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar above={<FormError form={form} />}>
          {footerStart}
          {footerButton ?? <SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
