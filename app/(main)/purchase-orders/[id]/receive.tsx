import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { ReceiptForm } from '@/components/purchasing/ReceiptForm';
import { useFreshPurchaseOrder } from '@/hooks/purchasing/usePurchasing';

export default function ReceivePurchaseOrderScreen() {
  const { t } = useTranslation();
  const query = useFreshPurchaseOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['buyer', 'warehouse']} title={t('receipts.receive')}>
      <QueryScreen title={t('receipts.receive')} query={query}>
        {(purchaseOrder) => <ReceiptForm purchaseOrder={purchaseOrder} />}
      </QueryScreen>
    </RoleGate>
  );
}
