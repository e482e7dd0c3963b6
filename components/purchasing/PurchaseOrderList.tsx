import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { usePurchaseOrderList } from '@/hooks/purchasing/usePurchasing';
import { useHasRole } from '@/hooks/useAccount';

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
      <ListWithPending
        pendingFilter={{ operations: ['createPurchaseOrder'] }}
        query={query}
        renderItem={(purchaseOrder) => <PurchaseOrderCard purchaseOrder={purchaseOrder} />}

        hasFloatingButton={Boolean(addAction)}
        onClearFilters={isFiltered && !isDeliveryList && onClearFilters}
        empty={empty}
      />
      {addAction && (isFiltered || query.data?.length !== 0) && <FloatingButton {...addAction} />}
    </>
  );
}
