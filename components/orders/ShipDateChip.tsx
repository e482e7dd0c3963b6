import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip } from '@/components/common/Chip';
import { OptionSheet } from '@/components/common/OptionSheet';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { useToday } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { formatDate } from '@/lib/dates';
import { SHIP_RANGE_PRESETS, type ShipDateRange, type ShipRangePreset, getShipDateRange } from '@/lib/order-filters';
import { requiredChoice } from '@/lib/validation';

const schema = z
  .object({ shipDateFrom: requiredChoice, shipDateTo: requiredChoice })
  .refine(({ shipDateFrom, shipDateTo }) => shipDateFrom <= shipDateTo, {
    path: ['shipDateTo'],
    error: () => t('orderList.rangeReversed'),
  });

interface ShipDateProps {
  range: ShipDateRange;
  onChange: (range: ShipDateRange) => void;
}

/** Filters orders by a preset or a chosen range of ship dates. */
export function ShipDateChip({ range, onChange }: ShipDateProps) {
  const { t } = useTranslation();
  const today = useToday();
  const optionSheet = useDisclosure();
  const rangeSheet = useDisclosure();
  const dates = [range.shipDateFrom, range.shipDateTo].filter((date) => date !== undefined);
  const preset = SHIP_RANGE_PRESETS.find((candidate) => {
    const presetRange = getShipDateRange(candidate, today);
    return presetRange.shipDateFrom === range.shipDateFrom && presetRange.shipDateTo === range.shipDateTo;
  });
  const isSelected = dates.length > 0;
  const rangeLabel = preset ? t(`orderList.shipRanges.${preset}`) : dates.map(formatDate).join(' – ');

  function selectOption(option: ShipRangePreset | 'custom' | null): void {
    if (option === 'custom') rangeSheet.open();
    else onChange(option ? getShipDateRange(option, today) : { shipDateFrom: undefined, shipDateTo: undefined });
  }

  return (
    <>
      <Chip
        label={isSelected ? rangeLabel : t('orderList.shipDate')}
        isSelected={isSelected}
        trailingIcon="chevron-down"
        onPress={optionSheet.open}
      />
      <OptionSheet
        {...optionSheet}
        title={t('orderList.shipDate')}
        options={[
          { value: null, label: t('common.all') },
          ...[...SHIP_RANGE_PRESETS, 'custom' as const].map((value) => ({
            value,
            label: t(`orderList.shipRanges.${value}`),
          })),
        ]}
        value={isSelected ? (preset ?? 'custom') : null}
        onSelect={selectOption}
      />
      {rangeSheet.isOpen && <RangeSheet range={range} onChange={onChange} close={rangeSheet.close} />}
    </>
  );
}

function RangeSheet({ range, onChange, close }: ShipDateProps & { close: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { shipDateFrom: range.shipDateFrom ?? '', shipDateTo: range.shipDateTo ?? '' },
    onSubmit: async (values) => {
      close();
      onChange(values);
    },
  });
  return (
    <FormSheet form={form} title={t('orderList.shipDate')} submitLabel={t('orderList.showOrders')} close={close}>
      <DateField {...form.getField('shipDateFrom')} label={t('orderList.from')} />
      <DateField {...form.getField('shipDateTo')} label={t('orderList.to')} />
    </FormSheet>
  );
}
