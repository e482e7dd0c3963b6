/** The parts that `FormScreen` and `FormSheet` share. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import type { FormStatus } from '@/hooks/useForm';

/** Blocks edits while `form` is being sent or must be resent unchanged. */
export function FormFields({ form, gap, children }: { form: FormStatus; gap: 'md' | 'lg'; children: ReactNode }) {
  const pointerEvents = form.isLocked || form.isSubmitting ? 'none' : 'auto';
  return (
    <Column gap={gap} style={{ pointerEvents, opacity: form.isLocked ? 0.5 : 1 }}>
      {children}
    </Column>
  );
}

export function FormError({ form }: { form: FormStatus }) {
  return form.errorMessage ? <Notice tone="danger" title={form.errorMessage} /> : null;
}

export interface SubmitButtonProps {
  form: FormStatus;
  submitLabel?: string;
  isDestructive?: boolean;
}

export function SubmitButton({ form, submitLabel, isDestructive }: SubmitButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      flex
      label={form.isLocked ? t('common.retry') : (submitLabel ?? t('common.save'))}
      variant={isDestructive ? 'danger' : 'primary'}
      isLoading={form.isSubmitting}
      onPress={() => {
        Keyboard.dismiss();
        form.submit();
      }}
    />
  );
}
