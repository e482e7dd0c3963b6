import Big from 'big.js';

/** The part of an order's remaining requirement that the stock covers. */
export function calculateIssuableQty({ remainingQty, onHand }: { remainingQty: string; onHand: string }): Big {
  return Big(Big(remainingQty).lt(onHand) ? remainingQty : onHand);
}

/** Converts quantities keyed by material id to request lines, without the blank and zero ones. */
export function listEnteredLines(quantities: Record<string, string | null>): { materialId: string; qty: string }[] {
  return Object.entries(quantities).flatMap(([materialId, qty]) => (qty && Big(qty).gt(0) ? { materialId, qty } : []));
}
