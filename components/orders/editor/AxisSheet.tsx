import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/form/TextField';

interface AxisSheetProps {
  title: string;
  otherLabel: string;
  /** The colours or sizes that the matrix has now. */
  values: readonly string[];
  /** Those of base data. */
  catalogue: readonly string[];
  describeValue?: (value: string) => { label: string; leading: ReactNode };
  onDone: (values: string[]) => void;
  close: () => void;
}

/** Chooses the colours or the sizes of the matrix, from base data or by typing. */
export function AxisSheet({ title, otherLabel, values, catalogue, describeValue, onDone, close }: AxisSheetProps) {
  const { t } = useTranslation();
  const [selectedValues, setSelectedValues] = useState([...values]);
  const [typedText, setTypedText] = useState('');
  const options = [...new Set([...values, ...catalogue, ...selectedValues])];

  function toggleValue(value: string): void {
    setSelectedValues(
      selectedValues.includes(value) ? selectedValues.filter((other) => other !== value) : [...selectedValues, value],
    );
  }

  function listValuesWithTypedText(): string[] {
    const text = typedText.trim();
    const isMatch = (option: string) =>
      [option, describeValue?.(option).label].some((name) => name?.toLowerCase() === text.toLowerCase());
    return text ? [...new Set([...selectedValues, options.find(isMatch) ?? text])] : selectedValues;
  }

  function addTypedText(): void {
    setSelectedValues(listValuesWithTypedText());
    setTypedText('');
  }

  return (
    <Sheet
      isOpen
      title={title}
      close={close}
      footer={<Button label={t('common.done')} onPress={() => onDone(listValuesWithTypedText())} />}
    >
      <ChipGroup>
        {options.map((value) => (
          <Chip
            key={value}
            label={value}
            {...describeValue?.(value)}
            isSelected={selectedValues.includes(value)}
            trailingIcon={selectedValues.includes(value) ? 'check' : undefined}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={otherLabel}
        value={typedText}
        onChange={setTypedText}
        onSubmitEditing={addTypedText}
        autoCorrect={false}
        accessory={<IconButton icon="plus" label={t('common.add')} onPress={addTypedText} />}
      />
    </Sheet>
  );
}
