import { useTranslation } from 'react-i18next';

import { EMPTY_ACCOUNT, NewAccountFields, newAccountSchema } from '@/components/auth/NewAccountFields';
import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useForm } from '@/hooks/useForm';
import { requiredText } from '@/lib/validation';
import { joinCompany } from '@/services/generated';

const schema = newAccountSchema.extend({ code: requiredText });

export default function JoinScreen() {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const form = useForm({
    schema,
    initialValues: { ...EMPTY_ACCOUNT, code: '' },
    onSubmit: async (body) => startSession(await joinCompany({ body })),
  });
  return (
    <FormScreen form={form} title={t('auth.joinByCode')} submitLabel={t('auth.join')}>
      <Card>
        <TextField
          {...form.getField('code')}
          label={t('auth.inviteCode')}
          hint={t('auth.inviteCodeHint')}
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <NewAccountFields getField={form.getField} />
    </FormScreen>
  );
}
