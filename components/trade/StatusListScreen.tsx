import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FloatingButton } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { FilterChoiceChips } from '@/components/common/FilterChoiceChips';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { useHasRole } from '@/hooks/useAccount';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';

interface StatusListScreenProps<Item, Status> {
  title: string;
  searchPlaceholder: string;
  statuses: { value: Status; label: string }[];
  useRecords: (query: { search: string; status?: Status }) => PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: Omit<EmptyListViewProps, 'action'>;
  addLabel: string;
  addRoute: string;
  /** Its queued records are listed first. */
  createOperation: 'createLetterOfCredit' | 'createCustomsContract';
}

/** A searchable list, filtered by status, of records that finance adds. */
export function StatusListScreen<Item extends { id: string }, Status extends string>(
  props: StatusListScreenProps<Item, Status>,
) {
  const { title, searchPlaceholder, statuses, useRecords, renderItem, empty, addLabel, addRoute, createOperation } =
    props;

  const search = useSearch();
  const [status, setStatus] = useState<Status>();
  const query = useRecords({ search: search.term, status });

  const addAction = useHasRole('finance') && { label: addLabel, onPress: () => router.push(addRoute) };

  function clearFilters(): void {
    search.setText('');
    setStatus(undefined);
  }

  return (
    <Screen
      title={title}
      header={
        <>
          <SearchField search={search} placeholder={searchPlaceholder} />
          <ChipBar>
            <FilterChoiceChips options={statuses} value={status} onChange={setStatus} />
          </ChipBar>
        </>
      }
    >
      <ListWithPending
        pendingFilter={{ operations: [createOperation] }}
        query={query}
        renderItem={renderItem}

        hasFloatingButton
        onClearFilters={(search.term !== '' || status !== undefined) && clearFilters}
        empty={{ ...empty, action: addAction }}
      />
      {addAction && query.data?.length !== 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
