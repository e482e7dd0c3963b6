import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView } from '@/components/common/StateViews';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { OrderDocumentsCard } from '@/components/trade/OrderDocumentsCard';
import { useOrderTracking } from '@/hooks/orders/useOrders';
import { usePendingRecords } from '@/hooks/useQueuedRecords';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderRead, ShipmentSummary } from '@/services/generated';

import { ShipmentTag } from './ShipmentTag';
import { ShippingProgressCard } from './ShippingProgressCard';

export function OrderShippingTab({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const trackingQuery = useOrderTracking(order.id);
  const awaitsReplacement = order.stage === 'shipped' && order.allowedActions.includes('record_shipment');
  return (
    <ScrollContent>
      {awaitsReplacement && <Notice tone="warning" title={t('shipments.awaitsReplacement')} />}
      <ShippingProgressCard order={order} />
      <PendingRecords operations={['createShipment']} referencedId={order.id} />
      <QueryView query={trackingQuery} isInline>
        {({ shipments }) =>
          shipments.length > 0 ? <ShipmentList shipments={shipments} /> : <NoShipmentsCard order={order} />
        }
      </QueryView>
      <OrderDocumentsCard order={order} />
    </ScrollContent>
  );
}

function NoShipmentsCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const isQueued = usePendingRecords({ operations: ['createShipment'], referencedId: order.id }).length > 0;
  if (isQueued) return null;
  const message = t(order.confirmedDate ? 'shipments.emptyMessage' : 'errors.shipment_before_confirmation');
  return (
    <Card style={{ padding: 0 }}>
      <EmptyListView
        icon="ferry"
        title={t('shipments.emptyTitle')}
        message={order.stage === 'cancelled' ? undefined : message}
      />
    </Card>
  );
}

function ShipmentList({ shipments }: { shipments: ShipmentSummary[] }) {
  const { t } = useTranslation();
  return (
    <ListCard title={t('shipments.title')}>
      {shipments.map((shipment) => (
        <ListRow
          key={shipment.id}
          title={joinDetails(shipment.shipmentNo, formatPieces(shipment.totalQty))}
          subtitle={joinDetails(
            formatDate(shipment.date),
            shipment.amount !== null && formatMoney(shipment.amount, shipment.currency),
          )}
          color={shipment.voidedAt ? 'secondary' : 'text'}
          trailing={<ShipmentTag shipment={shipment} />}
          onPress={() => router.push(`/shipments/${shipment.id}`)}
        />
      ))}
    </ListCard>
  );
}
