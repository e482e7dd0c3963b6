import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PartyPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { goBack } from '@/components/common/Screen';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { usePickerRequest } from '@/hooks/usePickerRequest';
import { bomSchema } from '@/lib/bom';
import { longText, optional, requiredChoice, requiredText, text } from '@/lib/validation';
import { translateError } from '@/services/api-errors';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';
import { createSample, type SampleRead, updateSample } from '@/services/generated';

import { BomEditor } from './BomEditor';
import { ColourListField, SizeListField } from './NameListFields';
import { NewPhotosField } from './NewPhotosField';

const schema = z.object({
  styleNo: requiredText,
  name: requiredText,
  customerId: optional(requiredChoice),
  colours: z.array(z.string()),
  sizes: z.array(z.string()),
  bom: bomSchema,
  composition: text,
  hsCode: text,
  notes: longText,
});
type SampleFields = z.output<typeof schema>;

export function SampleForm({ sample }: { sample?: SampleRead }) {
  const { t } = useTranslation();
  const create = useCreateRecord(createSample);
  const selectInPicker = usePickerRequest('samples');
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(sample);

  async function saveNewSample(fields: SampleFields, photos: LocalFile[]): Promise<void> {
    const result = await create({ body: fields }, photos);
    const { id, record, photoError } = result;
    if (photoError) showSnackbar(t('samplePhotos.uploadFailed', { cause: translateError(photoError) }));
    else showSnackbar(t(record ? 'samples.saved' : 'sync.queued'));
    selectInPicker?.(result);
    if (record && !selectInPicker) router.replace(`/samples/${id}`);
    else goBack();
  }

  async function saveChanges({ id, version }: SampleRead, fields: SampleFields): Promise<void> {
    await updateSample({ path: { id }, body: { ...fields, version } });
    showSnackbar(t('samples.saved'));
    goBack();
  }

  const form = useForm({
    schema,
    initialValues: {
      photos: [] as LocalFile[],
      styleNo: original?.styleNo ?? '',
      name: original?.name ?? '',
      customerId: original?.customerId ?? '',
      colours: original?.colours ?? [],
      sizes: original?.sizes ?? [],
      bom: original?.bom ?? [],
      composition: original?.composition ?? '',
      hsCode: original?.hsCode ?? '',
      notes: original?.notes ?? '',
    },
    onSubmit: (fields, { photos }) => (original ? saveChanges(original, fields) : saveNewSample(fields, photos)),
  });

  return (
    <FormScreen form={form} title={t(original ? 'samples.edit' : 'samples.add')}>
      <Card>
        {!original && <NewPhotosField {...form.getField('photos')} />}
        <TextField
          {...form.getField('styleNo')}
          label={t('samples.styleNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField {...form.getField('name')} label={t('samples.name')} />
        <PartyPickerField {...form.getField('customerId')} type="customer" label={t('samples.customer')} isOptional />
      </Card>
      <Card>
        <ColourListField {...form.getField('colours')} />
        <SizeListField {...form.getField('sizes')} />
      </Card>
      <BomEditor {...form.getField('bom')} colours={form.values.colours} sizes={form.values.sizes} />
      <Card title={t('samples.details')}>
        <TextField
          {...form.getField('composition')}
          label={t('samples.composition')}
          placeholder={t('samples.compositionPlaceholder')}
          isOptional
        />
        <TextField
          {...form.getField('hsCode')}
          label={t('samples.hsCode')}
          inputMode="decimal"
          placeholder="6105.10"
          isOptional
        />
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
    </FormScreen>
  );
}
