import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { PurchaseOrderForm } from '@/components/purchasing/PurchaseOrderForm';
import { usePurchaseOrder } from '@/hooks/purchasing/usePurchasing';

export default function EditPurchaseOrderScreen() {
  const { t } = useTranslation();
  const query = usePurchaseOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['buyer']} title={t('purchasing.edit')}>
      <QueryScreen title={t('purchasing.edit')} query={query}>
        {(purchaseOrder) => <PurchaseOrderForm purchaseOrder={purchaseOrder} />}
      </QueryScreen>
    </RoleGate>
  );
}
