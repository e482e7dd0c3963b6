import type { PaymentKind } from './entry-kinds';

/** The sales order or purchase order that a payment refers to. */
export interface FinanceDocument {
  id: string;
  partyId: string;
  currency: string;
}

export function toFinanceDocument(
  document: { id: string; currency: string } & ({ customerId: string } | { supplierId: string }),
): FinanceDocument {
  const partyId = 'customerId' in document ? document.customerId : document.supplierId;
  return { id: document.id, partyId, currency: document.currency };
}

/** Returns the request field that names the document of a payment of `kind`. It is undefined for `''`. */
export function getDocumentFields(kind: PaymentKind, documentId: string) {
  const id = documentId || undefined;
  return kind === 'cash_in' ? { orderId: id } : { purchaseOrderId: id };
}
