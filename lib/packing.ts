/** Calculations and labels of the packing list editor. The server recomputes the totals and the mismatch on save. */
import Big from 'big.js';
import { t } from 'i18next';

import type { CartonItem, CartonRange, MismatchedCell, TradeDocSummary } from '@/services/generated';

import { formatNumber, sumDecimals, sumIntegers } from './numbers';
import { getCellKey, getCellQty, indexQuantities } from './size-matrix';

const MEASURE_PLACES = 3;
const WEIGHT_STEP_PLACES = 2;
const CUBIC_CM_PER_CBM = 1_000_000;

export type CartonMeasures = Omit<CartonRange, 'cartonCount' | 'contents'>;

/** `measures` describe a carton that holds `piecesPerCarton`. */
export interface PackingRule extends CartonMeasures {
  piecesPerCarton: number;
  mixesRemainders: boolean;
}

export interface PackingTotals {
  cartons: number;
  totalQty: number;
  netKg: string;
  grossKg: string;
  cbm: string;
}

export interface NumberedRange extends CartonRange {
  firstCartonNo: number;
}

export function countPieces(items: readonly CartonItem[]): number {
  return sumIntegers(items.map((item) => item.qty));
}

export function numberCartons(ranges: readonly CartonRange[]): NumberedRange[] {
  let cartonsBefore = 0;
  return ranges.map((range) => {
    const firstCartonNo = cartonsBefore + 1;
    cartonsBefore += range.cartonCount;
    return { ...range, firstCartonNo };
  });
}

export function calculatePackingTotals(ranges: readonly CartonRange[]): PackingTotals {
  function sumMeasure(getCartonMeasure: (range: CartonRange) => Big): string {
    return sumDecimals(
      ranges.map((range) => getCartonMeasure(range).times(range.cartonCount).round(MEASURE_PLACES)),
    ).toFixed();
  }
  return {
    cartons: sumIntegers(ranges.map((range) => range.cartonCount)),
    totalQty: sumIntegers(ranges.map((range) => range.cartonCount * countPieces(range.contents))),
    netKg: sumMeasure((range) => Big(range.netKg)),
    grossKg: sumMeasure((range) => Big(range.grossKg)),
    cbm: sumMeasure((range) => Big(range.lengthCm).times(range.widthCm).times(range.heightCm).div(CUBIC_CM_PER_CBM)),
  };
}

/** Returns the total pieces of each colour and size in `ranges`. */
export function listPackedLines(ranges: readonly CartonRange[]): CartonItem[] {
  const lines = new Map<string, CartonItem>();
  for (const { cartonCount, contents } of ranges) {
    for (const item of contents) {
      const key = getCellKey(item);
      lines.set(key, { ...item, qty: (lines.get(key)?.qty ?? 0) + cartonCount * item.qty });
    }
  }
  return [...lines.values()];
}

export function findMismatchedCells(
  invoiceLines: readonly CartonItem[],
  ranges: readonly CartonRange[],
): MismatchedCell[] {
  const packedLines = listPackedLines(ranges);
  const [invoiced, packed] = [indexQuantities(invoiceLines), indexQuantities(packedLines)];
  return [...invoiceLines, ...packedLines.filter((line) => getCellQty(invoiced, line) === 0)]
    .map(({ colour, size }) => ({
      colour,
      size,
      invoicedQty: getCellQty(invoiced, { colour, size }),
      packedQty: getCellQty(packed, { colour, size }),
    }))
    .filter((cell) => cell.invoicedQty !== cell.packedQty);
}

export function listUnpackedLines(cells: readonly MismatchedCell[]): CartonItem[] {
  return cells
    .map(({ colour, size, invoicedQty, packedQty }) => ({ colour, size, qty: invoicedQty - packedQty }))
    .filter((line) => line.qty > 0);
}

/** Packs `lines` into one range of full cartons per colour and size, followed by the part-filled cartons. */
export function packBySize(lines: readonly CartonItem[], rule: PackingRule): CartonRange[] {
  const { piecesPerCarton, mixesRemainders } = rule;
  const fullRanges = lines
    .filter((line) => line.qty >= piecesPerCarton)
    .map((line) => buildRange(Math.floor(line.qty / piecesPerCarton), [{ ...line, qty: piecesPerCarton }], rule));
  const remainders = lines.map((line) => ({ ...line, qty: line.qty % piecesPerCarton })).filter((line) => line.qty > 0);
  const lastCartons = mixesRemainders
    ? fillAssortedCartons(remainders, piecesPerCarton)
    : remainders.map((line) => [line]);
  return [...fullRanges, ...lastCartons.map((contents) => buildRange(1, contents, rule))];
}

/** Fills cartons in line order, one colour to a carton, splitting a size across two cartons when one is full. */
function fillAssortedCartons(lines: readonly CartonItem[], capacity: number): CartonItem[][] {
  const cartons: CartonItem[][] = [];
  for (const line of lines) {
    const openCarton = cartons.find(
      (contents) => contents[0]?.colour === line.colour && countPieces(contents) < capacity,
    );
    const fittingQty = openCarton ? Math.min(line.qty, capacity - countPieces(openCarton)) : 0;
    openCarton?.push({ ...line, qty: fittingQty });
    if (line.qty > fittingQty) cartons.push([{ ...line, qty: line.qty - fittingQty }]);
  }
  return cartons;
}

/** Net weight is proportional to the pieces, rounded up to 10 g. The empty carton always weighs the same. */
function buildRange(cartonCount: number, contents: CartonItem[], rule: PackingRule): CartonRange {
  const { piecesPerCarton, lengthCm, widthCm, heightCm } = rule;
  const pieceCount = countPieces(contents);
  const fullNetKg = Big(rule.netKg);
  const netKg =
    pieceCount === piecesPerCarton
      ? fullNetKg
      : fullNetKg.times(pieceCount).div(piecesPerCarton).round(WEIGHT_STEP_PLACES, Big.roundUp);
  const grossKg = netKg.plus(rule.grossKg).minus(fullNetKg);
  return { cartonCount, contents, netKg: netKg.toFixed(), grossKg: grossKg.toFixed(), lengthCm, widthCm, heightCm };
}

/** Returns the range with the most pieces per carton, whose measures prefill the next cartons. */
export function findFullestRange(ranges: readonly CartonRange[]): CartonRange | undefined {
  return [...ranges].sort((first, second) => countPieces(second.contents) - countPieces(first.contents))[0];
}

/** Returns the invoices in `documents` that have no packing list in it, ignoring voided documents. */
export function listUnpackedInvoices(documents: readonly TradeDocSummary[]): TradeDocSummary[] {
  const currentDocuments = documents.filter((document) => !document.voidedAt);
  const packedInvoiceIds = new Set(currentDocuments.map((document) => document.invoiceId));
  return currentDocuments.filter(({ id, type }) => type === 'invoice' && !packedInvoiceIds.has(id));
}

export function formatWeight(kilograms: string): string {
  return formatNumber(kilograms, MEASURE_PLACES, 1);
}

/** `Carton 7` or `Cartons 1–100` */
export function formatRangeTitle({ firstCartonNo: first, cartonCount }: NumberedRange): string {
  return cartonCount === 1
    ? t('packing.carton', { first })
    : t('packing.cartonRange', { first, last: first + cartonCount - 1 });
}
