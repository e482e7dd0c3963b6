import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { EmailField, PasswordField, TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/hooks/useForm';
import { email, newPassword, requiredText } from '@/lib/validation';

export const newAccountSchema = z.object({ name: requiredText, email, password: newPassword });
export const EMPTY_ACCOUNT = { name: '', email: '', password: '' };

interface NewAccountFieldsProps {
  getField: (name: keyof typeof EMPTY_ACCOUNT) => FieldProps<string>;
  hint?: string;
}

export function NewAccountFields({ getField, hint }: NewAccountFieldsProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('auth.yourAccount')}>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
      <TextField {...getField('name')} label={t('account.yourName')} autoComplete="name" autoCapitalize="words" />
      <EmailField {...getField('email')} label={t('account.email')} autoComplete="username" />
      <PasswordField
        {...getField('password')}
        label={t('account.password')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
    </Card>
  );
}
