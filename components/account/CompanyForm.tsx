import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { CurrencyPickerField } from '@/components/form/CurrencyFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { DecimalField, EmailField, TextField } from '@/components/form/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { formatDecimalInput } from '@/lib/numbers';
import { listTimeZoneOptions } from '@/lib/time-zones';
import { decimal, email, longText, optional, requiredChoice, requiredText, text } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { updateCompany } from '@/services/generated';

const schema = z.object({
  name: requiredText,
  baseCurrency: requiredChoice,
  timeZone: requiredChoice,
  approvalThreshold: decimal({ places: 2 }),
  overReceiptPct: decimal({ max: 100 }),
  englishName: text,
  address: longText,
  phone: text,
  email: optional(email).transform((address) => address ?? ''),
  bankDetails: longText,
});

export function CompanyForm() {
  const { t } = useTranslation();
  const [company] = useState(useAccount().company);
  const form = useForm({
    schema,
    initialValues: {
      ...company,
      approvalThreshold: formatDecimalInput(company.approvalThreshold),
      overReceiptPct: formatDecimalInput(company.overReceiptPct),
    },
    onSubmit: async (fields) => {
      await updateCompany({ body: { ...fields, version: company.version } });
      showSnackbar(t('common.saved'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('company.title')}>
      <Card>
        <TextField {...form.getField('name')} label={t('company.name')} />
        <CurrencyPickerField
          {...form.getField('baseCurrency')}
          label={t('company.baseCurrency')}
          hint={t('company.baseCurrencyHint')}
        />
        <PickerField
          {...form.getField('timeZone')}
          label={t('company.timeZone')}
          options={listTimeZoneOptions(company.timeZone)}
        />
      </Card>
      <Card title={t('company.rules')}>
        <DecimalField
          {...form.getField('approvalThreshold')}
          label={t('company.approvalThreshold')}
          hint={t('company.approvalThresholdHint')}
          suffix={form.values.baseCurrency}
        />
        <DecimalField
          {...form.getField('overReceiptPct')}
          label={t('company.overReceipt')}
          hint={t('company.overReceiptHint')}
          suffix="%"
        />
      </Card>
      <Card title={t('company.documents')}>
        <TextField
          {...form.getField('englishName')}
          label={t('company.englishName')}
          autoCapitalize="words"
          isOptional
        />
        <TextField {...form.getField('address')} label={t('account.address')} multiline isOptional />
        <TextField {...form.getField('phone')} label={t('account.phone')} inputMode="tel" isOptional />
        <EmailField {...form.getField('email')} label={t('account.email')} isOptional />
        <TextField {...form.getField('bankDetails')} label={t('company.bankDetails')} multiline isOptional />
      </Card>
    </FormScreen>
  );
}
