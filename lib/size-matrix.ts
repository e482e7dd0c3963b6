/** Pure calculations on quantities by colour and size. */
import { sumIntegers } from './numbers';

export const MAX_CELL_QTY = 9_999_999;

export interface Cell {
  colour: string;
  size: string;
}

export interface MatrixLine extends Cell {
  qty: number;
}

export interface MatrixAxes {
  colours: readonly string[];
  sizes: readonly string[];
}

/** Quantities by `getCellKey`. A missing cell is zero. */
export type Quantities = Readonly<Record<string, number>>;

export function getCellKey({ colour, size }: Cell): string {
  return JSON.stringify([colour, size]);
}

export function isSameCell(first: Cell | null, second: Cell | null): boolean {
  return first?.colour === second?.colour && first?.size === second?.size;
}

export function indexQuantities(lines: readonly MatrixLine[]): Quantities {
  return Object.fromEntries(lines.map((line) => [getCellKey(line), line.qty]));
}

export function getCellQty(quantities: Quantities, cell: Cell): number {
  return quantities[getCellKey(cell)] ?? 0;
}

/** Lists the cells row by row. */
export function listCells({ colours, sizes }: MatrixAxes): Cell[] {
  return colours.flatMap((colour) => sizes.map((size) => ({ colour, size })));
}

/** Lists the cells that have a quantity, row by row. */
export function listMatrixLines(axes: MatrixAxes, quantities: Quantities): MatrixLine[] {
  return listCells(axes)
    .map((cell) => ({ ...cell, qty: getCellQty(quantities, cell) }))
    .filter((line) => line.qty > 0);
}

export function sumQuantities(axes: MatrixAxes, quantities: Quantities): number {
  return sumIntegers(listCells(axes).map((cell) => getCellQty(quantities, cell)));
}

/** Returns `qty` with `digits` typed after it, or unchanged if that would exceed `MAX_CELL_QTY`. */
export function appendDigits(qty: number, digits: string): number {
  const typedQty = Number(`${qty}${digits}`);
  return typedQty > MAX_CELL_QTY ? qty : typedQty;
}

/** Splits `total` in proportion to `weights` by largest remainders. Of equal remainders, the earlier one wins. */
export function distributeByRatio(total: number, weights: readonly number[]): number[] {
  const weightSum = sumIntegers(weights);
  if (weightSum === 0) return weights.map(() => 0);
  const shares = weights.map((weight) => Math.floor((total * weight) / weightSum));
  const roundedUpIndexes = weights
    .map((weight, index) => ({ index, remainder: (total * weight) % weightSum }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, total - sumIntegers(shares))
    .map(({ index }) => index);
  return shares.map((share, index) => (roundedUpIndexes.includes(index) ? share + 1 : share));
}

/** Splits `total` evenly between the colours, then each colour's share between the sizes by `weights`. */
export function fillByRatio({ colours, sizes }: MatrixAxes, total: number, weights: readonly number[]): MatrixLine[] {
  const colourTotals = distributeByRatio(total, Array<number>(colours.length).fill(1));
  return colours.flatMap((colour, colourIndex) => {
    const shares = distributeByRatio(colourTotals[colourIndex] ?? 0, weights);
    return sizes.map((size, sizeIndex) => ({ colour, size, qty: shares[sizeIndex] ?? 0 }));
  });
}

/** Returns the usual ratios for `sizeCount` sizes without duplicates: 1:2:2:2:1, 1:2:3:2:1 and 1:1:1:1:1 for five. */
export function listCommonRatios(sizeCount: number): number[][] {
  const ratios = [2, 3, 1].map((maxWeight) =>
    Array.from({ length: sizeCount }, (_, index) => Math.min(index + 1, sizeCount - index, maxWeight)),
  );
  return [...new Map(ratios.map((ratio) => [ratio.join(), ratio])).values()];
}
