import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

interface FilterChoiceChipsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  /** Undefined while "All" is selected. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** One chip per filter value, after an "All" chip. Place it in a `ChipBar`. */
export function FilterChoiceChips<Value extends string>({ options, value, onChange }: FilterChoiceChipsProps<Value>) {
  const { t } = useTranslation();
  return [{ value: undefined, label: t('common.all') }, ...options].map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}
