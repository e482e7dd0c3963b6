import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CardLink } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column } from '@/components/common/Stack';
import { EmptyListView } from '@/components/common/StateViews';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useStockList, useStockSummary } from '@/hooks/stock/useStock';
import { useHasRole } from '@/hooks/useAccount';
import { formatNumber } from '@/lib/numbers';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { StockItemRead, StockSummary } from '@/services/generated';

import { MaterialTile } from './MaterialTile';
import { StockActionBar } from './StockActionBar';
import { hasStockFilter, type StockFilter } from './StockFilters';

interface StockListProps {
  search: string;
  filter: StockFilter;
  onShowLowStock: () => void;
  onClearFilters: () => void;
}

export function StockList({ search, filter, onShowLowStock, onClearFilters }: StockListProps) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const query = useStockList({ search, ...filter });
  const summary = useStockSummary().data;
  const isFiltered = hasStockFilter(filter) || search !== '';

  if (summary?.materialCount === 0) {
    return (
      <ScrollContent>
        <EmptyListView
          icon="warehouse"
          title={t('stock.emptyTitle')}
          message={t(isAdmin ? 'stock.emptyMessage' : 'baseData.pickerEmpty')}
          action={isAdmin && { label: t('baseData.material.add'), onPress: () => router.push('/materials/new') }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <Column flex>
        <PagedList
          query={query}
          layout="rows"
          header={!isFiltered && summary && <StockListHeader summary={summary} onShowLowStock={onShowLowStock} />}
          renderItem={(item) => <StockRow item={item} />}
          empty={{ icon: 'warehouse', title: t('stock.emptyTitle') }}
          onClearFilters={isFiltered && onClearFilters}
        />
      </Column>
      <StockActionBar />
    </>
  );
}

function StockListHeader({ summary, onShowLowStock }: { summary: StockSummary; onShowLowStock: () => void }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <HeadlineFigure
          label={t('stock.totalValue', { count: summary.materialCount })}
          value={summary.stockValue}
          accessory={<CardLink label={t('stock.report.link')} onPress={() => router.push('/stock/report')} />}
        />
      </Card>
      {summary.lowStockCount > 0 && (
        <Notice
          tone="danger"
          title={t('stock.lowStockCount', { count: summary.lowStockCount })}
          onPress={onShowLowStock}
        />
      )}
      <PendingRecords operations={['receiveStock', 'returnStock']} />
    </>
  );
}

function StockRow({ item }: { item: StockItemRead }) {
  const { t } = useTranslation();
  const onOrder = Big(item.onOrder).gt(0) && t('stock.onOrderQty', { qty: formatNumber(item.onOrder) });
  return (
    <ListRow
      leading={<MaterialTile kind={item.kind} isLowStock={item.isLowStock} />}
      title={item.name}
      subtitle={joinDetails(item.code, onOrder, item.archived && t('baseData.archived'))}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="title" color={Big(item.onHand).gt(0) ? 'text' : 'secondary'} tabular>
            {formatQuantity(item.onHand, item.unit)}
          </Text>
          {item.isLowStock && <StatusTag tone="danger" label={t('stock.lowStock')} />}
        </Column>
      }
      hasChevron={false}
      onPress={() => router.push(`/stock/${item.id}`)}
    />
  );
}
