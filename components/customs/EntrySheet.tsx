import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FillChip } from '@/components/form/FillChip';
import { FormSheet } from '@/components/form/FormSheet';
import { PickerField } from '@/components/form/PickerField';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import type { ContractLine } from '@/lib/customs';
import { formatUnit } from '@/lib/units';
import { decimal, requiredChoice, text } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { createCustomsEntry } from '@/services/generated';

const MATERIAL_KINDS = ['usage', 'carried_forward', 'sold_domestically', 're_exported', 'destroyed'] as const;

const schema = z.object({
  lineKey: requiredChoice,
  materialKind: z.enum(MATERIAL_KINDS),
  qty: decimal({ positive: true }),
  date: requiredChoice,
  declarationNo: text,
});

interface EntrySheetProps {
  contractId: string;
  /** The lines that still have a balance. */
  lines: ContractLine[];
  initialLineKey: string;
  close: () => void;
}

/** Records a usage or disposal against a material line, or an export against a product line. */
export function EntrySheet({ contractId, lines, initialLineKey, close }: EntrySheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(createCustomsEntry);
  const form = useForm<z.input<typeof schema>, z.output<typeof schema>>({
    schema,
    initialValues: { lineKey: initialLineKey, materialKind: 'usage', qty: '', date: today, declarationNo: '' },
    onSubmit: async ({ lineKey, materialKind, ...fields }) => {
      const reference = lines.find((line) => line.key === lineKey)?.reference;
      const kind = reference && 'styleNo' in reference ? 'export' : materialKind;
      const { record } = await create({ path: { id: contractId }, body: { ...fields, ...reference, kind } });
      close();
      showSnackbar(t(record ? 'customs.entryRecorded' : 'sync.queued'));
    },
  });
  const selectedLine = lines.find((line) => line.key === form.values.lineKey);
  const isProduct = selectedLine !== undefined && 'styleNo' in selectedLine.reference;
  return (
    <FormSheet form={form} close={close} title={t('customs.recordEntry')}>
      <PickerField
        {...form.getField('lineKey')}
        label={t('customs.line')}
        options={lines.map((line) => ({ value: line.key, label: line.name, description: line.remainingText }))}
      />
      {selectedLine && !isProduct && (
        <ChoiceField
          {...form.getField('materialKind')}
          label={t('customs.kind')}
          options={MATERIAL_KINDS.map((value) => ({ value, label: t(`customs.kinds.${value}`) }))}
        />
      )}
      <DecimalField
        {...form.getField('qty')}
        label={t(isProduct ? 'customs.exportedQty' : 'customs.qty')}
        suffix={selectedLine?.unit ? formatUnit(selectedLine.unit) : undefined}
        inputMode={isProduct ? 'numeric' : 'decimal'}
      />
      {selectedLine && (
        <FillChip
          label={selectedLine.remainingText}
          onPress={() => form.setValues({ qty: selectedLine.remainingQty })}
        />
      )}
      <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
      <TextField
        {...form.getField('declarationNo')}
        label={t('customs.declarationNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
    </FormSheet>
  );
}
