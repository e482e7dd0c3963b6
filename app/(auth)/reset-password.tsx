import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { FormScreen } from '@/components/form/FormScreen';
import { EmailField, PasswordField, TextField } from '@/components/form/TextField';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useApiAction } from '@/hooks/useApiAction';
import { useForm } from '@/hooks/useForm';
import { email, newPassword, requiredText } from '@/lib/validation';
import { requestSignInCode, resetPassword } from '@/services/generated';

const schema = z.object({ email, code: requiredText, password: newPassword });

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    schema,
    initialValues: { email: params.email ?? '', code: '', password: '' },
    onSubmit: async (body) => startSession(await resetPassword({ body })),
  });
  const sendCode = useApiAction(() => requestSignInCode({ body: { email: form.values.email.trim() } }), {
    successMessage: t('auth.codeSent'),
  });
  return (
    <FormScreen form={form} title={t('auth.resetPassword')} submitLabel={t('auth.resetPassword')}>
      <Card>
        <Text color="secondary">{t('auth.resetIntro')}</Text>
        <EmailField {...form.getField('email')} label={t('account.email')} autoComplete="username" />
        <Button
          variant="outline"
          icon="email-outline"
          label={t('auth.sendCode')}
          isLoading={sendCode.isPending}
          onPress={() => form.validateFields(['email']) && sendCode.run()}
        />
      </Card>
      <Card>
        <TextField
          {...form.getField('code')}
          label={t('auth.signInCode')}
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
        />
        <PasswordField
          {...form.getField('password')}
          label={t('account.newPassword')}
          hint={t('account.passwordHint')}
          autoComplete="new-password"
        />
      </Card>
    </FormScreen>
  );
}
