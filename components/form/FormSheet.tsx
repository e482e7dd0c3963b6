import type { ReactNode } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';

import { FormError, FormFields, SubmitButton, type SubmitButtonProps } from './FormControls';

interface FormSheetProps extends SubmitButtonProps {
  title: string;
  close: () => void;
  /** Shown left of the submit button. */
  footerStart?: ReactNode;
  children: ReactNode;
}

/** A short form in a sheet. Mount the component that owns `form` only while it is open, so that it starts fresh. */
export function FormSheet({ title, close, footerStart, children, ...submitProps }: FormSheetProps) {
  const { form } = submitProps;

  async function closeAfterConfirmation(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) close();
  }

  return (
    <Sheet
      isOpen
      title={title}
      close={closeAfterConfirmation}
      footer={
        <>
          <FormError form={form} />
          <Row gap="md">
            {footerStart}
            <SubmitButton {...submitProps} />
          </Row>
        </>
      }
    >
      <FormFields form={form} gap="lg">
        {children}
      </FormFields>
    </Sheet>
  );
}
