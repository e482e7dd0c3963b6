import Big, { type BigSource } from 'big.js';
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

/** Returns the latest expected date among the placed `purchaseOrders` that still owe the material. */
export function findLastDeliveryDate(purchaseOrders: PurchaseOrderSummary[], materialId: string): string | undefined {
  return purchaseOrders
    .filter(({ status }) => PLACED_STATUSES.includes(status))
    .filter(({ lines }) => lines.some((line) => line.materialId === materialId && Big(line.unreceivedQty).gt(0)))
    .flatMap(({ expectedDate }) => expectedDate ?? [])
    .sort()
    .pop();
}

/** Returns `part` as a percentage of `whole`, for a progress bar. An empty `whole` is complete. */
export function calculatePercent(part: BigSource, whole: BigSource): number {
  return Big(whole).eq(0) ? 100 : Big(part).div(whole).times(100).toNumber();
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
