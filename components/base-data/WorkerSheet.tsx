import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useSaveBaseData } from '@/hooks/base-data/useSaveBaseData';
import { useAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { formatDecimalInput } from '@/lib/numbers';
import { decimal, requiredChoice, requiredText } from '@/lib/validation';
import { createWorker, updateWorker, type WorkerRead } from '@/services/generated';

import { ArchiveButton } from './ArchiveButton';
import type { EditorSheetProps } from './SheetEditedListScreen';
import { WorkshopPickerField } from './WorkshopPickerField';

const schema = z.object({ name: requiredText, workshopId: requiredChoice, pieceRate: decimal() });

/** `workshopId` prefills the workshop of a new worker. */
export function WorkerSheet({
  record,
  close,
  onCreate,
  workshopId = '',
}: EditorSheetProps<WorkerRead> & { workshopId?: string }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const form = useForm({
    schema,
    initialValues: {
      name: record?.name ?? '',
      workshopId: record?.workshopId ?? workshopId,
      pieceRate: formatDecimalInput(record?.pieceRate),
    },
    onSubmit: useSaveBaseData<z.output<typeof schema>, WorkerRead>(
      record,
      { create: createWorker, update: updateWorker },
      close,
      onCreate,
    ),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'baseData.worker.edit' : 'baseData.worker.add')}
      close={close}
      footerStart={record && <ArchiveButton record={record} update={updateWorker} onDone={close} />}
    >
      <TextField {...form.getField('name')} label={t('baseData.workerName')} autoCapitalize="words" />
      <WorkshopPickerField {...form.getField('workshopId')} label={t('baseData.workshop.name')} />
      <DecimalField
        {...form.getField('pieceRate')}
        label={t('baseData.pieceRate')}
        suffix={t('baseData.perPiece', { price: baseCurrency })}
      />
    </FormSheet>
  );
}
