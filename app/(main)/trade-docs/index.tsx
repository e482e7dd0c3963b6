import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { FilterChoiceChips } from '@/components/common/FilterChoiceChips';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { RoleGate } from '@/components/common/StateViews';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { TradeDocRow } from '@/components/trade/TradeDocRow';
import { useTradeDocList } from '@/hooks/trade/useTradeDocs';
import { useSearch } from '@/hooks/useSearch';

const FILTER_NAMES = ['invoices', 'packingLists', 'mismatch'] as const;
const FILTER_QUERIES = {
  invoices: { type: 'invoice' },
  packingLists: { type: 'packing_list' },
  mismatch: { hasMismatch: true },
} as const;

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
  const [filterName, setFilterName] = useState<(typeof FILTER_NAMES)[number]>();
  const query = useTradeDocList({ search: search.term, ...(filterName && FILTER_QUERIES[filterName]) });

  const addAction = { label: t('tradeDocs.newInvoice'), onPress: () => router.push('/trade-docs/new-invoice') };

  function clearFilters(): void {
    search.setText('');
    setFilterName(undefined);
  }

  return (
    <Screen
      title={t('tradeDocs.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('tradeDocs.searchPlaceholder')} />
          <ChipBar>
            <FilterChoiceChips
              options={FILTER_NAMES.map((value) => ({ value, label: t(`tradeDocs.${value}`) }))}
              value={filterName}
              onChange={setFilterName}
            />
          </ChipBar>
        </>
      }
    >
      <ListWithPending
        pendingFilter={{ operations: ['createTradeDoc'] }}
        query={query}
        layout="rows"

        renderItem={(document) => <TradeDocRow document={document} isOrderShown />}
        hasFloatingButton
        onClearFilters={(search.term !== '' || filterName !== undefined) && clearFilters}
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
