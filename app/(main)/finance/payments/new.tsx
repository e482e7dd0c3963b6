import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import type { PaymentKind } from '@/components/finance/entry-kinds';
import { toFinanceDocument } from '@/components/finance/finance-document';
import { PaymentForm } from '@/components/finance/PaymentForm';
import { useOrder } from '@/hooks/orders/useOrders';
import { usePurchaseOrder } from '@/hooks/purchasing/usePurchasing';
import type { CashCategory, OrderRead, PurchaseOrderRead } from '@/services/generated';

export default function NewPaymentScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{
    kind?: PaymentKind;
    category?: CashCategory;
    currency?: string;
    orderId?: string;
    purchaseOrderId?: string;
  }>();
  const { kind = 'cash_in', category, currency, orderId = '', purchaseOrderId = '' } = params;
  const orderQuery = useOrder(orderId);
  const purchaseOrderQuery = usePurchaseOrder(purchaseOrderId);
  const title = t(`ledger.kinds.${kind}`);
  return (
    <RoleGate roles={['finance']} title={title}>
      {orderId || purchaseOrderId ? (
        <QueryScreen<OrderRead | PurchaseOrderRead> title={title} query={orderId ? orderQuery : purchaseOrderQuery}>
          {(document) => <PaymentForm kind={kind} document={toFinanceDocument(document)} />}
        </QueryScreen>
      ) : (
        <PaymentForm kind={kind} category={category} currency={currency} />
      )}
    </RoleGate>
  );
}
