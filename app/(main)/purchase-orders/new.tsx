import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { PurchaseOrderForm } from '@/components/purchasing/PurchaseOrderForm';
import { useOrder } from '@/hooks/orders/useOrders';

export default function NewPurchaseOrderScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  return (
    <RoleGate roles={['buyer']} title={t('purchasing.add')}>
      {orderId ? <LinkedPurchaseOrderForm orderId={orderId} /> : <PurchaseOrderForm />}
    </RoleGate>
  );
}

function LinkedPurchaseOrderForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('purchasing.add')} query={useOrder(orderId)}>
      {(order) => <PurchaseOrderForm order={order} />}
    </QueryScreen>
  );
}
