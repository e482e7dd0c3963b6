import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { ORDER_TABS, OrderDetail } from '@/components/order-detail/OrderDetail';
import { useOrder, useOrderTracking } from '@/hooks/orders/useOrders';

export default function OrderScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const query = useOrder(params.id);
  // Requested in parallel with the order, so that the risk banner does not arrive late and shift the cards.
  useOrderTracking(params.id);
  return (
    <QueryScreen title={t('orderDetail.title')} query={query}>
      {(order) => (
        <OrderDetail
          order={order}
          query={query}
          tab={ORDER_TABS.find((tab) => tab === params.tab) ?? 'overview'}
          onTabChange={(tab) => router.setParams({ tab })}
        />
      )}
    </QueryScreen>
  );
}
