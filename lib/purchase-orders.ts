import Big from 'big.js';
import { t } from 'i18next';

import type { PurchaseOrderLineRead, PurchaseOrderStatus, PurchaseOrderSummary } from '@/services/generated';

import { formatDate } from './dates';
import { parseDecimalInput, roundAmount, sumDecimals } from './numbers';

const PRICE_PLACES = 4;

/** The supplier has the purchase order and has not finished delivering it. */
export const PLACED_STATUSES: PurchaseOrderStatus[] = ['ordered', 'partly_received'];
export const OPEN_STATUSES: PurchaseOrderStatus[] = ['draft', 'pending_approval', ...PLACED_STATUSES];

/** A form line, with its numbers as typed. */
interface TypedLine {
  qty: string;
  price: string;
}

/** `Due 25 Feb`, or undefined when no delivery is expected. */
export function formatDueDate({ status, expectedDate }: PurchaseOrderSummary): string | undefined {
  return expectedDate && OPEN_STATUSES.includes(status)
    ? t('purchasing.due', { date: formatDate(expectedDate) })
    : undefined;
}

export interface OutstandingPurchase {
  purchaseOrder: PurchaseOrderSummary;
  line: PurchaseOrderLineRead;
}

/** Returns each of `purchaseOrders` that has an unreceived quantity of the material, with that line. */
export function listOutstandingPurchases(
  purchaseOrders: PurchaseOrderSummary[],
  materialId: string,
): OutstandingPurchase[] {
  return purchaseOrders.flatMap((purchaseOrder) =>
    purchaseOrder.lines
      .filter((line) => line.materialId === materialId && Big(line.unreceivedQty).gt(0))
      .map((line) => ({ purchaseOrder, line })),
  );
}

export function isPlaced({ status }: PurchaseOrderSummary): boolean {
  return PLACED_STATUSES.includes(status);
}

/** Returns the latest expected date among the placed `purchaseOrders` that still owe the material. */
export function findLastDeliveryDate(purchaseOrders: PurchaseOrderSummary[], materialId: string): string | undefined {
  return listOutstandingPurchases(purchaseOrders.filter(isPlaced), materialId)
    .flatMap(({ purchaseOrder }) => purchaseOrder.expectedDate ?? [])
    .sort()
    .pop();
}

/** A number that is not yet valid counts as zero. */
export function calculateLineAmount({ qty, price }: TypedLine, currency: string): Big {
  return roundAmount(Big(parseDecimalInput(qty) ?? 0).times(parseDecimalInput(price) ?? 0), currency);
}

export function calculateTotalAmount(lines: TypedLine[], currency: string): Big {
  return sumDecimals(lines.map((line) => calculateLineAmount(line, currency)));
}

/** Converts a material's price in the base currency to field text; `''` without a price or a valid typed rate. */
export function convertBasePrice(basePrice: string | null, exchangeRate: string): string {
  const rate = parseDecimalInput(exchangeRate);
  return basePrice !== null && rate?.gt(0) ? Big(basePrice).div(rate).round(PRICE_PLACES).toFixed() : '';
}

/** Lowers what is left to receive of `lines` by `receipts`, which are still in the sync queue. */
export function subtractPendingReceipts(
  lines: PurchaseOrderLineRead[],
  receipts: readonly { lines: { materialId: string; qty: string }[] }[],
): PurchaseOrderLineRead[] {
  const pendingLines = receipts.flatMap((receipt) => receipt.lines);
  return lines.map((line) => {
    const pendingQty = sumDecimals(
      pendingLines.filter(({ materialId }) => materialId === line.materialId).map(({ qty }) => qty),
    );
    const subtractPending = (qty: string) => (pendingQty.gt(qty) ? '0' : Big(qty).minus(pendingQty).toFixed());
    return {
      ...line,
      unreceivedQty: subtractPending(line.unreceivedQty),
      receivableQty: subtractPending(line.receivableQty),
    };
  });
}
