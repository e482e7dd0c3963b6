import Big from 'big.js';
import { t } from 'i18next';

import type { CustomsContractRead, CustomsEntryRead } from '@/services/generated';

import { calculateProgressPct } from './figures';
import { formatPieces, formatQuantity, joinDetails } from './units';

/** The lead time of the server's expiry alert. */
export const CONTRACT_WARNING_DAYS = 30;

/** A material or product line, as screens show it. */
export interface ContractLine {
  key: string;
  /** The fields that name this line in an entry. */
  reference: { materialId: string } | { styleNo: string };
  name: string;
  /** Null for a product, which is counted in pieces. */
  unit: string | null;
  summary: string;

  remainingQty: string;
  remainingText: string;
  isBalanced: boolean;
  percent: number;
}

function describeBalance(qty: string | number, remainingQty: string | number) {
  const percent = calculateProgressPct(Big(qty).minus(remainingQty), qty);
  return { remainingQty: Big(remainingQty).toFixed(), isBalanced: Big(remainingQty).eq(0), percent };
}

export function listMaterialLines(contract: CustomsContractRead): ContractLine[] {
  return contract.materialAllowances.map(
    ({ materialId, materialName, unit, qty, usedQty, disposedQty, remainingQty }) => ({
      key: `material:${materialId}`,
      reference: { materialId },
      name: materialName,
      unit,
      summary: joinDetails(
        t('customs.allowed', { qty: formatQuantity(qty, unit) }),
        t('customs.used', { qty: formatQuantity(usedQty, unit) }),
        Big(disposedQty).gt(0) && t('customs.disposed', { qty: formatQuantity(disposedQty, unit) }),
      ),
      remainingText: t('customs.remaining', { qty: formatQuantity(remainingQty, unit) }),
      ...describeBalance(qty, remainingQty),
    }),
  );
}

export function listProductLines(contract: CustomsContractRead): ContractLine[] {
  return contract.productAllowances.map(({ styleNo, qty, exportedQty, remainingQty }) => ({
    key: `product:${styleNo}`,
    reference: { styleNo },
    name: styleNo,
    unit: null,
    summary: joinDetails(
      t('customs.allowed', { qty: formatPieces(qty) }),
      t('customs.exported', { qty: formatPieces(exportedQty) }),
    ),
    remainingText: t('customs.remaining', { qty: formatPieces(remainingQty) }),
    ...describeBalance(qty, remainingQty),
  }));
}

export function listContractLines(contract: CustomsContractRead): ContractLine[] {
  return [...listMaterialLines(contract), ...listProductLines(contract)];
}

export function describeEntry(entry: CustomsEntryRead): { name: string; qty: string } {
  const qty = entry.unit === null ? formatPieces(Number(entry.qty)) : formatQuantity(entry.qty, entry.unit);
  return { name: entry.materialName ?? entry.styleNo ?? '', qty };
}
