import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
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
        {(order) => <NewShipment order={order} />}
      </QueryScreen>
    </RoleGate>
  );
}

function NewShipment({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const { orderNo, stage, allowedActions } = order;
  const isAllowed = allowedActions.includes('record_shipment');
  // Saving a final shipment removes the action while the form is still on screen.
  const [wasAllowed] = useState(isAllowed);
  if (isAllowed || wasAllowed) return <ShipmentForm order={order} />;
  return (
    <Screen title={t('orderDetail.actions.record_shipment')}>
      <EmptyListView
        icon="lock-outline"
        title={t('shipments.unavailable')}
        message={t('orderEditor.unavailableMessage', { orderNo, stage: t(`orderStages.${stage}`) })}
        action={{ label: t('orderEditor.backToOrder'), onPress: goBack }}
      />
    </Screen>
  );
}
