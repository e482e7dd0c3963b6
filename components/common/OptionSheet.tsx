import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSearch } from '@/hooks/useSearch';
import { matchesSearch } from '@/lib/text-search';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetControl } from './Sheet';
import { NoResultsView } from './StateViews';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export function OptionRow({
  option,
  isSelected,
  onPress,
}: {
  option: Omit<Option<unknown>, 'value'>;
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      trailing={isSelected && <Icon name="check" color="brandText" />}
      color={isSelected ? 'brandText' : 'text'}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

interface OptionSheetProps<Value> extends SheetControl {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** Chooses one of a fixed set of options. A long set gets a search field. */
export function OptionSheet<Value>({ isOpen, close, title, options, value, onSelect }: OptionSheetProps<Value>) {
  const search = useSearch();
  const matches = options.filter(({ label, description }) => matchesSearch(search.text.trim(), label, description));

  function closeAndClear(): void {
    close();
    search.setText('');
  }

  return (
    <Sheet
      isOpen={isOpen}
      close={closeAndClear}
      title={title}
      header={options.length >= MIN_SEARCHABLE_OPTION_COUNT && <SearchField search={search} />}
    >
      <View>
        {matches.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              closeAndClear();
              onSelect(option.value);
            }}
          />
        ))}
        {matches.length === 0 && <NoResultsView onClearFilters={() => search.setText('')} />}
      </View>
    </Sheet>
  );
}
