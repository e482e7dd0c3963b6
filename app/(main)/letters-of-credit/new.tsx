import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { LetterOfCreditForm } from '@/components/letters-of-credit/LetterOfCreditForm';
import { useOrder } from '@/hooks/orders/useOrders';

export default function NewLetterOfCreditScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  return (
    <RoleGate roles={['finance']} title={t('credits.add')}>
      {orderId ? <PrefilledForm orderId={orderId} /> : <LetterOfCreditForm />}
    </RoleGate>
  );
}

function PrefilledForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('credits.add')} query={useOrder(orderId)}>
      {(order) => <LetterOfCreditForm order={order} />}
    </QueryScreen>
  );
}
