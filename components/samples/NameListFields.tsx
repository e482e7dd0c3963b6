/** Lists of colours and sizes, picked from base data or typed. */
import { useTranslation } from 'react-i18next';

import { ColourSwatch } from '@/components/base-data/ColourLabel';
import type { SheetControl } from '@/components/common/Sheet';
import { PickerButton } from '@/components/form/PickerField';
import { useColourList, useSizeList } from '@/hooks/base-data/useBaseData';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from '@/hooks/useForm';

import { ColourSwatches } from './ColourSwatches';
import { NameListSheet } from './NameListSheet';

interface NameSheetProps extends SheetControl {
  value: readonly string[];
  onChange: (names: string[]) => void;
}

export function ColourListSheet({ isOpen, ...props }: NameSheetProps) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const colours = useColourList().data ?? [];
  if (!isOpen) return null;
  return (
    <NameListSheet
      {...props}
      title={t('samples.colours')}
      options={colours.map(({ name }) => ({ name, label: describeColour(name).label }))}
      inputLabel={t('samples.otherColours')}
      inputHint={t('samples.otherColoursHint')}
      renderLeading={(name) => <ColourSwatch hex={describeColour(name).hex} size={14} />}
    />
  );
}

export function SizeListSheet({ isOpen, ...props }: NameSheetProps) {
  const { t } = useTranslation();
  const sizes = useSizeList().data ?? [];
  if (!isOpen) return null;
  return (
    <NameListSheet
      {...props}
      isSorted
      title={t('samples.sizes')}
      options={sizes.map(({ name }) => ({ name, label: name }))}
      inputLabel={t('samples.otherSizes')}
      inputHint={t('samples.otherSizesHint')}
    />
  );
}

export function ColourListField({ value, onChange, error }: FieldProps<string[]>) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        label={t('samples.colours')}
        error={error}
        leading={<ColourSwatches colours={value} />}
        text={value.map((name) => describeColour(name).label).join(t('formats.listSeparator')) || undefined}
        onPress={sheet.open}
      />
      <ColourListSheet {...sheet} value={value} onChange={onChange} />
    </>
  );
}

export function SizeListField({ value, onChange, error }: FieldProps<string[]>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        label={t('samples.sizes')}
        error={error}
        text={value.join(t('formats.listSeparator')) || undefined}
        onPress={sheet.open}
      />
      <SizeListSheet {...sheet} value={value} onChange={onChange} />
    </>
  );
}
