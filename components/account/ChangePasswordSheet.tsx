import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { PasswordField } from '@/components/form/TextField';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useForm } from '@/hooks/useForm';
import { newPassword } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { changePassword } from '@/services/generated';

const schema = z.object({ currentPassword: z.string().min(1), password: newPassword });

export function ChangePasswordSheet({ close }: { close: () => void }) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const form = useForm({
    schema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async (body) => {
      await startSession(await changePassword({ body }));
      showSnackbar(t('account.passwordChanged'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('account.changePassword')} close={close}>
      <PasswordField
        {...form.getField('currentPassword')}
        label={t('account.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        {...form.getField('password')}
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
