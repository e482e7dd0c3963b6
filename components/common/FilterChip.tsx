import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Null while the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that opens a list of filter values, headed by "All". */
export function FilterChip<Value extends string>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={selectedOption !== undefined}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet<Value | null>
        {...sheet}
        title={label}
        options={[{ value: null, label: t('common.all') }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
