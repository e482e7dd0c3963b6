import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '@/components/common/Screen';
import { StickyBar } from '@/components/common/StickyBar';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { spacing } from '@/lib/tokens';

import { FormError, FormFields, SubmitButton, type SubmitButtonProps } from './FormControls';

export interface FormScreenProps extends Omit<ScreenProps, 'isTab'>, SubmitButtonProps {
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
      <StickyBar
        above={<FormError form={form} />}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footerStart}
        {footerButton ?? <SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
      </StickyBar>
    </Screen>
  );
}
