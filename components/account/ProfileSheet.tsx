import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { requiredText } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { updateProfile } from '@/services/generated';
import { updateAccount } from '@/services/session';

const schema = z.object({ name: requiredText });

export function ProfileSheet({ close }: { close: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { name: useAccount().user.name },
    onSubmit: async (body) => {
      await updateAccount((await updateProfile({ body })).data);
      showSnackbar(t('common.saved'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('account.editProfile')} close={close}>
      <TextField {...form.getField('name')} label={t('account.yourName')} autoCapitalize="words" />
    </FormSheet>
  );
}
