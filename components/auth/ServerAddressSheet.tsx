import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { requiredText } from '@/lib/validation';
import { connectToServer } from '@/services/server-address';
import { useSessionStore } from '@/stores/session';

const schema = z.object({ address: requiredText });

export function ServerAddressSheet({ close }: { close: () => void }) {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const [unreachableAddress, setUnreachableAddress] = useState<string>();
  const form = useForm({
    schema,
    initialValues: { address: serverUrl },
    onSubmit: async ({ address }, values) => {
      if (await connectToServer(address)) close();
      else setUnreachableAddress(values.address);
    },
  });
  const field = form.getField('address');
  return (
    <FormSheet form={form} title={t('auth.serverAddress')} submitLabel={t('auth.connect')} close={close}>
      <TextField
        {...field}
        error={field.value === unreachableAddress ? t('auth.serverUnreachable') : field.error}
        label={t('account.address')}
        hint={t('auth.serverAddressHint')}
        placeholder="erp.company.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
