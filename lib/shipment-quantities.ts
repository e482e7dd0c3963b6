/** Previews the server's shipment rules, so that the form can warn before it is sent. */
import Big from 'big.js';

import type { OrderLineRead, OrderRead } from '@/services/generated';

import { sumIntegers } from './numbers';
import { getCellQty, indexQuantities, isSameCell, type MatrixLine } from './size-matrix';

export function getRemainingQty(line: OrderLineRead): number {
  return Math.max(line.qty - line.shippedQty, 0);
}

/** Returns `order` as it will be once `shipments`, which are still in the sync queue, have reached the server. */
export function addPendingShipments(order: OrderRead, shipments: readonly { lines: MatrixLine[] }[]): OrderRead {
  const pendingLines = shipments.flatMap((shipment) => shipment.lines);
  const sumQty = (lines: MatrixLine[]) => sumIntegers(lines.map((line) => line.qty));
  return {
    ...order,
    shippedQty: order.shippedQty + sumQty(pendingLines),
    lines: order.lines.map((line) => ({
      ...line,
      shippedQty: line.shippedQty + sumQty(pendingLines.filter((pendingLine) => isSameCell(pendingLine, line))),
    })),
  };
}

export function listRemainingLines(lines: readonly OrderLineRead[]): MatrixLine[] {
  return lines.map((line) => ({ colour: line.colour, size: line.size, qty: getRemainingQty(line) }));
}

/** Whether shipping `qty` more takes `line` above its ordered quantity plus the tolerance. */
export function isAboveTolerance(line: OrderLineRead, qty: number, tolerancePct: string): boolean {
  return (
    qty > 0 &&
    Big(tolerancePct)
      .plus(100)
      .times(line.qty)
      .div(100)
      .lt(line.shippedQty + qty)
  );
}

export interface ShipmentPreview {
  totalQty: number;
  /** The most that this shipment may hold. */
  availableQty: number;
  /** Ordered pieces that would still not have shipped. */
  balanceQty: number;
  /** Whether the order would have shipped at least its quantity less the tolerance. */
  isWithinTolerance: boolean;
  excessCellCount: number;
}

export function previewShipment(
  order: Pick<OrderRead, 'lines' | 'totalQty' | 'shippedQty' | 'maxShippableQty' | 'tolerancePct'>,
  lines: readonly MatrixLine[],
): ShipmentPreview {
  const quantities = indexQuantities(lines);
  const totalQty = sumIntegers(lines.map((line) => line.qty));
  const balanceQty = Math.max(order.totalQty - order.shippedQty - totalQty, 0);
  const excessLines = order.lines.filter((line) =>
    isAboveTolerance(line, getCellQty(quantities, line), order.tolerancePct),
  );
  return {
    totalQty,
    availableQty: Math.max(order.maxShippableQty - order.shippedQty, 0),
    balanceQty,
    isWithinTolerance: balanceQty <= order.maxShippableQty - order.totalQty,
    excessCellCount: excessLines.length,
  };
}
