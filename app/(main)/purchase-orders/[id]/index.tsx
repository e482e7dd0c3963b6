import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { PurchaseOrderActionBar } from '@/components/purchasing/PurchaseOrderActionBar';
import { PurchaseOrderDetail } from '@/components/purchasing/PurchaseOrderDetail';
import { PurchaseOrderMenu } from '@/components/purchasing/PurchaseOrderMenu';
import { usePurchaseOrder } from '@/hooks/purchasing/usePurchasing';

export default function PurchaseOrderScreen() {
  const { t } = useTranslation();
  const query = usePurchaseOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={query.data?.poNo ?? t('purchasing.title')}
      actions={query.data && <PurchaseOrderMenu purchaseOrder={query.data} />}
    >
      <QueryView query={query}>
        {(purchaseOrder) => (
          <>
            <PurchaseOrderDetail purchaseOrder={purchaseOrder} />
            <PurchaseOrderActionBar purchaseOrder={purchaseOrder} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
