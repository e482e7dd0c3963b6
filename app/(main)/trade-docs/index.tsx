import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { Chip, ChipBar } from '@/components/common/Chip';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { RoleGate } from '@/components/common/StateViews';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { TradeDocRow } from '@/components/trade/TradeDocRow';
import { useTradeDocList } from '@/hooks/trade/useTradeRecords';
import { usePendingRecords } from '@/hooks/useQueuedRecords';
import { useSearch } from '@/hooks/useSearch';

const ALL_DOCUMENTS = { labelKey: 'common.all', query: {} } as const;
const FILTERS = [
  ALL_DOCUMENTS,
  { labelKey: 'tradeDocs.invoices', query: { type: 'invoice' } },
  { labelKey: 'tradeDocs.packingLists', query: { type: 'packing_list' } },
  { labelKey: 'tradeDocs.mismatch', query: { hasMismatch: true } },
] as const;

export default function TradeDocListScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['sales', 'finance']} title={t('tradeDocs.title')}>
      <TradeDocList />
    </RoleGate>
  );
}

function TradeDocList() {
  const { t } = useTranslation();
  const search = useSearch();
  const [activeFilter, setActiveFilter] = useState<(typeof FILTERS)[number]>(ALL_DOCUMENTS);
  const query = useTradeDocList({ search: search.term, ...activeFilter.query });
  const hasPendingRecords = usePendingRecords({ operations: ['createTradeDoc'] }).length > 0;
  const addAction = { label: t('tradeDocs.newInvoice'), onPress: () => router.push('/trade-docs/new-invoice') };

  function clearFilters(): void {
    search.setText('');
    setActiveFilter(ALL_DOCUMENTS);
  }

  return (
    <Screen
      title={t('tradeDocs.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('tradeDocs.searchPlaceholder')} />
          <ChipBar>
            {FILTERS.map((filter) => (
              <Chip
                key={filter.labelKey}
                label={t(filter.labelKey)}
                isSelected={filter === activeFilter}
                onPress={() => setActiveFilter(filter)}
              />
            ))}
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        layout="rows"
        header={hasPendingRecords && <PendingRecords operations={['createTradeDoc']} />}
        renderItem={(document) => <TradeDocRow document={document} showsOrder />}
        hasFloatingButton
        onClearFilters={(search.term !== '' || activeFilter !== ALL_DOCUMENTS) && clearFilters}
        empty={{
          icon: 'file-document-outline',
          title: t('tradeDocs.emptyTitle'),
          message: t('tradeDocs.emptyMessage'),
          action: addAction,
        }}
      />
      {query.data?.length !== 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
