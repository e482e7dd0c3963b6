import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { getPurchaseOrderSource } from '@/components/purchasing/purchase-order-source';
import { usePurchaseOrder } from '@/hooks/purchasing/usePurchasing';
import type { PurchaseOrderSummary } from '@/services/generated';

import type { PaymentKind } from './entry-kinds';
import { type FinanceDocument, toFinanceDocument } from './finance-document';

interface DocumentPickerFieldProps extends RecordFieldProps<FinanceDocument> {
  kind: PaymentKind;
  /** Limits the list to one party's documents, unless it is `''`. */
  partyId: string;
}

/** Chooses the sales order of money in, or the purchase order of money out. */
export function DocumentPickerField({ kind, partyId, onSelect, ...props }: DocumentPickerFieldProps) {
  const purchaseOrder = usePurchaseOrder(kind === 'cash_out' ? props.value : '').data;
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
