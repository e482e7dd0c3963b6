import { useTranslation } from 'react-i18next';

import { EMPTY_ACCOUNT, NewAccountFields, newAccountSchema } from '@/components/auth/NewAccountFields';
import { Card } from '@/components/common/Card';
import { CurrencyPickerField } from '@/components/form/CurrencyFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useForm } from '@/hooks/useForm';
import { getDeviceTimeZone, listTimeZoneOptions } from '@/lib/time-zones';
import { requiredChoice, requiredText } from '@/lib/validation';
import { register } from '@/services/generated';

const schema = newAccountSchema.extend({
  companyName: requiredText,
  baseCurrency: requiredChoice,
  timeZone: requiredChoice,
});

export default function CreateCompanyScreen() {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const form = useForm({
    schema,
    initialValues: { ...EMPTY_ACCOUNT, companyName: '', baseCurrency: 'CNY', timeZone: getDeviceTimeZone() },
    onSubmit: async (body) => startSession(await register({ body })),
  });
  return (
    <FormScreen form={form} title={t('auth.createCompany')} submitLabel={t('auth.createCompany')}>
      <Card title={t('company.section')}>
        <TextField {...form.getField('companyName')} label={t('company.name')} autoCapitalize="words" />
        <CurrencyPickerField
          {...form.getField('baseCurrency')}
          label={t('company.baseCurrency')}
          hint={t('company.baseCurrencyHint')}
        />
        <PickerField
          {...form.getField('timeZone')}
          label={t('company.timeZone')}
          options={listTimeZoneOptions(form.values.timeZone)}
        />
      </Card>
      <NewAccountFields getField={form.getField} hint={t('auth.administratorHint')} />
    </FormScreen>
  );
}
