import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SearchToggle } from '@/components/common/SearchToggle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import {
  AWAITING_GOODS_FILTER,
  EMPTY_PURCHASE_ORDER_FILTER,
  PurchaseOrderFilters,
} from '@/components/purchasing/PurchaseOrderFilters';
import { PurchaseOrderList } from '@/components/purchasing/PurchaseOrderList';
import { SuggestionList } from '@/components/purchasing/SuggestionList';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { EMPTY_STOCK_FILTER, StockFilters } from '@/components/stock/StockFilters';
import { StockList } from '@/components/stock/StockList';
import { useAccount } from '@/hooks/useAccount';
import { useToggledSearch } from '@/hooks/useToggledSearch';
import { exportStock } from '@/services/generated';

const SEGMENTS = ['suggestions', 'purchase-orders', 'stock'] as const;

export default function SupplyScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ segment?: string }>();
  const isWarehouseClerk = useAccount().user.role === 'warehouse';
  const defaultSegment = isWarehouseClerk ? 'stock' : 'suggestions';
  const segment = SEGMENTS.find((candidate) => candidate === params.segment) ?? defaultSegment;
  const search = useToggledSearch();
  const [purchaseOrderFilter, setPurchaseOrderFilter] = useState(
    isWarehouseClerk ? AWAITING_GOODS_FILTER : EMPTY_PURCHASE_ORDER_FILTER,
  );
  const [stockFilter, setStockFilter] = useState(EMPTY_STOCK_FILTER);

  function clearFilters(): void {
    search.setText('');
    setPurchaseOrderFilter(EMPTY_PURCHASE_ORDER_FILTER);
    setStockFilter(EMPTY_STOCK_FILTER);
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
              request={(options) => exportStock({ ...options, query: { search: search.term, ...stockFilter } })}
            />
          )}
          <SearchToggle search={search} />
        </>
      }
      header={
        <>
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`supply.segments.${value}`) }))}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
          {search.isVisible && (
            <SearchField search={search} placeholder={t(`supply.searchHints.${segment}`)} autoFocus />
          )}
          {segment === 'purchase-orders' && (
            <PurchaseOrderFilters filter={purchaseOrderFilter} onChange={setPurchaseOrderFilter} />
          )}
          {segment === 'stock' && <StockFilters filter={stockFilter} onChange={setStockFilter} />}
        </>
      }
    >
      {segment === 'suggestions' && (
        <SuggestionList search={search.term} onClearSearch={clearFilters} onShowDrafts={showDrafts} />
      )}
      {segment === 'purchase-orders' && (
        <PurchaseOrderList search={search.term} filter={purchaseOrderFilter} onClearFilters={clearFilters} />
      )}
      {segment === 'stock' && (
        <StockList
          search={search.term}
          filter={stockFilter}
          onShowLowStock={() => setStockFilter({ lowStock: true })}
          onClearFilters={clearFilters}
        />
      )}
    </Screen>
  );
}
