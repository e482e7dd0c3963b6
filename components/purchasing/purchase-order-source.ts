import { t } from 'i18next';

import type { RecordSource } from '@/components/common/RecordSheet';
import { usePurchaseOrderList } from '@/hooks/purchasing/usePurchasing';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { PurchaseOrderSummary } from '@/services/generated';

export function getPurchaseOrderSource(supplierId: string | undefined): RecordSource<PurchaseOrderSummary> {
  return {
    useRecords: (search) => usePurchaseOrderList({ search, supplierId }),
    describeRecord: ({ poNo, supplierName, totalAmount, currency }) => ({
      label: joinDetails(poNo, supplierName),
      description: formatMoney(totalAmount, currency),
    }),
    emptyMessage: t('ledger.noPurchaseOrders'),
  };
}
