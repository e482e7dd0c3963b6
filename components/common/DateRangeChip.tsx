import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { useToday } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { type DateRange, formatDateRange, getPresetRange, RANGE_PRESETS, type RangePreset } from '@/lib/date-ranges';
import { requiredChoice } from '@/lib/validation';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';

const schema = z.object({ startDate: requiredChoice, endDate: requiredChoice });

type RangeChoice = RangePreset | 'custom' | 'none';

interface DateRangeChipProps {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  /** Offers a choice without dates, which is selected while `value` is null. */
  noRange?: { label: string; onSelect: () => void };
}

/** A chip that chooses a period up to today: a preset, or two dates. */
export function DateRangeChip({ value, onChange, noRange }: DateRangeChipProps) {
  const { t } = useTranslation();
  const today = useToday();
  const presetSheet = useDisclosure();
  const customSheet = useDisclosure();
  // Two presets can cover the same dates, so the chosen one is stored rather than derived.
  const [chosenPreset, setChosenPreset] = useState<RangePreset>('thisMonth');
  const chosenRange = getPresetRange(chosenPreset, today);
  const isPreset = value?.startDate === chosenRange.startDate && value.endDate === chosenRange.endDate;
  const options: Option<RangeChoice>[] = [
    ...(noRange ? [{ value: 'none' as const, label: noRange.label }] : []),
    ...RANGE_PRESETS.map((preset) => ({
      value: preset,
      label: t(`dateRanges.${preset}`),
      description: formatDateRange(getPresetRange(preset, today)),
    })),
    { value: 'custom', label: t('dateRanges.custom') },
  ];

  function selectChoice(choice: RangeChoice): void {
    if (choice === 'none') return noRange?.onSelect();
    if (choice === 'custom') return customSheet.open();
    setChosenPreset(choice);
    onChange(getPresetRange(choice, today));
  }

  const rangeLabel = isPreset ? t(`dateRanges.${chosenPreset}`) : value && formatDateRange(value);
  const rangeChoice = isPreset ? chosenPreset : 'custom';
  return (
    <>
      <Chip
        label={rangeLabel ?? noRange?.label ?? t('dateRanges.period')}
        icon="calendar-blank-outline"
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={presetSheet.open}
      />
      <OptionSheet
        {...presetSheet}
        title={t('dateRanges.period')}
        options={options}
        value={value ? rangeChoice : 'none'}
        onSelect={selectChoice}
      />
      {customSheet.isOpen && (
        <CustomRangeSheet initialRange={value ?? chosenRange} close={customSheet.close} onChange={onChange} />
      )}
    </>
  );
}

interface CustomRangeSheetProps {
  initialRange: DateRange;
  close: () => void;
  onChange: (range: DateRange) => void;
}

function CustomRangeSheet({ initialRange, close, onChange }: CustomRangeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    schema,
    initialValues: initialRange,
    onSubmit: async (range) => {
      onChange(range);
      close();
    },
  });
  const { startDate, endDate } = form.values;
  return (
    <FormSheet form={form} title={t('dateRanges.custom')} close={close} submitLabel={t('common.done')}>
      <DateField
        {...form.getField('startDate')}
        label={t('dateRanges.from')}
        maxDate={today}
        onChange={(date) => form.setValues({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateField {...form.getField('endDate')} label={t('dateRanges.to')} minDate={startDate} maxDate={today} />
    </FormSheet>
  );
}
