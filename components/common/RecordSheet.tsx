import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
import { spacing } from '@/lib/tokens';

import { type Option, OptionRow } from './OptionSheet';
import { QueryView } from './QueryView';
import { SearchField } from './SearchField';
import { Sheet, type SheetControl } from './Sheet';
import { EmptyListView, NoResultsView } from './StateViews';

export interface RecordSource<Item> {
  /** A hook that lists the records that match `search`. It runs only while the sheet is open. */
  useRecords: (search: string) => PagedQuery<Item>;
  describeRecord: (item: Item) => Omit<Option<unknown>, 'value'>;
  /** Says where records of this kind are added. */
  emptyMessage?: string;
}

interface RecordSheetProps<Item> extends SheetControl, RecordSource<Item> {
  title: string;
  selectedId?: string | null;
  onSelect: (item: Item) => void;
  footer?: ReactNode;
}

/** Chooses one record from a searchable server list. */
export function RecordSheet<Item extends { id: string }>({ isOpen, ...props }: RecordSheetProps<Item>) {
  return isOpen ? <OpenRecordSheet {...props} /> : null;
}

function OpenRecordSheet<Item extends { id: string }>(props: Omit<RecordSheetProps<Item>, 'isOpen'>) {
  const { close, title, useRecords, describeRecord, emptyMessage, selectedId, onSelect, footer } = props;
  const { t } = useTranslation();
  const search = useSearch();
  const query = useRecords(search.term);
  return (
    <Sheet isOpen isList close={close} title={title} header={<SearchField search={search} />} footer={footer}>
      <QueryView query={query} isList>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => (
              <OptionRow
                option={describeRecord(item)}
                isSelected={item.id === selectedId}
                onPress={() => {
                  close();
                  onSelect(item);
                }}
              />
            )}
            ListEmptyComponent={
              search.term ? (
                <NoResultsView onClearFilters={() => search.setText('')} />
              ) : (
                <EmptyListView icon="tray-remove" title={t('common.nothingToChoose')} message={emptyMessage} />
              )
            }
            onEndReached={query.loadMore}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: spacing.lg }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
