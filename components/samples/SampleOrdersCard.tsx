import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { OrderStageTag } from '@/components/orders/OrderStageTag';
import { useSampleOrders } from '@/hooks/samples/useSamples';
import { formatDate } from '@/lib/dates';
import { formatPieces, joinDetails } from '@/lib/units';

/** Renders nothing for a style that has never been ordered. */
export function SampleOrdersCard({ sampleId }: { sampleId: string }) {
  const { t } = useTranslation();
  const orders = useSampleOrders(sampleId).data?.items ?? [];
  if (orders.length === 0) return null;
  return (
    <ListCard title={t('samples.orders')}>
      {orders.map((order) => (
        <ListRow
          key={order.id}
          title={order.orderNo}
          subtitle={joinDetails(formatPieces(order.totalQty), formatDate(order.shipDate))}
          trailing={<OrderStageTag stage={order.stage} />}
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      ))}
    </ListCard>
  );
}
