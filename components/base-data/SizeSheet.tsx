import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { IntegerField, TextField } from '@/components/form/TextField';
import { useSaveBaseData } from '@/hooks/base-data/useSaveBaseData';
import { useForm } from '@/hooks/useForm';
import { integer, optional, requiredText } from '@/lib/validation';
import { createSize, type SizeRead, updateSize } from '@/services/generated';

import { ArchiveButton } from './ArchiveButton';
import type { EditorSheetProps } from './SheetEditedListScreen';

const schema = z.object({
  name: requiredText,
  position: optional(integer()).transform((position) => position ?? undefined),
});

export function SizeSheet({ record, close }: EditorSheetProps<SizeRead>) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { name: record?.name ?? '', position: String(record?.position ?? '') },
    onSubmit: useSaveBaseData<z.output<typeof schema>>(record, { create: createSize, update: updateSize }, close),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'baseData.size.edit' : 'baseData.size.add')}
      close={close}
      footerStart={record && <ArchiveButton record={record} update={updateSize} onDone={close} />}
    >
      <TextField
        {...form.getField('name')}
        label={t('baseData.name')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <IntegerField
        {...form.getField('position')}
        label={t('baseData.position')}
        hint={t('baseData.positionHint')}
        isOptional
      />
    </FormSheet>
  );
}
