/** The invoice editor shows one price field for all the cells that started with the same price. */
import Big from 'big.js';

import type { InvoiceLine } from '@/services/generated';

import { formatDecimalInput, roundAmount, sumDecimals } from './numbers';
import { type Cell, getCellKey, type MatrixLine } from './size-matrix';

export interface PriceGroup {
  initialPrice: string;
  cells: Cell[];
}

export function groupCellsByPrice(lines: readonly InvoiceLine[]): PriceGroup[] {
  const cellsByPrice = new Map<string, Cell[]>();
  for (const { colour, size, unitPrice } of lines) {
    const price = formatDecimalInput(unitPrice);
    cellsByPrice.set(price, [...(cellsByPrice.get(price) ?? []), { colour, size }]);
  }
  return [...cellsByPrice].map(([initialPrice, cells]) => ({ initialPrice, cells }));
}

/** `prices` has one entry per group, in the same order. */
export function applyGroupPrices(
  lines: readonly MatrixLine[],
  groups: readonly PriceGroup[],
  prices: readonly string[],
): InvoiceLine[] {
  const priceByCell = new Map(
    groups.flatMap((group, index) => group.cells.map((cell) => [getCellKey(cell), prices[index]])),
  );
  return lines.map((line) => ({ ...line, unitPrice: priceByCell.get(getCellKey(line)) ?? '0' }));
}

export function calculateInvoiceTotal(lines: readonly InvoiceLine[], currency: string): Big {
  return sumDecimals(lines.map((line) => roundAmount(Big(line.unitPrice).times(line.qty), currency)));
}

/** Returns the lines of a saved invoice, followed by the order's other cells with no pieces. */
export function mergeInvoiceLines(
  invoiceLines: readonly InvoiceLine[],
  draftLines: readonly InvoiceLine[],
): InvoiceLine[] {
  const invoicedKeys = new Set(invoiceLines.map(getCellKey));
  return [
    ...invoiceLines,
    ...draftLines.filter((line) => !invoicedKeys.has(getCellKey(line))).map((line) => ({ ...line, qty: 0 })),
  ];
}
