import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSaveBaseData } from '@/hooks/base-data/useSaveBaseData';
import { useForm } from '@/hooks/useForm';
import { requiredText } from '@/lib/validation';
import { createWorkshop, updateWorkshop, type WorkshopRead } from '@/services/generated';

import { ArchiveButton } from './ArchiveButton';
import type { EditorSheetProps } from './SheetEditedListScreen';

const schema = z.object({ name: requiredText, isOutsideFactory: z.boolean() });

export function WorkshopSheet({ record, close, onCreate }: EditorSheetProps<WorkshopRead>) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { name: record?.name ?? '', isOutsideFactory: record?.isOutsideFactory ?? false },
    onSubmit: useSaveBaseData<z.output<typeof schema>, WorkshopRead>(
      record,
      { create: createWorkshop, update: updateWorkshop },
      close,
      onCreate,
    ),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'baseData.workshop.edit' : 'baseData.workshop.add')}
      close={close}
      footerStart={record && <ArchiveButton record={record} update={updateWorkshop} onDone={close} />}
    >
      <TextField {...form.getField('name')} label={t('baseData.name')} />
      <SwitchField
        {...form.getField('isOutsideFactory')}
        label={t('baseData.outsideFactory')}
        hint={t('baseData.outsideFactoryHint')}
      />
    </FormSheet>
  );
}
