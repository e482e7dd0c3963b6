import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SheetControl } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import { requiredLongText } from '@/lib/validation';

import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const schema = z.object({ reason: requiredLongText });

interface ReasonSheetProps extends SheetControl {
  title: string;
  /** Says what the action undoes. */
  message?: string;
  fieldLabel?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
  children?: ReactNode;
}

/** Confirms a void, cancellation or rejection, and asks for its reason. */
export function ReasonSheet({ isOpen, ...props }: ReasonSheetProps) {
  return isOpen ? <ReasonForm {...props} /> : null;
}

function ReasonForm({
  message,
  fieldLabel,
  isDestructive = true,
  onSubmit,
  children,
  ...sheetProps
}: Omit<ReasonSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    onSubmit: async ({ reason }) => {
      await onSubmit(reason);
      sheetProps.close();
    },
  });
  return (
    <FormSheet {...sheetProps} form={form} isDestructive={isDestructive}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      <TextField {...form.getField('reason')} label={fieldLabel ?? t('common.reason')} multiline />
    </FormSheet>
  );
}
