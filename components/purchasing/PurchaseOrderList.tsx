import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { usePurchaseOrderList } from '@/hooks/purchasing/usePurchasing';
import { useHasRole } from '@/hooks/useAccount';
import { usePendingRecords } from '@/hooks/useQueuedRecords';

import { PurchaseOrderCard } from './PurchaseOrderCard';
import { buildFilterQuery, type PurchaseOrderFilter } from './PurchaseOrderFilters';

interface PurchaseOrderListProps {
  search: string;
  filter: PurchaseOrderFilter;
  onClearFilters: () => void;
}

export function PurchaseOrderList({ search, filter, onClearFilters }: PurchaseOrderListProps) {
  const { t } = useTranslation();
  const query = usePurchaseOrderList({ ...buildFilterQuery(filter), search });
  const addAction = useHasRole('buyer') && {
    label: t('purchasing.add'),
    onPress: () => router.push('/purchase-orders/new'),
  };
  const hasQueuedRecords = usePendingRecords({ operations: ['createPurchaseOrder'] }).length > 0;
  const isFiltered = search !== '' || Object.values(filter).some(Boolean);
  const isDeliveryList = filter.status === 'awaitingGoods' && search === '' && !filter.supplier && !filter.isOverdue;
  const empty: EmptyListViewProps = isDeliveryList
    ? {
        icon: 'truck-check-outline',
        title: t('purchasing.noDeliveriesTitle'),
        message: t('purchasing.noDeliveriesMessage'),
      }
    : {
        icon: 'truck-outline',
        title: t('purchasing.emptyTitle'),
        message: t('purchasing.emptyMessage'),
        action: addAction,
      };
  return (
    <>
      <PagedList
        query={query}
        renderItem={(purchaseOrder) => <PurchaseOrderCard purchaseOrder={purchaseOrder} />}
        header={hasQueuedRecords && <PendingRecords operations={['createPurchaseOrder']} />}
        hasFloatingButton={Boolean(addAction)}
        onClearFilters={isFiltered && !isDeliveryList && onClearFilters}
        empty={empty}
      />
      {addAction && (isFiltered || query.data?.length !== 0) && <FloatingButton {...addAction} />}
    </>
  );
}
