import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/form/TextField';
import { addTypedNames, type NameOption, toggleName } from '@/lib/name-list';

interface NameListSheetProps {
  title: string;
  close: () => void;
  value: readonly string[];
  onChange: (names: string[]) => void;
  options: readonly NameOption[];
  /** Keeps chosen options in the order of `options` rather than in the order of choosing. */
  isSorted?: boolean;
  inputLabel: string;
  inputHint: string;
  renderLeading?: (name: string) => ReactNode;
}

/** Chooses several names from base data, and accepts typed ones. Mount it only while it is open. */
export function NameListSheet(props: NameListSheetProps) {
  const { title, close, value, onChange, options, isSorted, inputLabel, inputHint, renderLeading } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const optionNames = options.map((option) => option.name);
  const typedOptions = value.filter((name) => !optionNames.includes(name)).map((name) => ({ name, label: name }));

  function addText(): void {
    if (text.trim()) onChange(addTypedNames(value, text, options));
    setText('');
  }

  function addTextAndClose(): void {
    addText();
    close();
  }

  return (
    <Sheet
      isOpen
      title={title}
      close={addTextAndClose}
      footer={<Button label={t('common.done')} onPress={addTextAndClose} />}
    >
      <ChipGroup>
        {[...options, ...typedOptions].map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            leading={renderLeading?.(name)}
            isSelected={value.includes(name)}
            trailingIcon={value.includes(name) ? 'check' : undefined}
            onPress={() => onChange(toggleName(value, name, isSorted ? optionNames : []))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={inputLabel}
        hint={inputHint}
        value={text}
        onChange={setText}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={addText}
        accessory={<IconButton icon="plus" color="brandText" label={t('common.add')} onPress={addText} />}
      />
    </Sheet>
  );
}
