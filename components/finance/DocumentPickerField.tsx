import { t } from 'i18next';

import type { RecordSource } from '@/components/common/RecordSheet';
import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import {
  type FinanceDocument,
  toFinanceDocument,
  usePurchaseOrderChoices,
  usePurchaseOrderDocument,
} from '@/hooks/finance/useDocuments';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { PurchaseOrderSummary } from '@/services/generated';

import type { PaymentKind } from './entry-kinds';

export function getPurchaseOrderSource(supplierId: string | undefined): RecordSource<PurchaseOrderSummary> {
  return {
    useRecords: (search) => usePurchaseOrderChoices({ search, supplierId }),
    describeRecord: ({ poNo, supplierName, totalAmount, currency }) => ({
      label: joinDetails(poNo, supplierName),
      description: formatMoney(totalAmount, currency),
    }),
    emptyMessage: t('ledger.noPurchaseOrders'),
  };
}

interface DocumentPickerFieldProps extends RecordFieldProps<FinanceDocument> {
  kind: PaymentKind;
  /** Limits the list to one party's documents, unless it is `''`. */
  partyId: string;
}

/** Chooses the sales order of money in, or the purchase order of money out. */
export function DocumentPickerField({ kind, partyId, onSelect, ...props }: DocumentPickerFieldProps) {
  const purchaseOrder = usePurchaseOrderDocument(kind === 'cash_out' ? props.value : '').data;
  return kind === 'cash_in' ? (
    <OrderPickerField {...props} customerId={partyId} onSelect={(order) => onSelect?.(toFinanceDocument(order))} />
  ) : (
    <RecordPickerField<PurchaseOrderSummary>
      {...props}
      {...getPurchaseOrderSource(partyId || undefined)}
      record={purchaseOrder}
      onSelect={(item) => onSelect?.(toFinanceDocument(item))}
    />
  );
}
