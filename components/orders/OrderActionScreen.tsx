import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { EmptyListView, RoleGate } from '@/components/common/StateViews';
import { useOrder } from '@/hooks/orders/useOrders';
import type { OrderAction, OrderRead } from '@/services/generated';

interface OrderActionScreenProps {
  title: string;
  action: OrderAction;
  /** Receives the order as it was when the form opened, so that a refresh cannot advance its version. */
  children: (order: OrderRead) => ReactNode;
}

function ActionGate({ title, action, order: currentOrder, children }: OrderActionScreenProps & { order: OrderRead }) {
  const [order] = useState(currentOrder);
  return order.allowedActions.includes(action) ? (
    children(order)
  ) : (
    <ActionUnavailableScreen title={title} action={action} order={order} />
  );
}

/** Says why `order` does not allow `action`. */
export function ActionUnavailableScreen({
  title,
  action,
  order,
}: {
  title: string;
  action: OrderAction;
  order: OrderRead;
}) {
  const { t } = useTranslation();
  const message =
    action === 'amend' && order.pendingAmendmentId
      ? t('errors.amendment_pending')
      : t('orderEditor.unavailableMessage', { orderNo: order.orderNo, stage: t(`orderStages.${order.stage}`) });
  return (
    <Screen title={title}>
      <EmptyListView
        icon="lock-outline"
        title={t(action === 'record_shipment' ? 'shipments.unavailable' : 'orderEditor.unavailable')}
        message={message}
        action={{ label: t('orderEditor.backToOrder'), onPress: () => router.dismissTo(`/orders/${order.id}`) }}
      />
    </Screen>
  );
}

/** Loads the order of the route and shows the form for `action`, or the reason why the order does not allow it. */
export function OrderActionScreen(props: OrderActionScreenProps) {
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['sales']} title={props.title}>
      <QueryScreen title={props.title} query={query}>
        {(order) => <ActionGate {...props} order={order} />}
      </QueryScreen>
    </RoleGate>
  );
}
