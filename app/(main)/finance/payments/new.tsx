import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import type { PaymentKind } from '@/components/finance/entry-kinds';
import { PaymentForm } from '@/components/finance/PaymentForm';
import { toFinanceDocument, useOrderDocument, usePurchaseOrderDocument } from '@/hooks/finance/useDocuments';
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
  const orderQuery = useOrderDocument(orderId);
  const purchaseOrderQuery = usePurchaseOrderDocument(purchaseOrderId);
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
