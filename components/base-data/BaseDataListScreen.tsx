import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { Chip, ChipBar } from '@/components/common/Chip';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { PendingRecords } from '@/components/sync/PendingRecords';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { type PendingFilter, usePendingRecords } from '@/hooks/useQueuedRecords';
import { useSearch } from '@/hooks/useSearch';

import { BASE_DATA_ICONS, type BaseDataKind } from './kinds';

const PENDING_FILTERS: Record<BaseDataKind, PendingFilter> = {
  customer: { operations: ['createParty'], where: { type: 'customer' } },
  supplier: { operations: ['createParty'], where: { type: 'supplier' } },
  material: { operations: ['createMaterial'] },
  size: { operations: ['createSize'] },
  colour: { operations: ['createColour'] },
  workshop: { operations: ['createWorkshop'] },
  worker: { operations: ['createWorker'] },
};

interface BaseDataListScreenProps<Item> {
  kind: BaseDataKind;
  useRecords: (query: { search: string; archived: boolean }) => PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** False when the user's role cannot add this kind. */
  onAdd: (() => void) | false;
  actions?: ReactNode;
}

export function BaseDataListScreen<Item extends { id: string }>(props: BaseDataListScreenProps<Item>) {
  const { kind, useRecords, renderItem, onAdd, actions } = props;
  const { t } = useTranslation();
  const search = useSearch();
  const [archived, setArchived] = useState(false);
  const query = useRecords({ search: search.term, archived });
  const hasPendingRecords = usePendingRecords(PENDING_FILTERS[kind]).length > 0;
  const isFiltered = search.term !== '' || archived;
  const addAction = onAdd && { label: t(`baseData.${kind}.add`), onPress: onAdd };

  function clearFilters(): void {
    search.setText('');
    setArchived(false);
  }

  return (
    <Screen
      title={t(`baseData.${kind}.title`)}
      actions={actions}
      header={
        <>
          <SearchField search={search} />
          <ChipBar>
            <Chip label={t('baseData.inUse')} isSelected={!archived} onPress={() => setArchived(false)} />
            <Chip label={t('baseData.archived')} isSelected={archived} onPress={() => setArchived(true)} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        layout="rows"
        renderItem={renderItem}
        header={hasPendingRecords && !archived && <PendingRecords {...PENDING_FILTERS[kind]} />}
        hasFloatingButton
        onClearFilters={isFiltered && clearFilters}
        empty={{
          icon: BASE_DATA_ICONS[kind],
          title: t(hasPendingRecords ? 'sync.noneSynced' : `baseData.${kind}.emptyTitle`),
          message: t(onAdd ? `baseData.${kind}.emptyMessage` : 'baseData.addedByAdministrator'),
          action: addAction,
        }}
      />
      {addAction && (isFiltered || query.data?.length !== 0) && <FloatingButton {...addAction} />}
    </Screen>
  );
}
