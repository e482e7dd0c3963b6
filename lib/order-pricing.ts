/** The prices of an order as the editor holds them: one unit price, with exceptions by size and by cell. */
import Big from 'big.js';

import { formatDecimalInput, parseDecimalInput, roundAmount, sumDecimals } from './numbers';
import { type Cell, getCellKey, type MatrixLine } from './size-matrix';

export interface SizePrice {
  size: string;
  price: string;
}

interface CellPrice extends Cell {
  price: string;
}

export interface Pricing {
  /** As typed, so it may be blank or invalid. */
  unitPrice: string;
  sizePrices: SizePrice[];
  /** Prices that differ between the colours of one size. Imports and the API create them; the editor keeps them. */
  cellPrices: CellPrice[];
}

export interface PricedLine extends MatrixLine {
  unitPrice: string;
}

function findMostCommonPrice(cells: readonly CellPrice[]): string {
  const counts = new Map<string, number>();
  cells.forEach(({ price }) => counts.set(price, (counts.get(price) ?? 0) + 1));
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount)[0]?.[0] ?? '';
}

/** Returns the pricing with the fewest exceptions that gives every line its price. */
export function extractPricing(lines: readonly (Cell & { unitPrice: string | null })[]): Pricing {
  const cells = lines.map(({ colour, size, unitPrice }) => ({ colour, size, price: formatDecimalInput(unitPrice) }));
  const unitPrice = findMostCommonPrice(cells);
  const sizes = [...new Set(cells.map((cell) => cell.size))];
  const priceBySize = new Map(
    sizes.map((size) => [size, findMostCommonPrice(cells.filter((cell) => cell.size === size))]),
  );
  return {
    unitPrice,
    sizePrices: [...priceBySize].map(([size, price]) => ({ size, price })).filter(({ price }) => price !== unitPrice),
    cellPrices: cells.filter((cell) => cell.price !== priceBySize.get(cell.size)),
  };
}

/** A blank or invalid unit price counts as zero, for the running total. */
export function applyPricing(lines: readonly MatrixLine[], pricing: Pricing): PricedLine[] {
  const unitPrice = parseDecimalInput(pricing.unitPrice)?.toFixed() ?? '0';
  const priceBySize = new Map(pricing.sizePrices.map(({ size, price }) => [size, price]));
  const priceByCell = new Map(pricing.cellPrices.map((cell) => [getCellKey(cell), cell.price]));
  return lines.map((line) => ({
    ...line,
    unitPrice: priceByCell.get(getCellKey(line)) ?? priceBySize.get(line.size) ?? unitPrice,
  }));
}

/** Rounds each line to the minor unit of `currency`, then sums, as the server does. */
export function calculateOrderTotal(lines: readonly PricedLine[], currency: string): Big {
  return sumDecimals(lines.map((line) => roundAmount(Big(line.unitPrice).times(line.qty), currency)));
}
