import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/hooks/useForm';
import type { OrderFormValues } from '@/lib/order-form';

export function PortFields({ form }: { form: Form<OrderFormValues> }) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {(['portOfLoading', 'portOfDischarge'] as const).map((name) => (
        <TextField key={name} {...form.getField(name)} flex label={t(`orderEditor.${name}`)} autoCapitalize="words" />
      ))}
    </FieldRow>
  );
}
