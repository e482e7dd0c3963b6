import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import type { NamedReference } from '@/services/generated';

import { Button } from './Button';
import { Chip } from './Chip';
import { RecordSheet, type RecordSource } from './RecordSheet';

interface RecordFilterChipProps<Item> {
  label: string;
  source: RecordSource<Item>;
  value: NamedReference | null | undefined;
  onChange: (item: Item | null) => void;
}

/** A chip that filters a list by one record, such as a customer. */
export function RecordFilterChip<Item extends { id: string }>({
  label,
  source,
  value,
  onChange,
}: RecordFilterChipProps<Item>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function clearFilter(): void {
    sheet.close();
    onChange(null);
  }

  return (
    <>
      <Chip label={value?.name ?? label} isSelected={Boolean(value)} trailingIcon="chevron-down" onPress={sheet.open} />
      <RecordSheet
        {...sheet}
        {...source}
        title={label}
        selectedId={value?.id}
        onSelect={onChange}
        footer={value && <Button variant="outline" label={t('common.all')} onPress={clearFilter} />}
      />
    </>
  );
}
