import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EMPTY_FILTER, PurchaseOrderFilters } from '@/components/purchasing/PurchaseOrderFilters';
import { PurchaseOrderList } from '@/components/purchasing/PurchaseOrderList';
import { SuggestionList } from '@/components/purchasing/SuggestionList';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { StockList } from '@/components/stock/StockList';
import { useAccount } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSearch } from '@/hooks/useSearch';
import { exportStock } from '@/services/generated';

const SEGMENTS = ['suggestions', 'purchase-orders', 'stock'] as const;

export default function SupplyScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ segment?: string }>();
  const defaultSegment = useAccount().user.role === 'warehouse' ? 'stock' : 'suggestions';
  const segment = SEGMENTS.find((candidate) => candidate === params.segment) ?? defaultSegment;
  const search = useSearch();
  const searchField = useDisclosure();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  function closeSearch(): void {
    search.setText('');
    searchField.close();
  }

  function clearFilters(): void {
    closeSearch();
    setFilter(EMPTY_FILTER);
  }

  function showDrafts(): void {
    clearFilters();
    router.setParams({ segment: 'purchase-orders' });
  }

  return (
    <Screen
      isTab
      title={t('tabs.supply')}
      actions={
        <>
          {segment === 'stock' && (
            <ExportButton
              name={t('supply.segments.stock')}
              request={(options) => exportStock({ ...options, query: { search: search.term } })}
            />
          )}
          {searchField.isOpen ? (
            <IconButton icon="magnify-close" label={t('supply.closeSearch')} onPress={closeSearch} />
          ) : (
            <IconButton icon="magnify" label={t('common.search')} onPress={searchField.open} />
          )}
        </>
      }
      header={
        <>
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`supply.segments.${value}`) }))}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
          {searchField.isOpen && (
            <SearchField search={search} placeholder={t(`supply.searchHints.${segment}`)} autoFocus />
          )}
          {segment === 'purchase-orders' && <PurchaseOrderFilters filter={filter} onChange={setFilter} />}
        </>
      }
    >
      {segment === 'suggestions' && (
        <SuggestionList search={search.term} onClearSearch={closeSearch} onShowDrafts={showDrafts} />
      )}
      {segment === 'purchase-orders' && (
        <PurchaseOrderList search={search.term} filter={filter} onClearFilters={clearFilters} />
      )}
      {segment === 'stock' && <StockList search={search.term} onClearSearch={closeSearch} />}
    </Screen>
  );
}
