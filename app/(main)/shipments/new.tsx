import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { ActionUnavailableScreen } from '@/components/orders/OrderActionScreen';
import { ShipmentForm } from '@/components/shipments/ShipmentForm';
import { useOrder } from '@/hooks/orders/useOrders';
import type { OrderRead } from '@/services/generated';

export default function NewShipmentScreen() {
  const { t } = useTranslation();
  const query = useOrder(useLocalSearchParams<{ orderId: string }>().orderId);
  // The form keeps the order as first loaded: its prefill must not be stale, and saving must not change its limits.
  const [loadedOrder, setLoadedOrder] = useState<OrderRead>();
  if (!loadedOrder && query.data && !query.isFetching) setLoadedOrder(query.data);
  const title = t('orderDetail.actions.record_shipment');
  return (
    <RoleGate roles={['sales']} title={title}>
      <QueryScreen title={title} query={{ ...query, data: loadedOrder }}>
        {(order) =>
          order.allowedActions.includes('record_shipment') ? (
            <ShipmentForm order={order} />
          ) : (
            <ActionUnavailableScreen title={title} action="record_shipment" order={order} />
          )
        }
      </QueryScreen>
    </RoleGate>
  );
}
