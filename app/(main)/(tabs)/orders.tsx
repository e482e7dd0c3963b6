import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { Button, FloatingButton, IconButton } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { OrderCard } from '@/components/orders/OrderCard';
import { OrderFilterBar } from '@/components/orders/OrderFilterBar';
import { OrderListHeader } from '@/components/orders/OrderListHeader';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useOrderList } from '@/hooks/orders/useOrders';
import { useShareWorkbook } from '@/hooks/spreadsheets/useShareWorkbook';
import { useHasRole, useToday } from '@/hooks/useAccount';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import { useSearch } from '@/hooks/useSearch';
import {
  buildOrderListQuery,
  CLEARED_FILTERS,
  hasNarrowingFilter,
  type OrderFilters,
  resolveStageFilter,
} from '@/lib/order-filters';
import { exportOrders } from '@/services/generated';

export default function OrderListScreen() {
  const { t } = useTranslation();
  const canCreate = useHasRole('sales');
  const canReadPlan = useHasRole('sales', 'finance');
  const filters = useLocalSearchParams<OrderFilters>();
  const search = useSearch();
  const stage = resolveStageFilter(filters, search.term);
  const request = buildOrderListQuery(filters, search.term);
  const orders = useOrderList({ ...request, includeTotals: true });
  const isFiltered = search.term !== '' || hasNarrowingFilter(filters);
  const hasQueuedOrders = useQueuedRecords('createOrder').length > 0;
  const emptyTitle = t(stage === 'open' ? 'orderList.noOpenOrders' : 'orderList.empty');
  const totals = orders.firstPage?.totals;
  const shareOrders = useShareWorkbook(`${t('tabs.orders')} ${useToday()}`, (options) =>
    exportOrders({ ...options, query: request }),
  );
  const createAction = { label: t('orderList.add'), onPress: () => router.push('/orders/new') };

  function clearFilters(): void {
    search.setText('');
    router.setParams(CLEARED_FILTERS);
  }

  return (
    <Screen
      isTab
      title={t('tabs.orders')}
      actions={
        <>
          <IconButton
            icon="calendar-check-outline"
            label={t('followUp.title')}
            onPress={() => router.push('/follow-up')}
          />
          {canReadPlan && (
            <IconButton icon="target" label={t('orderList.salesPlan')} onPress={() => router.push('/sales-plan')} />
          )}
          <ActionMenu
            title={t('tabs.orders')}
            isLoading={shareOrders.isPending}
            actions={[
              canCreate && {
                icon: 'file-import-outline',
                label: t('spreadsheets.importAction'),
                onPress: () => router.push('/import?subject=orders'),
              },
              { icon: 'file-export-outline', label: t('spreadsheets.export'), onPress: shareOrders.run },
            ]}
          />
        </>
      }
      header={
        <>
          <SearchField search={search} placeholder={t('orderList.search')} />
          <OrderFilterBar filters={filters} stage={stage} onChange={(changes) => router.setParams(changes)} />
        </>
      }
    >
      <PagedList
        query={orders}
        hasFloatingButton={canCreate}
        header={
          <>
            <PendingRecords operations={['createOrder']} />
            {totals?.orderCount ? (
              <OrderListHeader
                totals={totals}
                isDescending={request.descending === true}
                onReverse={() => router.setParams({ sort: request.descending ? 'earliest' : 'latest' })}
              />
            ) : null}
          </>
        }
        renderItem={(order) => <OrderCard order={order} showsRiskCauses={request.atRisk && order.risks.length > 0} />}
        footer={
          stage === 'open' &&
          !isFiltered && (
            <Button
              variant="text"
              label={t('orderList.showAllStages')}
              onPress={() => router.setParams({ stage: 'all' })}
            />
          )
        }
        onClearFilters={isFiltered && clearFilters}
        empty={{
          icon: 'clipboard-text-outline',
          title: hasQueuedOrders ? t('sync.noneSynced') : emptyTitle,
          message: t('orderList.emptyMessage'),
          action: canCreate && createAction,
        }}
      />
      {canCreate && orders.data?.length !== 0 && <FloatingButton {...createAction} />}
    </Screen>
  );
}
