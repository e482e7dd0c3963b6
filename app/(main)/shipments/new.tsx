import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { EmptyListView, RoleGate } from '@/components/common/StateViews';
import { ShipmentForm } from '@/components/shipments/ShipmentForm';
import { useOrder } from '@/hooks/orders/useOrders';
import type { OrderRead } from '@/services/generated';

export default function NewShipmentScreen() {
  const { t } = useTranslation();
  const query = useOrder(useLocalSearchParams<{ orderId: string }>().orderId);
  const title = t('orderDetail.actions.record_shipment');
  return (
    <RoleGate roles={['sales']} title={title}>
      <QueryScreen title={title} query={query}>
        {(order) =>
          order.allowedActions.includes('record_shipment') ? (
            <ShipmentForm order={order} />
          ) : (
            <Screen title={title}>
              <UnavailableView order={order} />
            </Screen>
          )
        }
      </QueryScreen>
    </RoleGate>
  );
}

function UnavailableView({ order: { orderNo, stage } }: { order: OrderRead }) {
  const { t } = useTranslation();
  return (
    <EmptyListView
      icon="lock-outline"
      title={t('shipments.unavailable')}
      message={t('orderEditor.unavailableMessage', { orderNo, stage: t(`orderStages.${stage}`) })}
      action={{ label: t('orderEditor.backToOrder'), onPress: goBack }}
    />
  );
}
