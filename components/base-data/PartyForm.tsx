import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { CurrencyPickerField } from '@/components/form/CurrencyFields';
import { FieldRow } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { EmailField, IntegerField, TextField } from '@/components/form/TextField';
import { useSaveBaseData } from '@/hooks/base-data/useSaveBaseData';
import { useAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { usePickerRequest } from '@/hooks/usePickerRequest';
import { email, integer, longText, optional, requiredChoice, requiredText, text } from '@/lib/validation';
import { createParty, type PartyRead, type PartyType, updateParty } from '@/services/generated';

const schema = z.object({
  name: requiredText,
  country: text,
  currency: requiredChoice,
  paymentTermsDays: integer({ max: 365 }),
  contactName: text,
  email: optional(email),
  phone: text,
  address: longText,
});

export function PartyForm({ type, party }: { type: PartyType; party?: PartyRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const saveParty = useSaveBaseData<z.output<typeof schema> & { type: PartyType }, PartyRead>(
    party,
    // The type of a stored party cannot change.
    { create: createParty, update: ({ path, body: { type: _type, ...body } }) => updateParty({ path, body }) },
    goBack,
    usePickerRequest('parties'),
  );
  const form = useForm({
    schema,
    initialValues: {
      name: party?.name ?? '',
      country: party?.country ?? '',
      currency: party?.currency ?? (type === 'customer' ? 'USD' : baseCurrency),
      paymentTermsDays: String(party?.paymentTermsDays ?? 30),
      contactName: party?.contactName ?? '',
      email: party?.email ?? '',
      phone: party?.phone ?? '',
      address: party?.address ?? '',
    },
    onSubmit: (fields) => saveParty({ ...fields, type }),
  });
  return (
    <FormScreen form={form} title={t(party ? `baseData.${type}.edit` : `baseData.${type}.add`)}>
      <Card>
        <TextField {...form.getField('name')} label={t('baseData.name')} autoCapitalize="words" autoFocus={!party} />
        <TextField {...form.getField('country')} label={t('baseData.country')} autoCapitalize="words" isOptional />
        <FieldRow>
          <CurrencyPickerField {...form.getField('currency')} flex label={t('common.currency')} />
          <IntegerField
            {...form.getField('paymentTermsDays')}
            flex
            label={t('baseData.paymentTerms')}
            suffix={t('baseData.daysUnit')}
          />
        </FieldRow>
      </Card>
      <Card title={t('baseData.contact')}>
        <TextField
          {...form.getField('contactName')}
          label={t('baseData.contactName')}
          autoCapitalize="words"
          isOptional
        />
        <EmailField {...form.getField('email')} label={t('account.email')} isOptional />
        <TextField {...form.getField('phone')} label={t('account.phone')} inputMode="tel" isOptional />
        <TextField
          {...form.getField('address')}
          label={t('account.address')}
          hint={t('baseData.addressHint')}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
